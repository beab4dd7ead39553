import { randomUUID } from 'node:crypto';

import { countriesNear } from '@nearhand/domain/country';
import type { FakeServer } from '@test/fakes/server/fake-server';

import type { LocationProvider } from '@/services/location';
import type { Network } from '@/services/network';
import type { Notifier } from '@/services/notifier';
import type { Services } from '@/services/services';
import type { KeyValueStorage } from '@/services/storage';

import type { AppProcess } from './app-process';
import type { Device } from './device';

export function measureFix(device: Device, appProcess: AppProcess) {
  const timestamp = appProcess.clock.now() - (device.usesSatelliteTime ? device.clockOffsetMs : 0);
  return { accuracyM: 10, ...device.position, timestamp };
}

function createFakeLocation(device: Device, appProcess: AppProcess): LocationProvider {
  return {
    getAccess: async () => ({ ...device.locationAccess }),
    async requestForegroundPermission() {
      device.locationAccess.foreground = device.promptAnswer;
    },
    async requestBackgroundPermission() {
      device.locationAccess.background = device.promptAnswer;
    },
    async getCurrentFix() {
      if (device.locationAccess.foreground !== 'granted') return { kind: 'denied' };
      if (!device.locationAccess.areServicesEnabled) return { kind: 'servicesOff' };
      const isAllowed = appProcess.isForeground || device.locationAccess.background === 'granted';
      await appProcess.simulateCall('currentFix');
      if (device.position === null || !isAllowed) return { kind: 'noSignal' };
      return { kind: 'located', fix: measureFix(device, appProcess) };
    },
    async getLastKnownFix() {
      await appProcess.simulateCall('lastKnownFix');
      return device.lastKnownFix;
    },
    watchFixes(listener) {
      const unsubscribe = appProcess.events.fix.subscribe(listener);
      device.positionWatchCount += 1;
      return () => {
        unsubscribe();
        device.positionWatchCount -= 1;
      };
    },
    async geocodeCountry(position) {
      device.geocodedPositions.push(position);
      await appProcess.simulateCall('geocoder');
      return device.geocodedCountry;
    },
  };
}

function createFakeNotifier(device: Device, appProcess: AppProcess): Notifier {
  return {
    getAccess: async () => ({ ...device.notificationAccess }),
    async requestPermission() {
      device.notificationAccess.permission = device.promptAnswer;
    },
    configureChannels: async () => {},
    async show(notification) {
      device.shownNotifications.push(notification);
      device.visibleNotifications.set(notification.id, notification);
    },
    dismiss: async (id) => void device.visibleNotifications.delete(id),
    onTap(listener) {
      if (appProcess.launchTarget !== null) listener(appProcess.launchTarget);
      appProcess.launchTarget = null;
      return appProcess.events.tap.subscribe(listener);
    },
    onPush: appProcess.events.push.subscribe,
  };
}

function createFakeNetwork(device: Device, appProcess: AppProcess, server: FakeServer): Network {
  return {
    apiUrl: server.url,
    onReconnect: appProcess.events.reconnect.subscribe,
    async fetch(url, init = {}) {
      if (appProcess.isKilled()) return new Promise(() => {});
      device.requests.push({
        method: init.method ?? 'GET',
        path: url.replace(server.url, ''),
        body: init.body ? JSON.parse(init.body as string) : undefined,
        time: appProcess.clock.now(),
      });
      await appProcess.simulateCall('request');

      // The connection closes when the app aborts the request or is killed.
      const connection = new AbortController();
      init.signal?.addEventListener('abort', () => connection.abort());
      appProcess.connections.push(connection);
      const response = await server.fetch(url, { ...init, signal: connection.signal });
      await appProcess.simulateCall('response');
      return response;
    },
  };
}

function createFakeStorage(device: Device, appProcess: AppProcess): KeyValueStorage {
  function getStoredItems() {
    if (device.isStorageFailing) throw new Error('Injected storage failure.');
    return appProcess.isKilled() ? new Map<string, string>() : device.storedItems;
  }
  return {
    getItem: (key) => getStoredItems().get(key) ?? null,
    setItem: (key, value) => void getStoredItems().set(key, value),
    removeItem: (key) => void getStoredItems().delete(key),
  };
}

export function createFakeServices(
  device: Device,
  appProcess: AppProcess,
  server: FakeServer,
): Services {
  const { simulateCall, events } = appProcess;
  return {
    clock: appProcess.clock,
    composer: {
      async open(message) {
        device.composedMessages.push(message);
        await simulateCall('composer');
        return device.composerResult;
      },
    },
    dialer: {
      async open(number) {
        device.dialedNumbers.push(number);
        await simulateCall('dialer');
      },
    },
    donationStore: null,
    haptics: { play: (pattern) => void device.playedHaptics.push(pattern) },
    lifecycle: {
      isForeground: () => appProcess.isForeground,
      onChange: events.lifecycle.subscribe,
    },
    locale: { getLanguageTags: () => device.languageTags, getRegion: () => device.region },
    location: createFakeLocation(device, appProcess),
    logger: { warn: (event) => void device.warnings.push(event) },
    mapsApp: {
      async openDirections(destination) {
        device.openedDirections.push(destination);
        await simulateCall('mapsApp');
      },
    },
    network: createFakeNetwork(device, appProcess, server),
    notifier: createFakeNotifier(device, appProcess),
    pushGateway: null,
    sharing: {
      copyText: async (text) => void device.copiedTexts.push(text),
      shareText: async (text) => void device.sharedTexts.push(text),
    },
    sounds: { preload() {}, play: (sound) => void device.playedSounds.push(sound), stop() {} },
    storage: createFakeStorage(device, appProcess),
    systemSettings: {
      openPage: async (page) => void device.openedSettingsPages.push(page),
      onChange: events.settingsChange.subscribe,
    },
    TileMap: null,
    tokenStorage: {
      readToken: () => simulateCall('keychain').then(() => device.token),
      writeToken: (token) => simulateCall('keychain').then(() => void (device.token = token)),
      deleteToken: () => simulateCall('keychain').then(() => void (device.token = null)),
    },
    createId: randomUUID,
    keepScreenAwake() {
      device.screenLockCount += 1;
      return () => void (device.screenLockCount -= 1);
    },
    loadBorders: () => simulateCall('borders').then(() => ({ countriesNear })),
  };
}
