import { useEffect, useState } from 'react';

import { useRuntime } from './use-runtime';

/** The device's time, updated every `intervalMs` and when frozen timers resume. */
export function useNow(intervalMs: number): number {
  const { clock, lifecycle } = useRuntime().services;
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    let cancelTimer = clock.setTimer(intervalMs, updateTime);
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
  }, [clock, intervalMs, lifecycle]);

  return now;
}
