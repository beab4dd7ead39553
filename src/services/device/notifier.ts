import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type {
  LocalNotification,
  NotificationAccess,
  NotificationChannel,
  Notifier,
} from '@/services/notifier';

import { CHANNELS } from './notification-channels';
import { createTapSubscriber } from './notification-taps';
import { toPermissionStatus } from './permission-status';
import { isPushTrigger, startPushReceiver } from './remote-pushes';

/** A remote push is never shown as is, because it has not passed the distance check. */
async function getForegroundBehavior({
  request,
}: Notifications.Notification): Promise<Notifications.NotificationBehavior> {
  const isLocal = !isPushTrigger(request.trigger);
  return {
    shouldShowBanner: isLocal,
    shouldShowList: isLocal,
    shouldPlaySound: isLocal,
    shouldSetBadge: false,
  };
}

async function getAccess(): Promise<NotificationAccess> {
  const permission = toPermissionStatus(await Notifications.getPermissionsAsync());
  if (Platform.OS !== 'android') return { permission, bypassesDoNotDisturb: null };

  // The user has the last word on a channel's importance and `bypassDnd`, so both are read back.
  const channel = await Notifications.getNotificationChannelAsync(CHANNELS.realAlert.id);
  const isChannelBlocked = channel?.importance === Notifications.AndroidImportance.NONE;
  return {
    permission: isChannelBlocked ? 'denied' : permission,
    bypassesDoNotDisturb: channel?.bypassDnd ?? null,
  };
}

async function requestPermission(): Promise<void> {
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
}

async function configureChannels(names: Record<NotificationChannel, string>): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Promise.all(
    Object.entries(names).map(([channel, name]) => {
      const { id, options } = CHANNELS[channel as NotificationChannel];
      return Notifications.setNotificationChannelAsync(id, { ...options, name });
    }),
  );
}

async function showNotification({
  id,
  channel,
  title,
  body,
  target,
}: LocalNotification): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { ...CHANNELS[channel].content, title, body, data: target },
    // A trigger that holds only a channel fires immediately, on iOS too.
    trigger: { channelId: CHANNELS[channel].id },
  });
}

export function createNotifier(): Notifier {
  Notifications.setNotificationHandler({ handleNotification: getForegroundBehavior });
  return {
    getAccess,
    requestPermission,
    configureChannels,
    show: showNotification,
    dismiss: (id) => Notifications.dismissNotificationAsync(id),
    onTap: createTapSubscriber(),
    onPush: startPushReceiver(),
  };
}
