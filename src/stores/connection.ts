import { pushPayloadSchema, type ServerEvent } from '@nearhand/domain/contract/alerts';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Api } from '@/api/api';
import { createEmitter, type Unsubscribe } from '@/lib/emitter';
import { computeReconnectDelayMs } from '@/lib/reconnect-delay';
import { runOnForeground } from '@/services/lifecycle';
import { runSafely } from '@/services/logger';
import type { Services } from '@/services/services';

import { createPersistedStore } from './persisted-store';
import type { SessionStore } from './session';

/** `connecting` lasts until the first attempt ends; later attempts keep the previous status. */
export type ConnectionStatus = 'connecting' | 'online' | 'offline';

export interface ConnectionStore {
  state: StoreApi<{ status: ConnectionStatus }>;
  /**
   * Delivers every server event while signed in, whether it came by stream, push or headless task.
   * The same event can arrive by several of them. A headless task waits for `listener`'s promise.
   */
  onServerEvent(listener: (event: ServerEvent) => unknown): Unsubscribe;
  /** The server's time by the last known offset, for comparing with the server's timestamps. */
  getServerTime(): number;
}

export function createConnectionStore(
  services: Services,
  { api, session }: { api: Api; session: SessionStore },
): ConnectionStore {
  const { clock, lifecycle, logger, network, notifier, pushGateway } = services;
  const state = createStore<{ status: ConnectionStatus }>(() => ({ status: 'connecting' }));
  const serverClock = createPersistedStore(services, {
    key: 'server-clock',
    version: 1,
    schema: z.object({ offsetMs: z.number() }),
    initialState: { offsetMs: 0 },
  });
  const serverEvents = createEmitter<ServerEvent>();
  let failureCount = 0;
  /** Closes the open stream, or cancels the scheduled reconnect. */
  let cancelAttempt: (() => void) | undefined;

  const publishEvent = (event: ServerEvent): Promise<void> =>
    runSafely(logger, 'server_event_failed', () => serverEvents.emit(event));

  function handleStreamEvent(event: ServerEvent): void {
    if (event.kind === 'snapshot') {
      failureCount = 0;
      serverClock.setState({ offsetMs: Date.parse(event.now) - clock.now() });
      state.setState({ status: 'online' });
    }
    void publishEvent(event);
  }

  function handleDisconnect(): void {
    state.setState({ status: 'offline' });
    cancelAttempt = clock.setTimer(computeReconnectDelayMs(failureCount), restartStream);
    failureCount += 1;
  }

  function restartStream(): void {
    cancelAttempt?.();
    if (session.getProfile() === null) return;
    cancelAttempt = api.openAlertStream({
      onEvent: handleStreamEvent,
      onDisconnect: handleDisconnect,
    });
  }

  async function handlePush(payload: unknown): Promise<void> {
    const parsedPayload = pushPayloadSchema.safeParse(payload);
    if (parsedPayload.success && session.getProfile() !== null) {
      await publishEvent(parsedPayload.data);
    }
  }

  // A suspended app's stream dies without an error, so every return opens a new one.
  runOnForeground(lifecycle, restartStream);
  network.onReconnect(restartStream);
  session.state.subscribe(({ profile }, previous) => {
    if (profile?.id === previous.profile?.id) return;
    state.setState({ status: 'connecting' });
    restartStream();
  });
  notifier.onPush(handlePush);
  pushGateway?.onReceive(handlePush);

  return {
    state,
    onServerEvent: serverEvents.subscribe,
    getServerTime: () => clock.now() + serverClock.getState().offsetMs,
  };
}
