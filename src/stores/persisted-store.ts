import type { z } from 'zod';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services/services';

interface PersistedStoreOptions<State> {
  key: string;
  /** Stored with the state. Raise it, and add `migrate`, when `schema` rejects earlier states. */
  version: number;
  migrate?: (storedState: unknown, storedVersion: number) => State;
  schema: z.ZodType<State>;
  initialState: State;
  /** Deletes the stored state when a write fails, for state that does harm when outdated. */
  discardsOutdatedState?: boolean;
}

/** A store that survives restarts. Storage that fails or holds invalid data never makes it throw. */
export function createPersistedStore<State extends object>(
  { storage, logger, lifecycle }: Services,
  {
    key,
    version,
    migrate,
    schema,
    initialState,
    discardsOutdatedState,
  }: PersistedStoreOptions<State>,
): StoreApi<State> {
  // A headless start can precede the first unlock. Writing then would replace unread data.
  let isAwaitingUnlock = false;

  const safeStorage: StateStorage = {
    getItem(name) {
      try {
        return storage.getItem(name);
      } catch (error) {
        logger.warn('storage_read_failed', error);
        isAwaitingUnlock = !lifecycle.isForeground();
        return null;
      }
    },
    setItem(name, value) {
      if (isAwaitingUnlock) return;
      try {
        storage.setItem(name, value);
      } catch (error) {
        logger.warn('storage_write_failed', error);
        if (discardsOutdatedState) safeStorage.removeItem(name);
      }
    },
    removeItem(name) {
      try {
        storage.removeItem(name);
      } catch (error) {
        logger.warn('storage_remove_failed', error);
      }
    },
  };

  const store = createStore<State>()(
    persist(() => initialState, {
      name: key,
      version,
      migrate,
      storage: createJSONStorage(() => safeStorage),
      merge: (storedState) => schema.safeParse(storedState).data ?? initialState,
    }),
  );

  lifecycle.onChange((isForeground) => {
    if (!isForeground || !isAwaitingUnlock) return;
    isAwaitingUnlock = false;
    void store.persist.rehydrate();
  });
  return store;
}
