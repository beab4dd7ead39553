import { SECOND_MS } from '@nearhand/domain/duration';
import { useCallback, useEffect, useRef, useState } from 'react';

import { useDeferral } from './use-deferral';
import { useRuntime } from './use-runtime';

export const HOLD_DURATION_MS = 2 * SECOND_MS;
const HAPTIC_TICK_DELAYS_MS = [0, 500, 1000, 1500];

interface Hold {
  /** Null while the control is not held. */
  startedAt: number | null;
  startHold(): void;
  stopHold(): void;
}

/** Times a hold from press-in to press-out. `onLongPress` would be lost when the finger drifts. */
export function useHold(onComplete: () => void): Hold {
  const { clock, haptics, lifecycle } = useRuntime().services;
  const [startedAt, setStartedAt] = useState<number | null>(null);
  const timerCancellers = useRef<(() => void)[]>([]);

  const stopHold = useCallback(() => {
    timerCancellers.current.splice(0).forEach((cancelTimer) => cancelTimer());
    setStartedAt(null);
  }, []);

  // A system overlay can take the touch without a press-out.
  useEffect(() => lifecycle.onChange(stopHold), [lifecycle, stopHold]);
  useEffect(() => stopHold, [stopHold]);
  // A screen that opens under the finger would end the hold.
  useDeferral('offers', startedAt !== null);

  function completeHold(): void {
    onComplete();
    haptics.play('success');
    stopHold();
  }

  function startHold(): void {
    stopHold();
    setStartedAt(clock.now());
    timerCancellers.current = [
      clock.setTimer(HOLD_DURATION_MS, completeHold),
      ...HAPTIC_TICK_DELAYS_MS.map((delayMs) =>
        clock.setTimer(delayMs, () => haptics.play('heavy')),
      ),
    ];
  }

  return { startedAt, startHold, stopHold };
}
