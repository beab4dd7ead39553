import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { useRuntime } from '@/hooks/use-runtime';

const GUARD_DURATION_MS = 500;

/** Ignores a press just after the screen has appeared: it was aimed at the previous screen. */
export function useGuardedPress(onPress: () => void): () => void {
  const { clock } = useRuntime().services;
  const isGuarded = useRef(true);

  useFocusEffect(
    useCallback(() => {
      isGuarded.current = true;
      return clock.setTimer(GUARD_DURATION_MS, () => (isGuarded.current = false));
    }, [clock]),
  );

  return () => {
    if (!isGuarded.current) onPress();
  };
}
