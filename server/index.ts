import { readSettings } from './settings';
import { startServer } from './start-server';
import { exitWithError } from './usage-error';

async function main(): Promise<void> {
  const server = await startServer({
    settings: readSettings(process.env),
    clock: { now: Date.now },
    // A deployer hands in their gateways here; see docs/operation.md.
    pushGateway: null,
    smsGateway: null,
  });
  for (const signal of ['SIGTERM', 'SIGINT']) {
    // An explicit exit, because a gateway may keep its own connections open.
    process.on(signal, () => server.close().then(() => process.exit(0), exitWithError));
  }
}

main().catch(exitWithError);
