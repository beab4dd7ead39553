import {
  AndroidAudioUsage,
  AndroidImportance,
  AndroidNotificationPriority,
  AndroidNotificationVisibility,
  type NotificationChannelInput,
  type NotificationContentInput,
} from 'expo-notifications';

import type { NotificationChannel } from '@/services/notifier';

interface ChannelDefinition {
  /** Android fixes a channel's sound and importance on creation: changing them needs a new id. */
  id: string;
  /** Applies from Android 8. */
  options: Omit<NotificationChannelInput, 'name'>;
  /** Applies on iOS and on Android 7, which have no channels. */
  content: Pick<NotificationContentInput, 'sound' | 'interruptionLevel' | 'priority'>;
}

/** The app config copies these files into the native projects. */
const REAL_ALERT_SOUND = 'real_alert.wav';
const TEST_ALERT_SOUND = 'test_alert.wav';

export const CHANNELS: Record<NotificationChannel, ChannelDefinition> = {
  realAlert: {
    id: 'real-alert',
    options: {
      importance: AndroidImportance.MAX,
      sound: REAL_ALERT_SOUND,
      audioAttributes: { usage: AndroidAudioUsage.ALARM },
      enableVibrate: true,
      vibrationPattern: [0, 600, 200, 600, 200, 600],
      lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
      bypassDnd: true,
    },
    content: {
      sound: REAL_ALERT_SOUND,
      interruptionLevel: 'timeSensitive',
      priority: AndroidNotificationPriority.MAX,
    },
  },
  testAlert: {
    id: 'test-alert',
    options: { importance: AndroidImportance.HIGH, sound: TEST_ALERT_SOUND, enableVibrate: true },
    content: {
      sound: TEST_ALERT_SOUND,
      interruptionLevel: 'active',
      priority: AndroidNotificationPriority.HIGH,
    },
  },
  // Time-sensitive, because a stand-down must reach a responder whom a real alert has woken.
  status: {
    id: 'status',
    options: { importance: AndroidImportance.HIGH, enableVibrate: true },
    content: {
      sound: true,
      interruptionLevel: 'timeSensitive',
      priority: AndroidNotificationPriority.HIGH,
    },
  },
};
