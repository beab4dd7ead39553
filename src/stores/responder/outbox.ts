import { idSchema } from '@nearhand/domain/contract/fields';
import { POLL_INTERVAL_MS } from '@nearhand/domain/limits';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { isRefusal } from '@/api/api-error';
import type { Core } from '@/stores/core';
import { createPersistedStore } from '@/stores/persisted-store';

import { coordinatesSchema, type Outcome } from './offer';
import type { OfferRepository } from './offer-repository';

const REFUSAL_OUTCOMES: Partial<Record<string, Outcome>> = {
  already_responding: 'alreadyResponding',
  incident_ended: 'unavailable',
  not_accepted: 'unavailable',
  not_found: 'unavailable',
  offer_expired: 'tooLate',
  rate_limited: 'limitReached',
  too_far: 'tooFar',
};

const outboxEntrySchema = z.discriminatedUnion('action', [
  // `position` is fixed at the tap, so that retries reveal no movement.
  z.object({
    action: z.literal('accept'),
    incidentId: idSchema,
    position: coordinatesSchema.nullable(),
  }),
  z.object({
    action: z.enum(['decline', 'withdraw', 'arrived', 'falseAlarm']),
    incidentId: idSchema,
  }),
]);
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;

const outboxStateSchema = z.object({
  /** What the server has not confirmed yet, oldest first. */
  entries: z.array(outboxEntrySchema),
  /** Whether the latest attempt got no usable response. */
  hasFailed: z.boolean(),
});
export type OutboxState = z.infer<typeof outboxStateSchema>;

/** Delivers the responder's actions one at a time, across lost connections and restarts. */
export interface Outbox {
  state: StoreApi<OutboxState>;
  enqueueEntry(entry: OutboxEntry): void;
  flushEntries(): Promise<void>;
}

/** These depend on their order, and the reporter waits for them, so the others yield. */
const isUrgent = ({ action }: OutboxEntry): boolean =>
  action !== 'decline' && action !== 'falseAlarm';

const requiresAcceptance = ({ action }: OutboxEntry): boolean =>
  action === 'accept' || action === 'arrived';

export function createOutbox({ api, services }: Core, repository: OfferRepository): Outbox {
  const { clock } = services;
  const state = createPersistedStore<OutboxState>(services, {
    key: 'responder-outbox',
    version: 1,
    schema: outboxStateSchema,
    initialState: { entries: [], hasFailed: false },
    // Repeating an outdated Accept would undo the withdrawal that followed it.
    discardsOutdatedState: true,
  });
  let isFlushing = false;
  let latestFlush = Promise.resolve();
  let cancelRetry: (() => void) | undefined;

  function getNextEntry(): OutboxEntry | undefined {
    const { entries } = state.getState();
    return entries.find(isUrgent) ?? entries[0];
  }

  function removeEntries(shouldRemove: (entry: OutboxEntry) => boolean): void {
    if (!state.getState().entries.some(shouldRemove)) return;
    state.setState(({ entries, hasFailed }) => {
      const remainingEntries = entries.filter((entry) => !shouldRemove(entry));
      return { entries: remainingEntries, hasFailed: hasFailed && remainingEntries.length > 0 };
    });
  }

  async function sendEntry(entry: OutboxEntry): Promise<void> {
    const { incidentId } = entry;
    if (entry.action === 'falseAlarm') return api.incidents.reportFalseAlarm(incidentId);
    if (entry.action !== 'accept') return api.incidents.sendResponse(incidentId, entry.action);
    const view = await api.incidents.acceptOffer(incidentId, entry.position);
    void repository.dispatchEvent(incidentId, { type: 'viewReceived', view });
  }

  /** Resolves with whether the server gave a final answer, which a refusal is too. */
  async function deliverEntry(entry: OutboxEntry): Promise<boolean> {
    try {
      await sendEntry(entry);
    } catch (error) {
      if (!isRefusal(error)) return false;
      if (requiresAcceptance(entry)) {
        const outcome = REFUSAL_OUTCOMES[error.code] ?? 'refused';
        void repository.dispatchEvent(entry.incidentId, { type: 'finished', outcome });
      }
    }
    return true;
  }

  async function deliverEntries(): Promise<void> {
    isFlushing = true;
    cancelRetry?.();
    for (let entry = getNextEntry(); entry !== undefined; entry = getNextEntry()) {
      // Counted from the start of the attempt, so that one that timed out is repeated at once.
      const retryTime = clock.now() + POLL_INTERVAL_MS;
      const isDelivered = await deliverEntry(entry);
      state.setState({ hasFailed: !isDelivered });
      if (!isDelivered) {
        cancelRetry = clock.setTimer(Math.max(0, retryTime - clock.now()), flushEntries);
        break;
      }
      removeEntries((candidate) => candidate === entry);
    }
    isFlushing = false;
  }

  function flushEntries(): Promise<void> {
    if (!isFlushing) latestFlush = deliverEntries();
    return latestFlush;
  }

  function isObsolete(entry: OutboxEntry): boolean {
    const offer = repository.getOffer(entry.incidentId);
    return offer === undefined || (requiresAcceptance(entry) && offer.phase !== 'accepted');
  }

  removeEntries(isObsolete);
  repository.onChange(() => removeEntries(isObsolete));

  return {
    state,
    flushEntries,
    enqueueEntry(entry) {
      state.setState(({ entries }) => ({ entries: [...entries, entry] }));
      void flushEntries();
    },
  };
}
