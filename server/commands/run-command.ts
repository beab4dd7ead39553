import { drizzle } from 'drizzle-orm/node-postgres';

import type { Database } from '../db/database';
import { connectClient, migrateDatabase } from '../db/migrate';
import { readDatabaseSettings } from '../settings';

/** Runs `command` on one connection to the migrated database of DATABASE_URL. */
export async function runCommand(command: (database: Database) => Promise<void>): Promise<void> {
  const config = readDatabaseSettings(process.env);
  await migrateDatabase(config);
  const client = await connectClient(config);
  try {
    await command(drizzle(client));
  } finally {
    await client.end();
  }
}
