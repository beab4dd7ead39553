import { z } from 'zod';

import type { Unsubscribe } from '@/lib/emitter';

import type { PermissionStatus } from './system-settings';

/** `realAlert` is urgent and time-sensitive. `status` reports on an alert that is under way. */
export type NotificationChannel = 'realAlert' | 'testAlert' | 'status';

export const notificationTargetSchema = z.discriminatedUnion('screen', [
  z.object({ screen: z.literal('alert') }),
  z.object({ screen: z.enum(['request', 'navigate']), incidentId: z.guid() }),
]);
/** The screen that a tap on the notification opens. */
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

export interface LocalNotification {
  /** Showing the same id again replaces the notification. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface NotificationAccess {
  /** `denied` also when the user has switched off only the `realAlert` channel. */
  permission: PermissionStatus;
  /** Whether a real alert sounds through Do Not Disturb; null where the platform does not say. */
  bypassesDoNotDisturb: boolean | null;
}

export interface Notifier {
  getAccess(): Promise<NotificationAccess>;
  requestPermission(): Promise<void>;
  /** Creates the channels, or renames them after a change of language. */
  configureChannels(names: Record<NotificationChannel, string>): Promise<void>;
  /** Shows the notification with its channel's sound, in the foreground too. */
  show(notification: LocalNotification): Promise<void>;
  dismiss(id: string): Promise<void>;
  /** Reports each tap once. A tap that started the app goes to the first listener. */
  onTap(listener: (target: NotificationTarget) => void): Unsubscribe;
  /** Delivers the data of each remote push. A headless task stays alive until `handler` settles. */
  onPush(handler: (payload: unknown) => Promise<void>): Unsubscribe;
}
