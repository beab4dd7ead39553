import { type ChildProcessByStdio, spawn } from 'node:child_process';
import type { Readable } from 'node:stream';

/** Runs Expo's CLI on the development root. `environment` is added to this process's own. */
export function spawnExpo(
  commandArguments: string[],
  environment: Record<string, string>,
): ChildProcessByStdio<null, Readable, null> {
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
      ...environment,
    },
  });
}
