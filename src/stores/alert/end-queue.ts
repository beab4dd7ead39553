import { idSchema } from '@nearhand/domain/contract/fields';
import { INCIDENT_TTL_MS, POLL_INTERVAL_MS } from '@nearhand/domain/limits';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { isRefusal } from '@/api/api-error';
import type { EndAction } from '@/api/incidents';
import type { Core } from '@/stores/core';
import { createPersistedStore } from '@/stores/persisted-store';
import { runWhenReachable } from '@/stores/retry-triggers';

const endQueueSchema = z.object({
  ends: z.array(
    z.object({ incidentId: idSchema, action: z.enum(['cancel', 'close']), endedAt: z.number() }),
  ),
  /** Whether the latest delivery failed, so that volunteers may still be on their way. */
  isBlocked: z.boolean(),
});
type EndQueueState = z.infer<typeof endQueueSchema>;
type PendingEnd = EndQueueState['ends'][number];

export interface EndQueue {
  state: StoreApi<EndQueueState>;
  enqueueEnd(incidentId: string, action: EndAction): void;
  /** Resolves with whether every end has been delivered. */
  flushEnds(): Promise<boolean>;
}

/** Delivers the ends of alerts to the server, across outages and restarts. */
export function createEndQueue(core: Core): EndQueue {
  const { api, services, session } = core;
  const { clock } = services;
  const state = createPersistedStore<EndQueueState>(services, {
    key: 'alert-ends',
    version: 1,
    schema: endQueueSchema,
    initialState: { ends: [], isBlocked: false },
  });
  let runningFlush: Promise<boolean> | undefined;
  let cancelRetry: (() => void) | undefined;

  /** Resolves with whether `end` needs no further attempt. */
  async function deliverEnd({ incidentId, action, endedAt }: PendingEnd): Promise<boolean> {
    if (clock.now() - endedAt > INCIDENT_TTL_MS) return true;
    try {
      await api.incidents.endIncident(incidentId, action);
      return true;
    } catch (error) {
      // After a 401 the end waits for the next sign-in.
      return isRefusal(error) && error.status !== 401;
    }
  }

  async function deliverEnds(): Promise<boolean> {
    for (let [end] = state.getState().ends; end !== undefined; [end] = state.getState().ends) {
      if (session.getProfile() === null) return false;
      if (!(await deliverEnd(end))) {
        state.setState({ isBlocked: true });
        cancelRetry = clock.setTimer(POLL_INTERVAL_MS, flushEnds);
        return false;
      }
      state.setState(({ ends }) => ({ ends: ends.slice(1), isBlocked: false }));
    }
    return true;
  }

  async function flushEnds(): Promise<boolean> {
    if (state.getState().ends.length === 0) return true;
    cancelRetry?.();
    runningFlush ??= deliverEnds().finally(() => (runningFlush = undefined));
    return runningFlush;
  }

  runWhenReachable(core, flushEnds);
  // Unlike the responder's outbox, this queue outlasts a session.
  session.state.subscribe(({ profile }, previous) => {
    if (profile !== null && previous.profile === null) void flushEnds();
  });

  return {
    state,
    flushEnds,
    enqueueEnd(incidentId, action) {
      const end = { incidentId, action, endedAt: clock.now() };
      state.setState(({ ends }) => ({ ends: [...ends, end] }));
      void flushEnds();
    },
  };
}
