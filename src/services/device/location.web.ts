import type { Fix, LocationProvider } from '@/services/location';
import { runSafely } from '@/services/logger';
import type { PermissionStatus } from '@/services/system-settings';

import { clock } from './clock';
import { toFix } from './fix';
import { logger } from './logger';

const FRESH_FIX_OPTIONS: PositionOptions = { enableHighAccuracy: true, maximumAge: 0 };
const CACHED_FIX_OPTIONS: PositionOptions = { maximumAge: Infinity, timeout: 0 };
/** The timeout starts once the user has answered. At 0, Chromium gives up without a prompt. */
const PROMPT_OPTIONS: PositionOptions = { maximumAge: Infinity, timeout: 1 };

async function getPermission(): Promise<PermissionStatus> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'prompt' ? 'undetermined' : state;
}

const hasPermission = async (): Promise<boolean> => (await getPermission()) === 'granted';

/** Prompts while the permission is undetermined, as every Geolocation call does. */
function requestFix(options: PositionOptions): Promise<Fix | null> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      (position) => resolve(toFix(position)),
      () => resolve(null),
      options,
    );
  });
}

export const location: LocationProvider = {
  getAccess: async () => ({
    foreground: await getPermission(),
    background: 'unsupported',
    // A browser reveals neither of these.
    isPrecise: true,
    areServicesEnabled: true,
  }),
  async requestForegroundPermission() {
    await requestFix(PROMPT_OPTIONS);
  },
  requestBackgroundPermission: async () => {},
  async getCurrentFix() {
    if (!(await hasPermission())) return { kind: 'denied' };
    const requestedAt = clock.now();
    const fix = await requestFix(FRESH_FIX_OPTIONS);
    if (fix === null) return { kind: 'noSignal' };
    // `maximumAge: 0` vouches for the position, but a browser can date an unchanged one earlier.
    return { kind: 'located', fix: { ...fix, timestamp: Math.max(fix.timestamp, requestedAt) } };
  },
  getLastKnownFix: async () => ((await hasPermission()) ? requestFix(CACHED_FIX_OPTIONS) : null),
  watchFixes(listener) {
    const pendingWatchId = runSafely(logger, 'position_watch_failed', async () => {
      if (!(await hasPermission())) return undefined;
      const handlePosition: PositionCallback = (position) => listener(toFix(position));
      return navigator.geolocation.watchPosition(handlePosition, null, FRESH_FIX_OPTIONS);
    });
    return () => {
      void pendingWatchId.then((watchId) => {
        if (watchId !== undefined) navigator.geolocation.clearWatch(watchId);
      });
    };
  },
  // A browser has no geocoder.
  geocodeCountry: async () => null,
};
