import type { Coordinates } from '@nearhand/domain/geo';
import { USABLE_FIX_MAX_AGE_MS } from '@nearhand/domain/limits';
import type { StoreApi } from 'zustand/vanilla';

import type { AlertStore } from '@/stores/alert/alert-store';
import type { Core } from '@/stores/core';
import { runWhenReachable } from '@/stores/retry-triggers';

import { startAcceptancePolling } from './acceptance-polling';
import type { OpenOffer } from './offer';
import { startOfferExpiry } from './offer-expiry';
import { startOfferNotifications } from './offer-notifications';
import { createOfferRepository, type OffersState } from './offer-repository';
import { canAcceptOffer, findAcceptance } from './offer-selectors';
import { createOutbox, type OutboxState } from './outbox';
import { createQuietTimeStore, type QuietTimeStore } from './quiet-time';
import { createResponderSwitch, type ResponderSwitch } from './responder-switch';
import { createServerEventHandler } from './server-events';

/** The volunteer's side. Each answer takes effect on the phone at once and is delivered later. */
export interface ResponderStore extends ResponderSwitch {
  state: StoreApi<OffersState>;
  outboxState: StoreApi<OutboxState>;
  quietTime: QuietTimeStore;
  /** Sends the responder's position. Does nothing unless `canAcceptOffer` allows it. */
  acceptOffer(incidentId: string): void;
  declineOffer(incidentId: string): void;
  withdrawAcceptance(incidentId: string): void;
  reportArrival(incidentId: string): void;
  reportFalseAlarm(incidentId: string): void;
  acknowledgeStandDown(incidentId: string): void;
  /** Resolves once every answer is delivered or an attempt has failed. */
  flushOutbox(): Promise<void>;
}

export function createResponderStore(core: Core, alertStore: AlertStore): ResponderStore {
  const { connection, position, services, session } = core;
  const repository = createOfferRepository(services);
  const outbox = createOutbox(core, repository);
  const quietTime = createQuietTimeStore(core);

  // In this order, what expired while the app was closed loses its notification and is not sent.
  startOfferNotifications(core, { alertStore, repository, quietTime });
  startOfferExpiry(core, repository);
  startAcceptancePolling(core, { repository, outbox });
  runWhenReachable(core, outbox.flushEntries);
  connection.onServerEvent(createServerEventHandler(core, { repository, quietTime }));
  session.onSignOut(() => repository.deleteRecords(Infinity));
  // A delivered answer changes History.
  outbox.state.subscribe(({ entries }, previous) => {
    if (entries.length < previous.entries.length) void core.queryClient.invalidateQueries();
  });

  /** A real alert requires a position, so it takes the one that matched, whatever its age. */
  function getAcceptPosition({ isTest }: OpenOffer): Coordinates | null {
    const fix = isTest ? position.getFix(USABLE_FIX_MAX_AGE_MS) : position.state.getState().fix;
    return fix && { lat: fix.lat, lon: fix.lon };
  }

  function withdrawAcceptance(incidentId: string): void {
    if (repository.getOffer(incidentId)?.phase !== 'accepted') return;
    void repository.dispatchEvent(incidentId, { type: 'finished', outcome: 'withdrawn' });
    // Sent even if Accept was never confirmed: the server may have stored it.
    outbox.enqueueEntry({ action: 'withdraw', incidentId });
  }

  return {
    ...createResponderSwitch(core),
    state: repository.state,
    outboxState: outbox.state,
    flushOutbox: outbox.flushEntries,
    quietTime,
    withdrawAcceptance,
    acceptOffer(incidentId) {
      const offer = repository.getOffer(incidentId);
      if (offer?.phase !== 'offered' || !canAcceptOffer(repository.getOffers(), offer)) return;
      const displacedAcceptance = findAcceptance(repository.getOffers());
      if (displacedAcceptance) withdrawAcceptance(displacedAcceptance.incidentId);
      void repository.dispatchEvent(incidentId, { type: 'accepted' });
      outbox.enqueueEntry({ action: 'accept', incidentId, position: getAcceptPosition(offer) });
    },
    declineOffer(incidentId) {
      if (repository.getOffer(incidentId)?.phase !== 'offered') return;
      void repository.dispatchEvent(incidentId, { type: 'finished', outcome: 'declined' });
      outbox.enqueueEntry({ action: 'decline', incidentId });
    },
    reportArrival(incidentId) {
      const offer = repository.getOffer(incidentId);
      if (offer?.phase !== 'accepted' || offer.hasArrived) return;
      void repository.dispatchEvent(incidentId, { type: 'arrived' });
      outbox.enqueueEntry({ action: 'arrived', incidentId });
    },
    reportFalseAlarm(incidentId) {
      const offer = repository.getOffer(incidentId);
      if (offer === undefined || offer.hasReportedFalseAlarm) return;
      void repository.dispatchEvent(incidentId, { type: 'falseAlarmReported' });
      outbox.enqueueEntry({ action: 'falseAlarm', incidentId });
    },
    acknowledgeStandDown: (incidentId) =>
      void repository.dispatchEvent(incidentId, { type: 'standDownSeen' }),
  };
}
