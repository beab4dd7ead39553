import { AppState, DeviceEventEmitter, Linking, NativeModules, Platform } from 'react-native';

import { system } from './system';

async function openURL(url: string) {
  if (system.unhandledUrlSchemes.some((scheme) => url.startsWith(`${scheme}:`))) {
    throw new Error(`No app can open ${url}.`);
  }
  system.openedUrls.push(url);
  await system.appProcess.simulateCall(url.startsWith('tel:') ? 'dialer' : 'mapsApp');
}

/** Gives behaviour to the preset's native stubs. The real expo-linking and netinfo run on them. */
export function installNativeModules() {
  Object.assign(AppState, {
    addEventListener: (type, listener) => ({
      remove: system.appStateEvents[type]?.subscribe(listener) ?? (() => {}),
    }),
  });
  Object.assign(Linking, {
    openURL,
    canOpenURL: async () => false,
    openSettings: async () => void system.sentIntents.push({ action: 'appSettings' }),
    sendIntent: async (action, extras) => void system.sentIntents.push({ action, extras }),
  });
  NativeModules.RNCNetInfo.getCurrentState = async () => system.connection;
  globalThis.fetch = (url) => {
    system.libraryRequestUrls.push(String(url));
    return new Promise(() => {});
  };
}

function emitAppState(appState: 'active' | 'inactive' | 'background') {
  AppState.currentState = appState;
  void system.appStateEvents.change.emit(appState);
}

export function changeAppState(isForeground: boolean) {
  if (Platform.OS === 'ios') emitAppState('inactive');
  emitAppState(isForeground ? 'active' : 'background');
  system.appProcess.setForeground(isForeground);
}

export function changeConnection(type: 'wifi' | 'cellular' | 'none') {
  system.connection = { type, isConnected: type !== 'none' };
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', system.connection);
}
