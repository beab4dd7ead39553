import { Platform } from 'react-native';

import { system } from './system';

function assertAccessible(accessibility: string) {
  if (Platform.OS === 'ios' && system.isLocked && accessibility === 'whenUnlocked') {
    throw new Error('User interaction is not allowed.');
  }
}

function getItem(name: string) {
  if (system.device.behaviors.keychain === 'fail') throw new Error('The keychain is unavailable.');
  const item = system.keychainItems.get(name);
  if (item === undefined) return null;
  assertAccessible(item.accessibility);
  return item.value;
}

function setItem(name: string, value: string, { keychainAccessible = 'whenUnlocked' } = {}) {
  // An update keeps the accessibility of the first write.
  const accessibility = system.keychainItems.get(name)?.accessibility ?? keychainAccessible;
  assertAccessible(accessibility);
  system.keychainItems.set(name, { value, accessibility });
}

export const fakeSecureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItem,
  setItem,
  getItemAsync: async (name) => getItem(name),
  setItemAsync: async (name, value, options) => setItem(name, value, options),
  deleteItemAsync: async (name) => void system.keychainItems.delete(name),
};

export const fakeMmkv = {
  createMMKV({ id, encryptionKey = '', encryptionType = 'AES-128' }) {
    const maxKeyLength = encryptionType === 'AES-256' ? 32 : 16;
    if (Buffer.byteLength(encryptionKey) > maxKeyLength)
      throw new Error('encryptionKey is too long.');
    if (!system.mmkvFiles.has(id)) system.mmkvFiles.set(id, { encryptionKey, items: new Map() });
    const file = system.mmkvFiles.get(id);
    if (file.encryptionKey !== encryptionKey)
      throw new Error('encryptionKey does not match the file.');
    return {
      getString: (key) => file.items.get(key),
      set: (key, value) => void file.items.set(key, value),
      remove: (key) => file.items.delete(key),
    };
  },
  deleteMMKV: (id) => system.mmkvFiles.delete(id),
};
