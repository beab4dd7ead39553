import { BERLIN } from '@test/fixtures/positions';
import { createTestDatabase, type TestDatabase } from '@test/support/database';
import { drizzle } from 'drizzle-orm/node-postgres';
import type { Pool } from 'pg';

import { createPool } from '../../db/database';
import { parseDatabaseUrl } from '../../db/database-url';
import { migrateDatabase } from '../../db/migrate';
import { createLogger } from '../../monitoring/logger';
import type { Device } from '../import/parse-aeds';
import { aeds } from '../tables';

const POOL_SIZE = 3;

/** Registers hooks that give the test file a migrated database, with no devices at each start. */
export function setUpDatabase() {
  let testDatabase: TestDatabase;
  let pool: Pool;

  beforeAll(async () => {
    testDatabase = await createTestDatabase();
    const config = parseDatabaseUrl(testDatabase.url);
    await migrateDatabase(config);
    pool = createPool(config, POOL_SIZE, createLogger('silent'));
  });
  beforeEach(async () => {
    await drizzle(pool).delete(aeds);
  });
  afterAll(async () => {
    await pool.end();
    await testDatabase.drop();
  });

  return { getDatabase: () => drizzle(pool), getDatabaseUrl: () => testDatabase.url };
}

export function buildDevice(overrides: Partial<Device>): Device {
  return { ...BERLIN, name: null, locationDescription: null, openingHours: null, ...overrides };
}
