import { measureFix } from '@test/fakes/phone/fake-services';
import { Platform } from 'react-native';

import { system } from './system';

const Accuracy = { Balanced: 3, High: 4 };

const toLocationObject = ({ lat, lon, accuracyM, timestamp }) => ({
  coords: {
    latitude: lat,
    longitude: lon,
    accuracy: accuracyM ?? Platform.select({ ios: -1, android: null }),
  },
  timestamp,
});

function getPermission(scope: 'foreground' | 'background') {
  const access = system.device.locationAccess;
  const status = Platform.OS === 'ios' && !access.areServicesEnabled ? 'denied' : access[scope];
  const accuracy = Platform.select({
    ios: access.isPrecise ? 'full' : 'reduced',
    android: access.isPrecise ? 'fine' : 'coarse',
  });
  return {
    status,
    granted: status === 'granted',
    canAskAgain: status !== 'denied',
    [Platform.OS]: { accuracy },
  };
}

function startRequest({ mayShowUserSettingsDialog = true }) {
  if (!getPermission('foreground').granted) throw new Error('Not authorized to use location.');
  if (system.device.locationAccess.areServicesEnabled) return;
  if (mayShowUserSettingsDialog) system.shownDialogs.push('locationSettings');
  throw new Error('Location services are disabled.');
}

async function requestPermission(scope: 'foreground' | 'background') {
  system.shownDialogs.push(`${scope}LocationPermission`);
  system.device.locationAccess[scope] = system.device.promptAnswer;
}

export const fakeLocation = {
  Accuracy,
  getForegroundPermissionsAsync: async () => getPermission('foreground'),
  getBackgroundPermissionsAsync: async () => getPermission('background'),
  requestForegroundPermissionsAsync: () => requestPermission('foreground'),
  requestBackgroundPermissionsAsync: () => requestPermission('background'),
  hasServicesEnabledAsync: async () => system.device.locationAccess.areServicesEnabled,

  async getCurrentPositionAsync({ accuracy = Accuracy.Balanced, ...options } = {}) {
    const { device, appProcess } = system;
    startRequest(options);
    const isAllowed = appProcess.isForeground || getPermission('background').granted;
    if (!isAllowed) return new Promise(() => {});
    await appProcess.simulateCall('currentFix');
    if (device.position === null) throw new Error('Current location is unavailable.');
    const fix = measureFix(device, appProcess);
    return toLocationObject(accuracy >= Accuracy.High ? fix : { ...fix, accuracyM: 100 });
  },

  async getLastKnownPositionAsync() {
    startRequest({ mayShowUserSettingsDialog: false });
    await system.appProcess.simulateCall('lastKnownFix');
    return system.device.lastKnownFix && toLocationObject(system.device.lastKnownFix);
  },

  async watchPositionAsync(options, listener) {
    startRequest(options);
    return {
      remove: system.appProcess.events.fix.subscribe((fix) => listener(toLocationObject(fix))),
    };
  },

  async reverseGeocodeAsync() {
    const { device, appProcess } = system;
    if (Platform.OS === 'android' && !appProcess.isForeground)
      throw new Error('Geocoder is paused.');
    await appProcess.simulateCall('geocoder');
    return device.geocodedCountry === null ? [] : [{ isoCountryCode: device.geocodedCountry }];
  },
};
