import { and, eq } from 'drizzle-orm';

import { announceChange } from '../alerts/announcements';
import type { Transaction } from '../db/transaction';
import { matchResponse } from './queries';
import { isIncidentActive } from './status';
import { type Incident, incidents, responseRequests } from './tables';

/** A responder's position is kept only while their acceptance is active. */
export const INACTIVE_ACCEPTANCE = { isActive: false, responderLat: null, responderLon: null };

/** The incident of the responder's active acceptance. It may have expired moments ago. */
export async function findAcceptedIncident(
  { database }: Transaction,
  responderId: string,
): Promise<Incident | undefined> {
  const [row] = await database
    .select({ incident: incidents })
    .from(responseRequests)
    .innerJoin(incidents, eq(incidents.id, responseRequests.incidentId))
    .where(and(eq(responseRequests.responderId, responderId), eq(responseRequests.isActive, true)));
  return row?.incident;
}

/** Frees the responder. Once the incident has ended, their recorded status no longer changes. */
export async function withdrawAcceptance(
  transaction: Transaction,
  incident: Incident,
  responderId: string,
): Promise<void> {
  const { database, clock } = transaction;
  const isActiveAcceptance = and(
    matchResponse(incident.id, responderId),
    eq(responseRequests.isActive, true),
  );
  if (!isIncidentActive(incident, clock.now())) {
    await database.update(responseRequests).set(INACTIVE_ACCEPTANCE).where(isActiveAcceptance);
    return;
  }
  await database
    .update(responseRequests)
    .set({ ...INACTIVE_ACCEPTANCE, status: 'withdrawn', updatedAt: new Date(clock.now()) })
    .where(isActiveAcceptance);
  await announceChange(transaction, incident);
}
