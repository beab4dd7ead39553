import { buildCoordinatesMessage } from '@nearhand/domain/coordinates-message';
import { SECOND_MS } from '@nearhand/domain/duration';

import { runSafely } from '@/services/logger';
import type { Core } from '@/stores/core';

import type { AlertHandle } from './alert-handle';
import type { IncidentSync } from './incident-sync';
import { getMessageRecipient } from './message-status';
import { isTestAlarm } from './running-alert';

/** A second composer fails on iOS and strands the first on Android, so a double tap opens one. */
const COMPOSER_MIN_LOCK_MS = SECOND_MS;
/** A composer's promise may never settle. */
const COMPOSER_MAX_LOCK_MS = 10 * SECOND_MS;

export interface Messenger {
  openComposer(): Promise<void>;
  /** Retries the gateway if that is what failed, and opens the composer otherwise. */
  retryMessage(): Promise<void>;
}

/** Gets an alert's coordinates message out when the server has not. */
export function createMessenger(
  { api, services }: Core,
  { getAlert, hasEnded, dispatch }: AlertHandle,
  { applyRequest }: IncidentSync,
): Messenger {
  const { clock, composer, lifecycle, logger } = services;
  let lockedUntil = 0;
  let isRetryRunning = false;

  async function openComposer(): Promise<void> {
    const openedAt = clock.now();
    if (hasEnded() || !lifecycle.isForeground() || openedAt < lockedUntil) return;
    lockedUntil = openedAt + COMPOSER_MAX_LOCK_MS;

    const alert = getAlert();
    const hasPosition = alert.position !== null;
    const body = buildCoordinatesMessage({ isTest: isTestAlarm(alert), position: alert.position });
    dispatch({ type: 'composerChanged', composer: { result: 'unknown', hasPosition } });
    const result = await runSafely(logger, 'composer_failed', () =>
      composer.open({ to: getMessageRecipient(alert), body }),
    );
    lockedUntil = openedAt + COMPOSER_MIN_LOCK_MS;

    // Closing a second composer does not take back a message that was sent.
    const keepsEarlierResult = alert.composer?.result === 'sent' && result !== 'sent';
    dispatch({
      type: 'composerChanged',
      composer: keepsEarlierResult ? alert.composer : { result: result ?? 'failed', hasPosition },
    });
  }

  async function retryMessage(): Promise<void> {
    if (isRetryRunning) return;
    const { incident } = getAlert();
    if (incident?.smsRoute === 'gateway') {
      isRetryRunning = true;
      const retriedIncident = await runSafely(logger, 'message_retry_failed', () =>
        applyRequest(api.incidents.retryMessage),
      );
      isRetryRunning = false;
      if (retriedIncident?.smsRoute === 'gateway') return;
    }
    await openComposer();
  }

  return { openComposer, retryMessage };
}
