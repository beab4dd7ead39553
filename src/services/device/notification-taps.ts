import * as Notifications from 'expo-notifications';

import { createEmitter } from '@/lib/emitter';
import {
  type NotificationTarget,
  notificationTargetSchema,
  type Notifier,
} from '@/services/notifier';

export function createTapSubscriber(): Notifier['onTap'] {
  const taps = createEmitter<NotificationTarget>();
  const reportedTapKeys = new Set<string>();

  function reportTap({
    notification: { request, date },
  }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();

    // A tap that starts the app can arrive twice. The date distinguishes notifications of one id.
    const tapKey = `${request.identifier}@${date}`;
    if (reportedTapKeys.has(tapKey)) return;
    reportedTapKeys.add(tapKey);

    const target = notificationTargetSchema.safeParse(request.content.data);
    if (target.success) void taps.emit(target.data);
  }

  return (listener) => {
    const unsubscribe = taps.subscribe(listener);
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) reportTap(launchResponse);
    return () => {
      unsubscribe();
      subscription.remove();
    };
  };
}
