import { type ConfigPlugin, withInfoPlist } from 'expo/config-plugins';

/** Removes the `fetch` mode that expo-task-manager's plugin adds unconditionally. */
export const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (plistConfig) => {
    const plist = plistConfig.modResults;
    plist.UIBackgroundModes = plist.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return plistConfig;
  });
