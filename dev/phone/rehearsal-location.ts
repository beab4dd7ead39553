import type { StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/lib/clock';
import type { Fix, LocationProvider } from '@/services/location';

import type { PhoneConditions } from '../protocol';

const ACCURACY_M = 10;

/** Reports the position that is picked on the rehearsal page. */
export function createRehearsalLocation(
  conditions: StoreApi<PhoneConditions>,
  clock: Clock,
): LocationProvider {
  function getFix(): Fix | null {
    const { position } = conditions.getState();
    return position && { ...position, accuracyM: ACCURACY_M, timestamp: clock.now() };
  }

  return {
    getAccess: async () => ({
      foreground: 'granted',
      background: 'granted',
      isPrecise: true,
      areServicesEnabled: true,
    }),
    requestForegroundPermission: async () => undefined,
    requestBackgroundPermission: async () => undefined,
    async getCurrentFix() {
      const fix = getFix();
      return fix === null ? { kind: 'noSignal' } : { kind: 'located', fix };
    },
    getLastKnownFix: async () => getFix(),
    watchFixes: (listener) =>
      conditions.subscribe(() => {
        const fix = getFix();
        if (fix !== null) listener(fix);
      }),
    geocodeCountry: async () => null,
  };
}
