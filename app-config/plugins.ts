import { LANGUAGES } from '@nearhand/domain/languages';
import type { ExpoConfig } from 'expo/config';

import { COLORS } from '../src/lib/theme/colors';
import englishTexts from '../src/translations/native/en.json';

/** Each `false` turns off a permission or a service that the plugin adds by default. */
export function listPlugins(assetsDirectory: string): ExpoConfig['plugins'] {
  const splashImage = `${assetsDirectory}/images/splash-icon.png`;
  return [
    '@rnmapbox/maps',
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-localization', { supportsRTL: true, supportedLocales: LANGUAGES }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: englishTexts.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission:
          englishTexts.ios.NSLocationAlwaysAndWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: `${assetsDirectory}/images/notification-icon.png`,
        color: COLORS.light.primary,
        sounds: [
          `${assetsDirectory}/sounds/real_alert.wav`,
          `${assetsDirectory}/sounds/test_alert.wav`,
        ],
        enableBackgroundRemoteNotifications: true,
      },
    ],
    ['expo-router', { sitemap: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    // Nothing calls `preventAutoHideAsync`, so the splash screen ends with the first frame.
    [
      'expo-splash-screen',
      {
        image: splashImage,
        imageWidth: 160,
        backgroundColor: COLORS.light.page,
        dark: { image: splashImage, backgroundColor: COLORS.dark.page },
      },
    ],
  ];
}
