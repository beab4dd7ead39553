import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { Core } from '@/stores/core';
import { createPersistedStore } from '@/stores/persisted-store';

const MINUTES_PER_DAY = 24 * 60;

const minuteOfDaySchema = z.int().min(0).lt(MINUTES_PER_DAY);

const quietTimeSchema = z.object({
  /** In minutes after local midnight. The range may span midnight, and excludes `endMinute`. */
  quietHours: z.object({
    isEnabled: z.boolean(),
    startMinute: minuteOfDaySchema,
    endMinute: minuteOfDaySchema,
  }),
  /** By the device's clock. */
  pausedUntil: z.number().nullable(),
});
type QuietTime = z.infer<typeof quietTimeSchema>;
export type QuietHoursBoundary = 'startMinute' | 'endMinute';

const INITIAL_STATE: QuietTime = {
  quietHours: { isEnabled: false, startMinute: 22 * 60, endMinute: 7 * 60 },
  pausedUntil: null,
};

export interface QuietPeriod {
  reason: 'paused' | 'quietHours';
  endTime: number;
}

/** The timestamp of `minuteOfDay` on the local day of `timestamp`. */
export function setMinuteOfDay(timestamp: number, minuteOfDay: number): number {
  return new Date(timestamp).setHours(0, minuteOfDay, 0, 0);
}

/** The pause or the quiet hours in effect at `now`, if any. */
export function findQuietPeriod(
  { quietHours, pausedUntil }: QuietTime,
  now: number,
): QuietPeriod | null {
  if (pausedUntil !== null && pausedUntil > now) return { reason: 'paused', endTime: pausedUntil };

  const { isEnabled, startMinute, endMinute } = quietHours;
  const date = new Date(now);
  const currentMinute = date.getHours() * 60 + date.getMinutes();
  const isAfterStart = currentMinute >= startMinute;
  const isBeforeEnd = currentMinute < endMinute;
  const spansMidnight = startMinute > endMinute;
  const isInRange = spansMidnight ? isAfterStart || isBeforeEnd : isAfterStart && isBeforeEnd;
  if (!isEnabled || !isInRange) return null;
  const endTime = setMinuteOfDay(now, isBeforeEnd ? endMinute : endMinute + MINUTES_PER_DAY);
  return { reason: 'quietHours', endTime };
}

/** Stays on the phone: the server must not learn when a responder sleeps or is away. */
export interface QuietTimeStore {
  state: StoreApi<QuietTime>;
  isQuiet(): boolean;
  setQuietHoursEnabled(isEnabled: boolean): void;
  /** Wraps at midnight, and skips the other boundary so that the range is never empty. */
  shiftBoundary(boundary: QuietHoursBoundary, deltaMinutes: number): void;
  pauseRequests(durationMs: number): void;
  resumeRequests(): void;
}

export function createQuietTimeStore({ services, session }: Core): QuietTimeStore {
  const { clock } = services;
  const state = createPersistedStore<QuietTime>(services, {
    key: 'quiet-time',
    version: 1,
    schema: quietTimeSchema,
    initialState: INITIAL_STATE,
  });
  session.onSignOut(() => state.setState(INITIAL_STATE));

  function shiftBoundary(boundary: QuietHoursBoundary, deltaMinutes: number): void {
    const quietHours = { ...state.getState().quietHours };
    do {
      quietHours[boundary] =
        (quietHours[boundary] + deltaMinutes + MINUTES_PER_DAY) % MINUTES_PER_DAY;
    } while (quietHours.startMinute === quietHours.endMinute);
    state.setState({ quietHours });
  }

  return {
    state,
    isQuiet: () => findQuietPeriod(state.getState(), clock.now()) !== null,
    shiftBoundary,
    setQuietHoursEnabled: (isEnabled) =>
      state.setState(({ quietHours }) => ({ quietHours: { ...quietHours, isEnabled } })),
    pauseRequests: (durationMs) => state.setState({ pausedUntil: clock.now() + durationMs }),
    resumeRequests: () => state.setState({ pausedUntil: null }),
  };
}
