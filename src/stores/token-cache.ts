import type { Credentials } from '@/api/client';
import { createEmitter, type Unsubscribe } from '@/lib/emitter';
import { runSafely } from '@/services/logger';
import type { Services } from '@/services/services';

export interface TokenCache extends Credentials {
  /** Takes effect at once; secure storage is updated in the background. */
  setToken(token: string | null): void;
  onRejected(listener: () => void): Unsubscribe;
}

export function createTokenCache({ tokenStorage, logger }: Services): TokenCache {
  const rejections = createEmitter();
  /** Undefined until secure storage has been read. */
  let cachedToken: string | null | undefined;

  return {
    async getToken() {
      if (cachedToken !== undefined) return cachedToken;
      const storedToken = await tokenStorage.readToken();
      // A sign-in or sign-out during the read takes precedence.
      if (cachedToken === undefined) cachedToken = storedToken;
      return cachedToken;
    },
    setToken(token) {
      cachedToken = token;
      void runSafely(logger, 'token_write_failed', () =>
        token === null ? tokenStorage.deleteToken() : tokenStorage.writeToken(token),
      );
    },
    reportRejectedToken(token) {
      // A late 401 for an earlier session must not end the current one.
      if (token === cachedToken) void rejections.emit();
    },
    onRejected: rejections.subscribe,
  };
}
