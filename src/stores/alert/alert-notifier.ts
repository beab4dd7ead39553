import { runSafely } from '@/services/logger';
import type { Core } from '@/stores/core';

import { isTestAlarm, type RunningAlert } from './running-alert';

const NOTIFICATION_ID = 'own-alert';

type NotificationKind = 'notAlerted' | 'unconfirmed' | 'notReached' | 'accepted';

const hasUploadFailed = ({ uploadStatus }: RunningAlert): boolean =>
  uploadStatus === 'refused' || uploadStatus === 'abandoned';

function getUploadWarning(alert: RunningAlert): NotificationKind {
  if (hasUploadFailed(alert)) return 'notReached';
  return alert.hasAttemptedUpload ? 'unconfirmed' : 'notAlerted';
}

interface AlertNotifier {
  reportChange(alert: RunningAlert, previous: RunningAlert): void;
  dismissNotification(): void;
  /** A headless task must stay alive until this resolves. */
  waitUntilIdle(): Promise<void>;
}

/** Tells a caller whose screen shows the dialer what they would otherwise miss. */
export function createAlertNotifier({ language, services }: Core): AlertNotifier {
  const { lifecycle, logger, notifier } = services;
  // Operations run in order, so that a dismissal is not overtaken by the notification it targets.
  let lastOperation = Promise.resolve();

  function enqueueOperation(operation: () => Promise<void>): void {
    lastOperation = lastOperation.then(() => runSafely(logger, 'notification_failed', operation));
  }

  async function showNotification(kind: NotificationKind, alert: RunningAlert): Promise<void> {
    await language.waitForTranslation();
    const { t } = language.i18n;
    const count = alert.incident?.acceptedCount ?? 0;
    const title = t(`alert.notifications.${kind}.title`, { count });
    await notifier.show({
      id: NOTIFICATION_ID,
      channel: 'status',
      title: isTestAlarm(alert) ? t('alert.notifications.testTitle', { title }) : title,
      body: t(`alert.notifications.${kind}.body`),
      target: { screen: 'alert' },
    });
  }

  const dismissNotification = (): void => enqueueOperation(() => notifier.dismiss(NOTIFICATION_ID));

  return {
    dismissNotification,
    waitUntilIdle: () => lastOperation,
    reportChange(alert, previous) {
      const acceptedCountChange =
        (alert.incident?.acceptedCount ?? 0) - (previous.incident?.acceptedCount ?? 0);
      const wasJustStored = alert.incident !== null && previous.incident === null;
      const wasJustDialed = alert.call !== null && previous.call === null;
      const hasJustFailed = hasUploadFailed(alert) && !hasUploadFailed(previous);

      if (acceptedCountChange > 0 && !lifecycle.isForeground()) {
        enqueueOperation(() => showNotification('accepted', alert));
      } else if (acceptedCountChange < 0 || wasJustStored) {
        dismissNotification();
      } else if (
        alert.call !== null &&
        alert.incident === null &&
        (wasJustDialed || hasJustFailed)
      ) {
        enqueueOperation(() => showNotification(getUploadWarning(alert), alert));
      }
    },
  };
}
