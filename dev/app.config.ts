import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createAppConfig } from '../app-config/create-app-config';

const releaseConfig = createAppConfig({ rootDirectory: '..' });

// Its own name and identifiers: a build that cannot dial must never replace the real app.
export default {
  ...releaseConfig,
  name: 'Nearhand Dev',
  ios: { ...releaseConfig.ios, bundleIdentifier: `${releaseConfig.ios?.bundleIdentifier}.dev` },
  android: { ...releaseConfig.android, package: `${releaseConfig.android?.package}.dev` },
} satisfies ExpoConfig;
