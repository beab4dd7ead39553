import { HOUR_MS } from '@nearhand/domain/duration';
import { INCIDENT_TTL_MS, OFFER_TTL_MS } from '@nearhand/domain/limits';

import type { Core } from '@/stores/core';

import type { Offer } from './offer';
import type { OfferRepository } from './offer-repository';
import { listActiveOffers } from './offer-selectors';

/** Leaves an hour after the incident's expiry for the closing card. */
const RECORD_RETENTION_MS = INCIDENT_TTL_MS + HOUR_MS;

const getExpiryTime = ({ createdAt, phase }: Offer): number =>
  createdAt + (phase === 'offered' ? OFFER_TTL_MS : INCIDENT_TTL_MS);

/** Expires and prunes by the server's time. A timer runs only while an offer is active. */
export function startOfferExpiry(
  { connection, services }: Core,
  repository: OfferRepository,
): void {
  let cancelTimer: (() => void) | undefined;

  function scheduleExpiry(): void {
    cancelTimer?.();
    const expiryTimes = listActiveOffers(repository.getOffers()).map(getExpiryTime);
    if (expiryTimes.length === 0) return;
    const delayMs = Math.min(...expiryTimes) - connection.getServerTime();
    cancelTimer = services.clock.setTimer(delayMs, expireOffers);
  }

  function expireOffers(): void {
    const now = connection.getServerTime();
    repository.deleteRecords(now - RECORD_RETENTION_MS);
    for (const offer of listActiveOffers(repository.getOffers())) {
      if (getExpiryTime(offer) > now) continue;
      const outcome = offer.phase === 'offered' ? 'timedOut' : 'expired';
      void repository.dispatchEvent(offer.incidentId, { type: 'finished', outcome });
    }
    scheduleExpiry();
  }

  expireOffers();
  repository.onChange(scheduleExpiry);
  // Timers stop in the background, and a snapshot can correct the clock offset.
  services.lifecycle.onChange(expireOffers);
  connection.onServerEvent(expireOffers);
}
