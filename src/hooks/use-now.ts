import { useEffect, useEffectEvent, useState } from 'react';

import { useRuntime } from './use-runtime';

/** The device's time, updated every `intervalMs` and when frozen timers resume. */
export function useNow(intervalMs: number, { isPaused = false } = {}): number {
  const { clock, lifecycle } = useRuntime().services;
  const [now, setNow] = useState(() => clock.now());
  const getRemainingMs = useEffectEvent(() => Math.max(0, now + intervalMs - clock.now()));

  useEffect(() => {
    if (isPaused) return undefined;
    let cancelTimer = clock.setTimer(getRemainingMs(), updateTime);
    function updateTime(): void {
      cancelTimer();
      cancelTimer = clock.setTimer(intervalMs, updateTime);
      setNow(clock.now());
    }
    const unsubscribe = lifecycle.onChange(updateTime);
    return () => {
      cancelTimer();
      unsubscribe();
    };
  }, [clock, intervalMs, isPaused, lifecycle]);

  return now;
}
