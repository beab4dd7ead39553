import type { KnipConfig } from 'knip';

export default {
  workspaces: {
    '.': {
      // The plugin would evaluate app.config.ts, which requires the release settings.
      expo: false,
      entry: [
        'app.config.ts',
        'metro.config.js',
        'src/app/**/*.tsx',
        // Metro picks these by their extension.
        'src/**/*.web.{ts,tsx}',
        // These run as child processes.
        'bench/server/entries/*.ts',
      ],
      ignoreDependencies: [
        // Pins one copy for gluestack, which otherwise installs one per dependency.
        'react-aria',
        // Reanimated's native peer, pinned to the version of the Expo SDK.
        'react-native-worklets',
        // Used by `expo prebuild`.
        'expo-splash-screen',
        'expo-system-ui',
      ],
    },
    dev: {
      expo: false,
      entry: ['app.config.ts', 'metro.config.js', 'start.ts', 'rehearsal/{main.tsx,styles.css}'],
    },
    domain: { includeEntryExports: true },
    // The root's scripts load tsx, also where only the server is installed.
    server: { ignoreDependencies: ['tsx'] },
  },
} satisfies KnipConfig;
