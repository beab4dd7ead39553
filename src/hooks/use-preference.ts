import { useStore } from 'zustand';

import type { Preferences } from '@/stores/preferences';

import { useRuntime } from './use-runtime';

export function usePreference<Name extends keyof Preferences>(name: Name): Preferences[Name] {
  return useStore(useRuntime().preferences.state, (state) => state[name]);
}
