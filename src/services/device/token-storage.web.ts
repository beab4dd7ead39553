import type { TokenStorage } from '@/services/storage';

import { createStorage } from './storage.web';

const TOKEN_ITEM_NAME = 'session-token';

/** A browser has no keychain. */
const storage = createStorage();

export const tokenStorage: TokenStorage = {
  readToken: async () => storage.getItem(TOKEN_ITEM_NAME),
  writeToken: async (token) => storage.setItem(TOKEN_ITEM_NAME, token),
  deleteToken: async () => storage.removeItem(TOKEN_ITEM_NAME),
};
