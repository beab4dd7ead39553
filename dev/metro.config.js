const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// Expo watches only the workspaces, and the app's source is in the repository's root package.
config.watchFolders = [path.dirname(__dirname)];

module.exports = withNativeWind(config, {
  input: '../global.css',
  configPath: './tailwind.config.ts',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
