import { type ChildProcessByStdio, spawn } from 'node:child_process';
import { cpSync } from 'node:fs';
import path from 'node:path';
import type { Readable } from 'node:stream';

/** Runs Expo's CLI on the development root. `environment` is added to this process's own. */
export function spawnExpo(
  commandArguments: string[],
  environment: Record<string, string>,
): ChildProcessByStdio<null, Readable, null> {
  // Expo reads `public` only inside its project, and an export would write through a symlink.
  cpSync(path.join(__dirname, '../public'), path.join(__dirname, 'public'), { recursive: true });
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: __dirname,
    // Without a terminal, the CLI neither clears the screen nor captures Ctrl-C.
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      // These stop the CLI from contacting Expo and from downloading a debugger.
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      // Headless mode would skip this local check, with a warning.
      EXPO_NO_WEB_SETUP: '0',
      ...environment,
    },
  });
}
