import { getRandomValues } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { createMMKV, deleteMMKV, type MMKV } from 'react-native-mmkv';

import type { KeyValueStorage } from '@/services/storage';

import { KEYCHAIN_OPTIONS } from './keychain-options';

const MMKV_ID = 'nearhand';
const ENCRYPTION_KEY_ITEM_NAME = 'storage-encryption-key';
/** Gives 32 Base64 characters, the longest key that MMKV accepts. */
const ENCRYPTION_KEY_BYTE_COUNT = 24;

function getOrCreateEncryptionKey(): string {
  // A locked keychain throws, so null proves that no key exists.
  const storedKey = SecureStore.getItem(ENCRYPTION_KEY_ITEM_NAME, KEYCHAIN_OPTIONS);
  if (storedKey !== null) return storedKey;

  // A file without its key was restored from another device's backup and cannot be decrypted.
  deleteMMKV(MMKV_ID);
  const randomBytes = getRandomValues(new Uint8Array(ENCRYPTION_KEY_BYTE_COUNT));
  const newKey = btoa(String.fromCharCode(...randomBytes));
  SecureStore.setItem(ENCRYPTION_KEY_ITEM_NAME, newKey, KEYCHAIN_OPTIONS);
  return newKey;
}

export function createStorage(): KeyValueStorage {
  let mmkv: MMKV | undefined;

  /** Opens the file on first use, and tries again on the next call if the keychain was locked. */
  function openMmkv(): MMKV {
    mmkv ??= createMMKV({
      id: MMKV_ID,
      encryptionKey: getOrCreateEncryptionKey(),
      encryptionType: 'AES-256',
    });
    return mmkv;
  }

  return {
    getItem: (key) => openMmkv().getString(key) ?? null,
    setItem: (key, value) => openMmkv().set(key, value),
    removeItem: (key) => void openMmkv().remove(key),
  };
}
