// Replaces the third-party device libraries. None of the app's own modules is mocked.
import { installNativeModules } from './fake-react-native';
import { system as mockSystem } from './system';

installNativeModules();

jest.mock('@rnmapbox/maps', () => require('./fake-mapbox').fakeMapbox);
jest.mock('expo-location', () => require('./fake-location').fakeLocation);
jest.mock('expo-notifications', () => require('./fake-notifications').fakeNotifications);
jest.mock('expo-task-manager', () => require('./fake-notifications').fakeTaskManager);
jest.mock('expo-secure-store', () => require('./fake-storage').fakeSecureStore);
jest.mock('react-native-mmkv', () => require('./fake-storage').fakeMmkv);
jest.mock('expo-sms', () => require('./fake-sms').fakeSms);
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo/fetch', () => ({ fetch: (url, init) => mockSystem.fetch(url, init) }));

jest.mock('expo-localization', () => ({
  getLocales: () =>
    mockSystem.device.languageTags.map((languageTag) => ({
      languageTag,
      regionCode: mockSystem.device.region,
    })),
}));

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag) => void mockSystem.wakeLockTags.add(tag),
  deactivateKeepAwake: async (tag) => void mockSystem.wakeLockTags.delete(tag),
}));

jest.mock('expo-audio', () => ({
  setAudioModeAsync: async (mode) => void mockSystem.audioCalls.push(mode.interruptionMode),
  createAudioPlayer: () => ({
    seekTo: async (seconds) => void mockSystem.audioCalls.push(`seekTo(${seconds})`),
    play: () => void mockSystem.audioCalls.push('play'),
    pause: () => void mockSystem.audioCalls.push('pause'),
  }),
}));
