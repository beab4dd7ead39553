import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useIsForeground } from './use-is-foreground';
import { useRuntime } from './use-runtime';

/** Follows the device's position while the calling screen is visible. Nothing is sent. */
export function usePositionWatch(): void {
  const { position } = useRuntime();
  const isForeground = useIsForeground();
  useFocusEffect(
    useCallback(() => {
      if (!isForeground) return undefined;
      void position.refreshFix();
      return position.watchFixes();
    }, [isForeground, position]),
  );
}
