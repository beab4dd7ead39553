import path from 'node:path';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client, type ClientConfig } from 'pg';

import { installJobQueues } from '../jobs/job-queues';
import { describeCause, UsageError } from '../usage-error';
import { CONNECTION_TIMEOUTS } from './database';

/** Opens a connection without statement timeouts, for migrations and one-off commands. */
export async function connectClient(config: ClientConfig): Promise<Client> {
  const { connectionTimeoutMillis } = CONNECTION_TIMEOUTS;
  const client = new Client({ ...config, connectionTimeoutMillis });
  // A lost connection also rejects the current or next query, which reports it.
  client.on('error', () => undefined);
  try {
    await client.connect();
  } catch (error) {
    throw new UsageError(`DATABASE_URL: cannot connect to PostgreSQL (${describeCause(error)})`);
  }
  return client;
}

/** Safe in parallel: the advisory lock is held until the connection ends. */
export async function migrateDatabase(config: ClientConfig): Promise<void> {
  const client = await connectClient(config);
  try {
    await client.query("select pg_advisory_lock(hashtext('nearhand.migrations'))");
    await migrate(drizzle(client), { migrationsFolder: path.join(__dirname, 'migrations') });
    await installJobQueues(client);
  } finally {
    await client.end();
  }
}
