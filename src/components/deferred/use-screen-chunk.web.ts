import { SECOND_MS } from '@nearhand/domain/duration';
import { useCallback, useEffect, useState } from 'react';

import { useRuntime } from '@/hooks/use-runtime';
import { runSafely } from '@/services/logger';

import type * as screenModule from './screens';

const LOAD_TIMEOUT_MS = 10 * SECOND_MS;

export type Screens = typeof screenModule;

export interface ScreenChunk {
  /** Null until the chunk has loaded, which can still happen after the timeout. */
  screens: Screens | null;
  hasFailed: boolean;
  retryLoading: () => void;
}

/** A reload without a connection would replace the app, and the call, with an error page. */
async function reloadPageIfReachable(): Promise<void> {
  const pageUrl = window.location.href;
  const response = await fetch(pageUrl, { method: 'HEAD', cache: 'no-store' });
  // By the time of a slow response, the user may be holding the Emergency button.
  if (response.ok && window.location.href === pageUrl) window.location.reload();
}

/** Loads the chunk on mount, and again on each reconnect. */
export function useScreenChunk(): ScreenChunk {
  const { clock, logger, network } = useRuntime().services;
  const [screens, setScreens] = useState<Screens | null>(null);
  const [failure, setFailure] = useState<'error' | 'timeout' | null>(null);

  const loadChunk = useCallback(() => {
    const cancelTimeout = clock.setTimer(LOAD_TIMEOUT_MS, () => setFailure('timeout'));
    import('./screens')
      .then(setScreens)
      .catch((error: unknown) => {
        logger.warn('screens_load_failed', error);
        setFailure('error');
      })
      .finally(cancelTimeout);
  }, [clock, logger]);

  useEffect(() => {
    loadChunk();
    return network.onReconnect(loadChunk);
  }, [loadChunk, network]);

  function retryLoading(): void {
    // `import()` reuses a pending request, so only a reload replaces one that hangs.
    if (failure === 'timeout') void runSafely(logger, 'reload_failed', reloadPageIfReachable);
    setFailure(null);
    loadChunk();
  }

  return { screens, hasFailed: failure !== null, retryLoading };
}
