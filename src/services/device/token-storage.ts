import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '@/services/storage';

import { KEYCHAIN_OPTIONS } from './keychain-options';

const TOKEN_ITEM_NAME = 'session-token';

export const tokenStorage: TokenStorage = {
  readToken: () => SecureStore.getItemAsync(TOKEN_ITEM_NAME, KEYCHAIN_OPTIONS),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_ITEM_NAME, token, KEYCHAIN_OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_ITEM_NAME, KEYCHAIN_OPTIONS),
};
