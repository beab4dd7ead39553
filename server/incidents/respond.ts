import { canDisplaceAcceptance } from '@nearhand/domain/acceptance';
import type { RespondRequest } from '@nearhand/domain/contract/incident-requests';
import { computeDistanceM, type Coordinates, roundCoordinates } from '@nearhand/domain/geo';
import { ACCEPT_MAX_DISTANCE_M } from '@nearhand/domain/limits';
import { eq, sql } from 'drizzle-orm';

import { lockUser } from '../accounts/users';
import {
  announceAcceptance,
  announceChange,
  announceChangeToReporter,
} from '../alerts/announcements';
import { isUserInAudience } from '../alerts/audience';
import type { Context } from '../context';
import { runTransaction, type Transaction } from '../db/transaction';
import { ApiError } from '../http/api-error';
import { enforceRateLimit } from '../rate-limits/rate-limits';
import { findAcceptedIncident, withdrawAcceptance } from './acceptances';
import { findResponse, lockIncident, matchResponse } from './queries';
import { assertIncidentActive, isAcceptance, isIncidentActive, isOfferOpen } from './status';
import { type Incident, type ResponseRequest, responseRequests } from './tables';

/** One responder's relation to a locked incident. */
interface Offer {
  incident: Incident;
  responderId: string;
  isInAudience: boolean;
  /** Undefined before the first answer. */
  response: ResponseRequest | undefined;
}

async function lockOffer(
  transaction: Transaction,
  responderId: string,
  incidentId: string,
): Promise<Offer> {
  await lockUser(transaction, responderId);
  const incident = await lockIncident(transaction, incidentId);
  if (incident === undefined) throw new ApiError('not_found');
  if (incident.reporterId === responderId) throw new ApiError('own_incident');
  const response = await findResponse(transaction.database, incidentId, responderId);
  const isInAudience = await isUserInAudience(transaction.database, incident, responderId);
  if (response === undefined && !isInAudience) throw new ApiError('not_found');
  return { incident, responderId, isInAudience, response };
}

function assertOfferOpen({ incident, isInAudience }: Offer, now: number): void {
  if (!isInAudience) throw new ApiError('not_found');
  assertIncidentActive(incident, now);
  if (!isOfferOpen(incident, now)) throw new ApiError('offer_expired');
}

function assertNearScene(incident: Incident, position: Coordinates | null): void {
  if (position === null) throw new ApiError('position_required');
  // Measured to the broadcast point, so that refusals cannot be used to triangulate the exact one.
  const distanceM = computeDistanceM(position, roundCoordinates(incident));
  if (distanceM > ACCEPT_MAX_DISTANCE_M) throw new ApiError('too_far');
}

async function releasePreviousAcceptance(
  transaction: Transaction,
  { incident, responderId }: Offer,
): Promise<void> {
  const previous = await findAcceptedIncident(transaction, responderId);
  if (previous === undefined) return;
  const isDisplaced = canDisplaceAcceptance(incident, previous);
  if (!isDisplaced && isIncidentActive(previous, transaction.clock.now())) {
    throw new ApiError('already_responding');
  }
  await withdrawAcceptance(transaction, previous, responderId);
}

async function acceptOffer(
  transaction: Transaction,
  offer: Offer,
  position: Coordinates | null,
): Promise<void> {
  const { incident, responderId, response } = offer;
  if (isAcceptance(response)) return;
  const now = new Date(transaction.clock.now());
  assertOfferOpen(offer, now.getTime());
  if (!incident.isTest) assertNearScene(incident, position);
  await releasePreviousAcceptance(transaction, offer);
  if (!incident.isTest) await enforceRateLimit(transaction, 'realAccepts', responderId);

  const acceptance = {
    status: 'accepted' as const,
    isActive: true,
    acceptanceIndex: sql`(
      select coalesce(max(acceptance_index) + 1, 0) from ${responseRequests}
      where ${eq(responseRequests.incidentId, incident.id)}
    )`,
    responderLat: position?.lat ?? null,
    responderLon: position?.lon ?? null,
    distanceM: position && Math.round(computeDistanceM(position, incident)),
    arrivedAt: null,
    updatedAt: now,
  };
  await transaction.database
    .insert(responseRequests)
    .values({ incidentId: incident.id, responderId, answeredAt: now, ...acceptance })
    .onConflictDoUpdate({
      target: [responseRequests.incidentId, responseRequests.responderId],
      set: acceptance,
    });
  await announceAcceptance(transaction, incident);
}

async function declineOffer(transaction: Transaction, offer: Offer): Promise<void> {
  const { incident, responderId, response } = offer;
  if (isAcceptance(response)) throw new ApiError('already_accepted');
  if (response) return;
  const now = new Date(transaction.clock.now());
  assertOfferOpen(offer, now.getTime());
  await transaction.database.insert(responseRequests).values({
    incidentId: incident.id,
    responderId,
    status: 'declined',
    answeredAt: now,
    updatedAt: now,
  });
  // The reporter of a real incident never learns of a decline.
  if (incident.isTest) await announceChangeToReporter(transaction, incident);
}

async function recordWithdrawal(transaction: Transaction, offer: Offer): Promise<void> {
  const { incident, responderId, response } = offer;
  if (response?.status === 'withdrawn') return;
  if (!isAcceptance(response)) throw new ApiError('not_accepted');
  await withdrawAcceptance(transaction, incident, responderId);
}

async function recordArrival(transaction: Transaction, offer: Offer): Promise<void> {
  const { incident, responderId, response } = offer;
  if (response?.status === 'arrived') return;
  if (!isAcceptance(response)) throw new ApiError('not_accepted');
  const now = new Date(transaction.clock.now());
  assertIncidentActive(incident, now.getTime());
  await transaction.database
    .update(responseRequests)
    .set({ status: 'arrived', arrivedAt: now, updatedAt: now })
    .where(matchResponse(incident.id, responderId));
  await announceChange(transaction, incident);
}

function readPosition({ lat, lon }: Partial<Coordinates>): Coordinates | null {
  return lat === undefined || lon === undefined ? null : { lat, lon };
}

/** Every action is idempotent. */
export function respondToIncident(
  context: Context,
  responderId: string,
  incidentId: string,
  request: RespondRequest,
): Promise<Incident> {
  return runTransaction(context, async (transaction) => {
    const offer = await lockOffer(transaction, responderId, incidentId);
    switch (request.action) {
      case 'accept':
        await acceptOffer(transaction, offer, readPosition(request));
        break;
      case 'decline':
        await declineOffer(transaction, offer);
        break;
      case 'withdraw':
        await recordWithdrawal(transaction, offer);
        break;
      case 'arrived':
        await recordArrival(transaction, offer);
        break;
    }
    return offer.incident;
  });
}
