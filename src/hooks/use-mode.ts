import { useStore } from 'zustand';

import type { Mode } from '@/stores/mode';

import { useRuntime } from './use-runtime';

export function useMode(): Mode {
  return useStore(useRuntime().mode.state, (state) => state.mode);
}
