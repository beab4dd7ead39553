import { createEmitter } from '@/lib/emitter';
import type { NotificationTarget, Notifier } from '@/services/notifier';
import type { PermissionStatus } from '@/services/system-settings';

import { playSound } from './sounds.web';

function getPermission(): PermissionStatus {
  // Safari on iOS has no Notification API in a tab.
  if (!('Notification' in window)) return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export function createNotifier(): Notifier {
  const taps = createEmitter<NotificationTarget>();
  const notificationsById = new Map<string, Notification>();

  function closeNotification(id: string): void {
    notificationsById.get(id)?.close();
    notificationsById.delete(id);
  }

  return {
    getAccess: async () => ({ permission: getPermission(), bypassesDoNotDisturb: null }),
    async requestPermission() {
      await Notification.requestPermission();
    },
    configureChannels: async () => {},
    async show({ id, channel, title, body, target }) {
      // A browser's notification cannot carry a sound, and playing one needs no permission.
      if (channel !== 'status') playSound(channel);
      if (getPermission() !== 'granted') return;

      closeNotification(id);
      const notification = new Notification(title, {
        body,
        tag: id,
        requireInteraction: channel === 'realAlert',
      });
      notification.addEventListener('click', () => {
        window.focus();
        closeNotification(id);
        void taps.emit(target);
      });
      notificationsById.set(id, notification);
    },
    dismiss: async (id) => closeNotification(id),
    onTap: taps.subscribe,
    // A page receives pushes only through a PushGateway.
    onPush: () => () => {},
  };
}
