import { once } from 'node:events';
import { mkdir, mkdtemp } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { spawnExpo } from '../../../dev/expo-cli';

/** Compiled into the export. `launchChromium` maps them to loopback ports. */
export const EXPORT_API_URL = 'http://api.nearhand.localhost';
export const EXPORT_HUB_URL = 'http://hub.nearhand.localhost';

/** Expo refuses an output directory outside its project. */
const EXPORTS_DIRECTORY = path.join(__dirname, '../../../dev/dist');

/** Builds the app with its stand-ins in production mode. The caller deletes the directory. */
export async function exportWebApp(): Promise<string> {
  await mkdir(EXPORTS_DIRECTORY, { recursive: true });
  const outputDirectory = await mkdtemp(path.join(EXPORTS_DIRECTORY, 'web-'));
  // On two cores, Metro's default is one worker.
  const workerArgs = ['--max-workers', String(availableParallelism())];
  const args = ['export', '--platform', 'web', '--output-dir', outputDirectory, ...workerArgs];
  const expo = spawnExpo(args, {
    EXPO_PUBLIC_API_URL: EXPORT_API_URL,
    EXPO_PUBLIC_DEV_HUB_URL: EXPORT_HUB_URL,
    EXPO_PUBLIC_MAPBOX_TOKEN: '',
  });
  // Discards the list of files. Errors go to stderr.
  expo.stdout.resume();
  const [exitCode] = await once(expo, 'exit');
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);
  return outputDirectory;
}
