import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import getPort from 'get-port';

import { describeCause, exitWithError, UsageError } from '../server/usage-error';
import { spawnExpo } from './expo-cli';
import type { ServerActivity } from './protocol';
import { createDatabaseIfMissing, getLocalDatabaseUrl } from './server/local-database';
import { startBackend } from './server/start-backend';

const DEFAULT_PORTS = { api: 3000, hub: 8080, app: 8081 };
const METRO_POLL_INTERVAL_MS = 200;

function parseOptions(): { lan: boolean } {
  try {
    return parseArgs({ options: { lan: { type: 'boolean', default: false } } }).values;
  } catch (error) {
    throw new UsageError(`${describeCause(error)}\nUsage: npm run dev [-- --lan]`);
  }
}

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  // Expo's own variable, so that one setting corrects the address for Metro and for the API.
  const address = process.env.REACT_NATIVE_PACKAGER_HOSTNAME || lanInterface?.address;
  if (!address) throw new UsageError('--lan: this machine has no IPv4 network address.');
  return address;
}

async function prepareDatabase(): Promise<string> {
  const url = process.env.DATABASE_URL || getLocalDatabaseUrl('nearhand_dev');
  try {
    await createDatabaseIfMissing(url);
    return url;
  } catch (error) {
    throw new UsageError(
      `Cannot use PostgreSQL: ${describeCause(error)}\n` +
        'Start it, with a role for your user that may create databases, or set DATABASE_URL=postgres://USER:PASSWORD@localhost/nearhand_dev',
    );
  }
}

function printActivity(activity: ServerActivity): void {
  if (activity.kind === 'mail') console.log(`Sign-in code for ${activity.to}: ${activity.code}`);
  if (activity.kind === 'text') console.log(`Text to ${activity.to} (not sent): ${activity.body}`);
}

async function waitForMetro(port: number): Promise<void> {
  const isListening = (): Promise<boolean> =>
    fetch(`http://127.0.0.1:${port}/status`).then(
      ({ ok }) => ok,
      () => false,
    );
  while (!(await isListening())) await sleep(METRO_POLL_INTERVAL_MS);
}

function printAddresses(hostname: string, ports: typeof DEFAULT_PORTS): void {
  console.log(`
Nearhand is running with stand-ins: no call, text, mail or push leaves this machine.

  Rehearsal page  http://localhost:${ports.hub}
  App             http://localhost:${ports.app}
  API             http://${hostname}:${ports.api}

The first load bundles the app, which takes up to a minute. Ctrl-C stops everything.
`);
}

async function main(): Promise<void> {
  const { lan } = parseOptions();
  const databaseUrl = await prepareDatabase();
  const hostname = lan ? findLanAddress() : 'localhost';
  const ports = {
    api: await getPort({ port: DEFAULT_PORTS.api }),
    hub: await getPort({ port: DEFAULT_PORTS.hub }),
    app: await getPort({ port: DEFAULT_PORTS.app }),
  };
  const appUrl = `http://localhost:${ports.app}`;

  const backend = await startBackend({
    environment: {
      DATABASE_URL: databaseUrl,
      PORT: String(ports.api),
      WEB_ORIGINS: `${appUrl},http://127.0.0.1:${ports.app},http://${hostname}:${ports.app}`,
      LOG_LEVEL: process.env.LOG_LEVEL || 'warn',
    },
    appUrl,
    clock: { now: Date.now },
    host: lan ? '0.0.0.0' : '127.0.0.1',
    hubPort: ports.hub,
  });
  backend.activities.subscribe(printActivity);

  const expo = spawnExpo(['start', '--port', String(ports.app), lan ? '--lan' : '--localhost'], {
    EXPO_PUBLIC_API_URL: `http://${hostname}:${ports.api}`,
    EXPO_PUBLIC_DEV_HUB_URL: `http://${hostname}:${ports.hub}`,
  });
  expo.stdout.pipe(process.stdout);
  for (const event of ['SIGINT', 'SIGTERM', 'SIGHUP', 'exit']) process.on(event, () => expo.kill());
  void waitForMetro(ports.app).then(() => printAddresses(hostname, ports));

  const [exitCode] = await once(expo, 'exit');
  await backend.close();
  // An explicit exit, because a delayed push keeps a timer running.
  process.exit(expo.killed ? 0 : (exitCode ?? 1));
}

main().catch(exitWithError);
