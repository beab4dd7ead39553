import { setImmediate } from 'node:timers/promises';

import type { Clock } from '@/lib/clock';

export interface FakeClock extends Clock {
  /** Runs the timers due within `durationMs` in order, and lets promises settle after each. */
  advance(durationMs: number): Promise<void>;
}

export function createFakeClock(startTime = Date.parse('2027-03-10T12:00:00Z')): FakeClock {
  let now = startTime;
  const timers = new Set<{ dueAt: number; callback: () => void }>();

  return {
    now: () => now,
    setTimer(delayMs, callback) {
      const timer = { dueAt: now + Math.max(0, Math.ceil(delayMs)), callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    async advance(durationMs) {
      const endTime = now + durationMs;
      for (;;) {
        await setImmediate();
        const [nextTimer] = [...timers].sort((left, right) => left.dueAt - right.dueAt);
        if (nextTimer === undefined || nextTimer.dueAt > endTime) break;
        timers.delete(nextTimer);
        now = nextTimer.dueAt;
        nextTimer.callback();
      }
      now = endTime;
    },
  };
}
