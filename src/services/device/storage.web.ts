import type { KeyValueStorage } from '@/services/storage';

const KEY_PREFIX = 'nearhand.';

/** Reads `localStorage` on each call, because the getter throws where site data is blocked. */
export function createStorage(): KeyValueStorage {
  return {
    getItem: (key) => localStorage.getItem(KEY_PREFIX + key),
    setItem: (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
    removeItem: (key) => localStorage.removeItem(KEY_PREFIX + key),
  };
}
