import { execFileSync } from 'node:child_process';

const BUILD_ENVIRONMENT = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DOTENV: '1',
  EXPO_PUBLIC_API_URL: 'https://api.example.org',
};

/** Runs an installed Expo command and returns its standard output. Throws if the command fails. */
export function runExpoCommand(
  command: 'expo' | 'expo-modules-autolinking',
  args: string[],
): string {
  return execFileSync('npx', ['--no', '--', command, ...args], {
    env: BUILD_ENVIRONMENT,
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
