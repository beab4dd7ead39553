import { useStore } from 'zustand';

import type { Fix } from '@/services/location';

import { useRuntime } from './use-runtime';

/** The newest fix on the phone, of any age. */
export function useLatestFix(): Fix | null {
  return useStore(useRuntime().position.state, (state) => state.fix);
}
