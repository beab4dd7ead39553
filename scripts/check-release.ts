// Checks what a release build would contain. Needs neither Xcode nor the Android SDK.
import type { AndroidManifest } from 'expo/config-plugins';

import { checkAndroidManifest } from './release-checks/android-manifest';
import { checkBundles } from './release-checks/bundles';
import { runExpoCommand } from './release-checks/expo-cli';
import { checkIosPlists, type IosPlists } from './release-checks/ios-plists';

/** Not `dist`, because these bundles hold a placeholder server address. */
const OUTPUT_DIRECTORY = '.expo/release-check';

interface IntrospectedConfig {
  _internal: { modResults: { android: { manifest: AndroidManifest }; ios: IosPlists } };
}

async function checkRelease(): Promise<void> {
  const configJson = runExpoCommand('expo', ['config', '--type', 'introspect', '--json']);
  const { android, ios } = (JSON.parse(configJson) as IntrospectedConfig)._internal.modResults;
  await checkAndroidManifest(android.manifest);
  checkIosPlists(ios);
  checkBundles(OUTPUT_DIRECTORY);
}

void checkRelease();
