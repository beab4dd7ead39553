import { useStore } from 'zustand';

import type { Formatters } from '@/lib/i18n/formatters';

import { useRuntime } from './use-runtime';

export function useFormatters(): Formatters {
  return useStore(useRuntime().language.state, (state) => state.formatters);
}
