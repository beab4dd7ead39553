import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import packageJson from '../package.json';
import { COLORS } from '../src/lib/theme/colors';
import { BLOCKED_ANDROID_PERMISSIONS } from './blocked-permissions';
import { listPlugins } from './plugins';
import { withoutBackgroundFetch } from './without-background-fetch';

const APPLICATION_ID = 'org.nearhand.app';
const NATIVE_TRANSLATIONS_DIRECTORY = 'src/translations/native';

function listLocales(rootDirectory: string): ExpoConfig['locales'] {
  const fileNames = readdirSync(path.join(__dirname, '..', NATIVE_TRANSLATIONS_DIRECTORY));
  return Object.fromEntries(
    fileNames
      .filter((fileName) => fileName.endsWith('.json'))
      .map((fileName) => [
        path.basename(fileName, '.json'),
        `${rootDirectory}/${NATIVE_TRANSLATIONS_DIRECTORY}/${fileName}`,
      ]),
  );
}

/** `rootDirectory` is the repository's root, relative to the Expo project that uses the config. */
export function createAppConfig({ rootDirectory }: { rootDirectory: string }): ExpoConfig {
  const assetsDirectory = `${rootDirectory}/assets`;
  return withoutBackgroundFetch({
    name: 'Nearhand',
    slug: 'nearhand',
    scheme: 'nearhand',
    description: packageJson.description,
    version: packageJson.version,
    icon: `${assetsDirectory}/images/icon.png`,
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    locales: listLocales(rootDirectory),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: true,
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
      infoPlist: {
        CFBundleAllowMixedLocalizations: true,
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      // `pan` would move the window against react-native-keyboard-controller.
      softwareKeyboardLayoutMode: 'resize',
      adaptiveIcon: {
        foregroundImage: `${assetsDirectory}/images/adaptive-icon.png`,
        monochromeImage: `${assetsDirectory}/images/monochrome-icon.png`,
        backgroundColor: COLORS.light.primary,
      },
    },
    web: { output: 'single', favicon: `${assetsDirectory}/images/favicon.png` },
    plugins: listPlugins(assetsDirectory),
  });
}
