import type { AlertData, ServerEvent } from '@nearhand/domain/contract/alerts';
import type { EndedStatus } from '@nearhand/domain/contract/statuses';
import { computeDistanceM } from '@nearhand/domain/geo';
import { CURRENT_FIX_MAX_AGE_MS, OFFER_TTL_MS } from '@nearhand/domain/limits';

import { resolveWithin } from '@/lib/clock';
import type { Core } from '@/stores/core';

import { createOffer } from './offer';
import type { OfferRepository } from './offer-repository';
import type { QuietTimeStore } from './quiet-time';

/** The longest that a fresh fix may delay a request that the stored fix puts in range. */
const FRESH_FIX_DEADLINE_MS = 80;

/**
 * The one handler for events from the stream, a push or the headless task. It sends no request, so
 * the server cannot tell a near phone from a far one.
 */
export function createServerEventHandler(
  { connection, position, services, session }: Core,
  { repository, quietTime }: { repository: OfferRepository; quietTime: QuietTimeStore },
): (event: ServerEvent) => Promise<void> {
  const { clock, lifecycle } = services;

  function isKnown(incidentId: string, isFromSnapshot: boolean): boolean {
    if (repository.hasTombstone(incidentId)) return true;
    const offer = repository.getOffer(incidentId);
    // A snapshot restores what an earlier one removed, as after switching off and on again.
    const wasUnlisted = offer?.phase === 'finished' && offer.outcome === 'unlisted';
    return offer !== undefined && !(isFromSnapshot && wasUnlisted);
  }

  function isEligible(alert: AlertData, isFromSnapshot: boolean): boolean {
    const profile = session.getProfile();
    if (profile === null || isKnown(alert.incidentId, isFromSnapshot)) return false;
    if (connection.getServerTime() - Date.parse(alert.createdAt) >= OFFER_TTL_MS) return false;
    // The snapshot that follows a switch-on can arrive before the updated profile.
    const isResponder = profile.isResponder || isFromSnapshot;
    return alert.isTest || (isResponder && !quietTime.isQuiet());
  }

  function isInRange(alert: AlertData): boolean {
    if (alert.isTest) return true;
    const { fix } = position.state.getState();
    const radiusKm = session.getProfile()?.alertRadiusKm ?? 0;
    return fix !== null && computeDistanceM(fix, alert) <= radiusKm * 1000;
  }

  async function receiveAlert(alert: AlertData, { isFromSnapshot = false } = {}): Promise<void> {
    // Checks and saves in one synchronous step, so that concurrent deliveries add one offer.
    async function offerIfInRange(): Promise<void> {
      if (!isEligible(alert, isFromSnapshot) || !isInRange(alert)) return;
      await repository.saveOffer(createOffer(alert));
    }

    if (!isEligible(alert, isFromSnapshot)) return;
    if (position.getFix(CURRENT_FIX_MAX_AGE_MS) !== null) return offerIfInRange();

    const lastKnownFix = position.loadLastKnownFix();
    const freshFix = position.refreshFix();
    // Timers can stop in the background, where this deadline might never pass.
    if (!alert.isTest && lifecycle.isForeground()) {
      await resolveWithin(freshFix, { clock, timeoutMs: FRESH_FIX_DEADLINE_MS, fallback: null });
    }
    // The first of the stored, last known and fresh fixes that is in range shows the request.
    await Promise.all([
      offerIfInRange(),
      lastKnownFix.then(offerIfInRange),
      freshFix.then(offerIfInRange),
    ]);
    if (!isInRange(alert)) await closeOpenOffer(alert.incidentId, 'outOfRange');
  }

  async function closeOpenOffer(
    incidentId: string,
    outcome: 'outOfRange' | 'unlisted',
  ): Promise<void> {
    if (repository.getOffer(incidentId)?.phase !== 'offered') return;
    await repository.dispatchEvent(incidentId, { type: 'finished', outcome });
  }

  async function receiveSnapshot(alerts: AlertData[], snapshotTime: number): Promise<void> {
    const listedIds = new Set(alerts.map(({ incidentId }) => incidentId));
    // A push can overtake a snapshot that was taken before its incident existed.
    const unlistedOffers = repository
      .getOffers()
      .filter(
        ({ incidentId, createdAt }) => !listedIds.has(incidentId) && createdAt <= snapshotTime,
      );
    await Promise.all([
      ...unlistedOffers.map(({ incidentId }) => closeOpenOffer(incidentId, 'unlisted')),
      ...alerts.map((alert) => receiveAlert(alert, { isFromSnapshot: true })),
    ]);
  }

  function receiveEnd(incidentId: string, status: EndedStatus): Promise<void> {
    repository.addTombstone(incidentId, connection.getServerTime());
    return repository.dispatchEvent(incidentId, { type: 'finished', outcome: status });
  }

  return async (event) => {
    if (event.kind === 'alert') await receiveAlert(event);
    if (event.kind === 'snapshot') await receiveSnapshot(event.alerts, Date.parse(event.now));
    if (event.kind === 'ended') await receiveEnd(event.incidentId, event.status);
  };
}
