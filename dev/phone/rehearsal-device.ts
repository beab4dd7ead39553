import type { Notifier } from '@/services/notifier';
import type { Services } from '@/services/services';
import type { KeyValueStorage } from '@/services/storage';

import type { Role } from '../protocol';
import type { Overlay } from './overlay';

const TOKEN_KEY = 'token';

/** Both frames have the same origin, so each phone prefixes its keys with its role. */
export function createRehearsalStorage(
  sharedStorage: KeyValueStorage,
  role: Role,
): Pick<Services, 'storage' | 'tokenStorage'> {
  const storage: KeyValueStorage = {
    getItem: (key) => sharedStorage.getItem(`${role}:${key}`),
    setItem: (key, value) => sharedStorage.setItem(`${role}:${key}`, value),
    removeItem: (key) => sharedStorage.removeItem(`${role}:${key}`),
  };
  return {
    storage,
    tokenStorage: {
      readToken: async () => storage.getItem(TOKEN_KEY),
      writeToken: async (token) => storage.setItem(TOKEN_KEY, token),
      deleteToken: async () => storage.removeItem(TOKEN_KEY),
    },
  };
}

/** Shows notifications inside the frame, which needs no browser permission. */
export function createRehearsalNotifier(overlay: Overlay): Notifier {
  return {
    getAccess: async () => ({ permission: 'granted', bypassesDoNotDisturb: null }),
    requestPermission: async () => undefined,
    configureChannels: async () => undefined,
    async show({ title }) {
      void overlay.showCard({ title: `Notification: ${title}` });
    },
    dismiss: async () => undefined,
    onTap: () => () => undefined,
    onPush: () => () => undefined,
  };
}
