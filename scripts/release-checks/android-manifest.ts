import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig, type AndroidManifest } from 'expo/config-plugins';

import { runExpoCommand } from './expo-cli';

/** Sorted. docs/phones.md gives the reason for each. */
const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_BACKGROUND_LOCATION',
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
];

interface ExpoModules {
  modules: { projects: { sourceDir: string }[] }[];
}

interface ReactNativeModules {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
}

function queryAutolinking(subcommand: string): unknown {
  return JSON.parse(
    runExpoCommand('expo-modules-autolinking', [subcommand, '--platform', 'android', '--json']),
  );
}

/** The manifests of the linked npm packages, which Gradle merges into the app's. */
function readLibraryManifests(): Promise<AndroidManifest[]> {
  const { modules } = queryAutolinking('resolve') as ExpoModules;
  const { dependencies } = queryAutolinking('react-native-config') as ReactNativeModules;
  const projects = [
    ...modules.flatMap((module) => module.projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ];
  return Promise.all(
    projects
      .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );
}

function mergePermissions(manifests: AndroidManifest[]): string[] {
  const entries = manifests.flatMap(({ manifest }) => [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ]);
  const permissions = new Set(entries.map((entry) => entry.$['android:name']));
  for (const entry of entries) {
    if (entry.$['tools:node'] === 'remove') permissions.delete(entry.$['android:name']);
  }
  return [...permissions].sort();
}

export async function checkAndroidManifest(appManifest: AndroidManifest): Promise<void> {
  const libraryManifests = await readLibraryManifests();
  assert.deepEqual(mergePermissions([appManifest, ...libraryManifests]), EXPECTED_PERMISSIONS);

  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(appManifest).$;
  assert.equal(application['android:allowBackup'], 'false', 'android:allowBackup must be false.');
  assert(!('android:usesCleartextTraffic' in application), 'android:usesCleartextTraffic is set.');
  console.log(`Android manifest: as expected, merged with ${libraryManifests.length} libraries`);
}
