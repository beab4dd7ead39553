import { useSyncExternalStore } from 'react';

import { useRuntime } from './use-runtime';

export function useIsForeground(): boolean {
  const { lifecycle } = useRuntime().services;
  return useSyncExternalStore(lifecycle.onChange, lifecycle.isForeground);
}
