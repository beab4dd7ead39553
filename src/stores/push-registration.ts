import { createStore, type StoreApi } from 'zustand/vanilla';

import { runSafely } from '@/services/logger';
import type { Services } from '@/services/services';

import type { ConnectionStore } from './connection';
import type { SessionStore } from './session';

export interface PushRegistrationStore {
  /** `endpoint` is this device's. Pushes reach it only while it equals the profile's. */
  state: StoreApi<{ endpoint: string | null }>;
}

/** Registers every user, since test alarms and news of an acceptance need no responder switch. */
export function createPushRegistrationStore(
  { logger, pushGateway }: Services,
  { connection, session }: { connection: ConnectionStore; session: SessionStore },
): PushRegistrationStore {
  const state = createStore<{ endpoint: string | null }>(() => ({ endpoint: null }));

  async function registerDevice(): Promise<void> {
    if (pushGateway === null) return;
    const endpoint = await pushGateway.register();
    state.setState({ endpoint });
    const profile = session.getProfile();
    if (profile !== null && profile.pushEndpoint !== endpoint) {
      await session.updateProfile({ pushEndpoint: endpoint });
    }
  }

  const registerSafely = (): unknown => runSafely(logger, 'push_register_failed', registerDevice);

  // A snapshot proves that the session is valid and the server is reachable.
  connection.onServerEvent((event) => {
    if (event.kind === 'snapshot') registerSafely();
  });
  // The profile that reveals another device's registration can arrive after the snapshot.
  session.state.subscribe(({ profile }, previous) => {
    const { endpoint } = state.getState();
    const wasRegistered = endpoint !== null && previous.profile?.pushEndpoint === endpoint;
    if (wasRegistered && profile !== null && profile.pushEndpoint !== endpoint) registerSafely();
  });
  return { state };
}
