import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services/services';

export const BEATS_PER_MINUTE = 110;
export const COMPRESSIONS_PER_CYCLE = 30;

const BEAT_INTERVAL_MS = 60_000 / BEATS_PER_MINUTE;
/** Leaves about 5 seconds between compressions for the two breaths. */
const SILENT_BEATS_PER_CYCLE = 8;
/** A timer that is off by more than this was frozen, or the system time has changed. */
const MAX_TIMER_ERROR_MS = BEAT_INTERVAL_MS / 2;

const BEATS_PER_CYCLE = {
  continuous: COMPRESSIONS_PER_CYCLE,
  withBreaths: COMPRESSIONS_PER_CYCLE + SILENT_BEATS_PER_CYCLE,
};

export type MetronomeMode = keyof typeof BEATS_PER_CYCLE;

export interface MetronomeState {
  mode: MetronomeMode;
  isMuted: boolean;
  phase: 'stopped' | 'compressions' | 'breaths';
  /** The compressions so far in the current cycle. */
  compressionCount: number;
}

export interface MetronomeStore {
  state: StoreApi<MetronomeState>;
  start(): void;
  stop(): void;
  /** While running, the next beat keeps its time and begins a new cycle. */
  setMode(mode: MetronomeMode): void;
  setMuted(isMuted: boolean): void;
}

export function createMetronomeStore(
  { clock, haptics, sounds }: Pick<Services, 'clock' | 'haptics' | 'sounds'>,
  initialMode: MetronomeMode,
): MetronomeStore {
  const state = createStore<MetronomeState>(() => ({
    mode: initialMode,
    isMuted: false,
    phase: 'stopped',
    compressionCount: 0,
  }));
  let indexInCycle = 0;
  let cancelTimer: (() => void) | undefined;

  /** Each due time follows from the previous one, so late timers do not add up to a drift. */
  function runBeat(dueAt: number): void {
    const now = clock.now();
    const isOnSchedule = Math.abs(now - dueAt) <= MAX_TIMER_ERROR_MS;
    const nextDueAt = (isOnSchedule ? dueAt : now) + BEAT_INTERVAL_MS;
    cancelTimer = clock.setTimer(nextDueAt - now, () => runBeat(nextDueAt));

    const { mode, isMuted } = state.getState();
    if (indexInCycle < COMPRESSIONS_PER_CYCLE) {
      if (!isMuted) sounds.play('metronomeBeat');
      haptics.play('heavy');
      state.setState({ phase: 'compressions', compressionCount: indexInCycle + 1 });
    } else {
      state.setState({ phase: 'breaths' });
    }
    indexInCycle = (indexInCycle + 1) % BEATS_PER_CYCLE[mode];
  }

  return {
    state,
    start() {
      if (state.getState().phase !== 'stopped') return;
      indexInCycle = 0;
      runBeat(clock.now());
    },
    stop() {
      cancelTimer?.();
      state.setState({ phase: 'stopped', compressionCount: 0 });
    },
    setMode(mode) {
      if (mode === state.getState().mode) return;
      indexInCycle = 0;
      state.setState({ mode });
    },
    setMuted: (isMuted) => state.setState({ isMuted }),
  };
}
