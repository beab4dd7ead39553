import * as Location from 'expo-location';

import type { LocationProvider } from '@/services/location';
import { runSafely } from '@/services/logger';

import { toFix } from './fix';
import { logger } from './logger';
import { toPermissionStatus } from './permission-status';

const FIX_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  // Android's "improve location accuracy" dialog would cover the alert.
  mayShowUserSettingsDialog: false,
};

/** Without `distanceInterval`, Android reports a walking responder only every 50 m. */
const WATCH_OPTIONS: Location.LocationOptions = { ...FIX_OPTIONS, distanceInterval: 5 };

export const location: LocationProvider = {
  async getAccess() {
    const [foreground, background, areServicesEnabled] = await Promise.all([
      Location.getForegroundPermissionsAsync(),
      Location.getBackgroundPermissionsAsync(),
      Location.hasServicesEnabledAsync(),
    ]);
    return {
      foreground: toPermissionStatus(foreground),
      background: toPermissionStatus(background),
      isPrecise:
        foreground.ios?.accuracy !== 'reduced' && foreground.android?.accuracy !== 'coarse',
      areServicesEnabled,
    };
  },
  async requestForegroundPermission() {
    await Location.requestForegroundPermissionsAsync();
  },
  async requestBackgroundPermission() {
    await Location.requestBackgroundPermissionsAsync();
  },
  async getCurrentFix() {
    const [permission, areServicesEnabled] = await Promise.all([
      Location.getForegroundPermissionsAsync(),
      Location.hasServicesEnabledAsync(),
    ]);
    // Checked first, because iOS reports the permission as denied while services are off.
    if (!areServicesEnabled) return { kind: 'servicesOff' };
    if (!permission.granted) return { kind: 'denied' };

    const position = await runSafely(logger, 'position_unavailable', () =>
      Location.getCurrentPositionAsync(FIX_OPTIONS),
    );
    return position ? { kind: 'located', fix: toFix(position) } : { kind: 'noSignal' };
  },
  async getLastKnownFix() {
    const position = await Location.getLastKnownPositionAsync();
    return position === null ? null : toFix(position);
  },
  watchFixes(listener) {
    const pendingSubscription = runSafely(logger, 'position_watch_failed', () =>
      Location.watchPositionAsync(WATCH_OPTIONS, (position) => listener(toFix(position))),
    );
    return () => void pendingSubscription.then((subscription) => subscription?.remove());
  },
  async geocodeCountry({ lat, lon }) {
    const [address] = await Location.reverseGeocodeAsync({ latitude: lat, longitude: lon });
    return address?.isoCountryCode ?? null;
  },
};
