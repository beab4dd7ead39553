import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

import { createEmitter } from '@/lib/emitter';
import { runSafely } from '@/services/logger';
import type { Notifier } from '@/services/notifier';

import { logger } from './logger';

/** The system stores this name, so it must stay the same in every release. */
const PUSH_TASK_NAME = 'receive-push';

export function isPushTrigger(
  trigger: Notifications.NotificationTrigger,
): trigger is Notifications.PushNotificationTrigger {
  return trigger !== null && 'type' in trigger && trigger.type === 'push';
}

/**
 * Merges the headless task and the foreground listener; in the foreground a push fires both.
 * Must run while the entry module is evaluated: a headless start renders nothing, and an event for
 * an undefined task unregisters that task.
 */
export function startPushReceiver(): Notifier['onPush'] {
  const pushes = createEmitter<unknown>();

  defineTask<Notifications.NotificationTaskPayload>(PUSH_TASK_NAME, async ({ data, error }) => {
    if (error) {
      logger.warn('push_task_failed', error);
      return Notifications.BackgroundNotificationTaskResult.Failed;
    }
    // The task also receives notification responses, which have no `data`.
    if ('data' in data) await pushes.emit(data.data);
    return Notifications.BackgroundNotificationTaskResult.NewData;
  });
  void runSafely(logger, 'push_task_registration_failed', () =>
    Notifications.registerTaskAsync(PUSH_TASK_NAME),
  );

  Notifications.addNotificationReceivedListener(({ request: { trigger } }) => {
    // `remoteMessage` is Android's, `payload` is iOS's.
    if (isPushTrigger(trigger)) void pushes.emit(trigger.remoteMessage?.data ?? trigger.payload);
  });

  return pushes.subscribe;
}
