import { POLL_INTERVAL_MS } from '@nearhand/domain/limits';

import { isRefusal } from '@/api/api-error';
import type { Core } from '@/stores/core';
import { runWhenReachable } from '@/stores/retry-triggers';

import type { OfferRepository } from './offer-repository';
import { findAcceptance } from './offer-selectors';
import type { Outbox } from './outbox';

/** Keeps the active acceptance's task and note current. Without one, no timer runs. */
export function startAcceptancePolling(
  core: Core,
  { repository, outbox }: { repository: OfferRepository; outbox: Outbox },
): void {
  const { api, connection, services } = core;
  let cancelTimer: (() => void) | undefined;
  let requestCount = 0;
  let newestAppliedRequest = 0;

  /** Undefined while Accept is undelivered, since the server would answer 404. */
  function getPolledIncidentId(): string | undefined {
    if (outbox.state.getState().entries.some(({ action }) => action === 'accept')) return undefined;
    return findAcceptance(repository.getOffers())?.incidentId;
  }

  async function fetchView(incidentId: string): Promise<void> {
    const requestNumber = ++requestCount;
    try {
      const view = await api.incidents.getAcceptorView(incidentId);
      // Responses can arrive out of order.
      if (requestNumber < newestAppliedRequest) return;
      newestAppliedRequest = requestNumber;
      await repository.dispatchEvent(incidentId, { type: 'viewReceived', view });
    } catch (error) {
      // The next poll is the retry for every other failure.
      if (!isRefusal(error) || error.code !== 'not_found') return;
      await repository.dispatchEvent(incidentId, { type: 'finished', outcome: 'unavailable' });
    }
  }

  function schedulePoll(): void {
    cancelTimer?.();
    if (getPolledIncidentId() === undefined) return;
    cancelTimer = services.clock.setTimer(POLL_INTERVAL_MS, pollAcceptance);
  }

  function pollAcceptance(): void {
    const incidentId = getPolledIncidentId();
    if (incidentId === undefined || !services.lifecycle.isForeground()) return;
    schedulePoll();
    void fetchView(incidentId);
  }

  outbox.state.subscribe(({ entries }, previous) => {
    if (entries !== previous.entries) schedulePoll();
  });
  repository.onChange(schedulePoll);
  runWhenReachable(core, pollAcceptance);
  connection.onServerEvent((event) => {
    if (event.kind === 'changed' && event.incidentId === getPolledIncidentId()) pollAcceptance();
  });
}
