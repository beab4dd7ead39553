import { useEffect } from 'react';

import type { Core } from '@/stores/core';

import { useRuntime } from './use-runtime';

/** Postpones the automatic opening of the composer or of offers while `isActive`. */
export function useDeferral(name: keyof Core['deferrals'], isActive: boolean): void {
  const deferral = useRuntime().deferrals[name];
  useEffect(() => (isActive ? deferral.beginDeferral() : undefined), [deferral, isActive]);
}
