import type { VerifyRequest } from '@nearhand/domain/contract/auth';
import { type Profile, profileSchema } from '@nearhand/domain/contract/profile';
import type { ProfilePatch } from '@nearhand/domain/contract/profile-patch';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { Api } from '@/api/api';
import { createEmitter, type Unsubscribe } from '@/lib/emitter';
import { runOnForeground } from '@/services/lifecycle';
import { runSafely } from '@/services/logger';
import type { Services } from '@/services/services';

import { createPersistedStore } from './persisted-store';
import type { TokenCache } from './token-cache';

const sessionStateSchema = z.object({
  /** Null when signed out. Kept on the phone, because an alert needs it offline and headless. */
  profile: profileSchema.nullable(),
  /** Whether the server ended the last session, as opposed to the user. */
  hasExpired: z.boolean(),
});
type SessionState = z.infer<typeof sessionStateSchema>;

export interface SessionStore {
  state: StoreApi<SessionState>;
  getProfile(): Profile | null;
  signIn(request: VerifyRequest): Promise<void>;
  updateProfile(patch: ProfilePatch): Promise<void>;
  /** Signs out on the phone even when the server is unreachable. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  /** Fires on every sign-out path. Each store erases its own copy of the user's data here. */
  onSignOut(listener: () => void): Unsubscribe;
}

export function createSessionStore(
  services: Services,
  api: Api,
  tokenCache: TokenCache,
): SessionStore {
  const state = createPersistedStore<SessionState>(services, {
    key: 'session',
    version: 1,
    schema: sessionStateSchema,
    initialState: { profile: null, hasExpired: false },
  });
  const signOuts = createEmitter();
  const getProfile = (): Profile | null => state.getState().profile;

  function clearSession({ hasExpired }: { hasExpired: boolean }): void {
    tokenCache.setToken(null);
    state.setState({ profile: null, hasExpired });
    void signOuts.emit();
  }

  /** Also restores the session when the stored profile was unreadable but the token was not. */
  async function refreshProfile(): Promise<void> {
    const stateBeforeRequest = state.getState();
    const token = await tokenCache.getToken();
    if (token === null && stateBeforeRequest.profile === null) return;
    const profile = await api.account.getProfile();
    // An update or a sign-out during the request is newer than this response.
    if (state.getState() === stateBeforeRequest) state.setState({ profile });
  }

  const refreshSafely = (): unknown =>
    runSafely(services.logger, 'profile_refresh_failed', refreshProfile);
  runOnForeground(services.lifecycle, refreshSafely);
  services.network.onReconnect(refreshSafely);
  tokenCache.onRejected(() => {
    if (getProfile() !== null) clearSession({ hasExpired: true });
  });

  return {
    state,
    getProfile,
    async signIn(request) {
      const { token, profile } = await api.account.verifyCode(request);
      tokenCache.setToken(token);
      state.setState({ profile, hasExpired: false });
    },
    async updateProfile(patch) {
      const profile = await api.account.updateProfile(patch);
      if (getProfile()?.id === profile.id) state.setState({ profile });
    },
    async signOut() {
      await runSafely(services.logger, 'sign_out_failed', api.account.signOut);
      clearSession({ hasExpired: false });
    },
    async deleteAccount() {
      await api.account.deleteAccount();
      clearSession({ hasExpired: false });
    },
    onSignOut: signOuts.subscribe,
  };
}
