import { useEffect } from 'react';

import { useRuntime } from './use-runtime';

/** Keeps the screen on while the calling component is mounted. */
export function useScreenAwake(): void {
  const { services } = useRuntime();
  useEffect(() => services.keepScreenAwake(), [services]);
}
