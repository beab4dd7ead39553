import Constants from 'expo-constants';
import { openSettings, sendIntent } from 'expo-linking';
import { AppState, Platform } from 'react-native';

import type { SettingsPage, SystemSettings } from '@/services/system-settings';

import { lifecycle } from './lifecycle';
import { CHANNELS } from './notification-channels';

function openAndroidPage(page: SettingsPage): Promise<void> {
  const packageExtra = {
    key: 'android.provider.extra.APP_PACKAGE',
    value: Constants.expoConfig?.android?.package ?? '',
  };
  switch (page) {
    case 'app':
      return openSettings();
    case 'locationServices':
      return sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
    case 'notifications':
      return sendIntent('android.settings.APP_NOTIFICATION_SETTINGS', [packageExtra]);
    case 'doNotDisturb':
      // The channel's own "Override Do Not Disturb" switch needs no policy access permission.
      return sendIntent('android.settings.CHANNEL_NOTIFICATION_SETTINGS', [
        packageExtra,
        { key: 'android.provider.extra.CHANNEL_ID', value: CHANNELS.realAlert.id },
      ]);
  }
}

export const systemSettings: SystemSettings = {
  // iOS lets an app open only its own settings.
  openPage: Platform.OS === 'android' ? openAndroidPage : () => openSettings(),
  onChange(listener) {
    const unsubscribe = lifecycle.onChange((isForeground) => {
      if (isForeground) listener();
    });
    // Android's quick settings can switch location off while the app stays in the foreground.
    const focusSubscription =
      Platform.OS === 'android' ? AppState.addEventListener('focus', () => listener()) : null;
    return () => {
      unsubscribe();
      focusSubscription?.remove();
    };
  },
};
