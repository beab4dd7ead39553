import type { Profile } from '@nearhand/domain/contract/profile';
import { useStore } from 'zustand';

import { useRuntime } from './use-runtime';

/** Null when signed out. */
export function useProfile(): Profile | null {
  return useStore(useRuntime().session.state, (state) => state.profile);
}
