import { randomBytes } from 'node:crypto';

import type { QueryResultRow } from 'pg';

import {
  createDatabaseIfMissing,
  getLocalDatabaseUrl,
  MAINTENANCE_DATABASE,
  replaceDatabaseName,
  runQuery,
} from '../../dev/server/local-database';

export interface TestDatabase {
  url: string;
  query<Row extends QueryResultRow>(text: string, values?: unknown[]): Promise<Row[]>;
  drop(): Promise<void>;
}

/** Creates an empty, uniquely named database. The one that the configured URL names is not used. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const serverUrl =
    process.env.TEST_DATABASE_URL ||
    process.env.DATABASE_URL ||
    getLocalDatabaseUrl(MAINTENANCE_DATABASE);
  const name = `nearhand_test_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(serverUrl, name);
  await createDatabaseIfMissing(url);
  return {
    url,
    query: (text, values) => runQuery(url, text, values),
    async drop() {
      const maintenanceUrl = replaceDatabaseName(serverUrl, MAINTENANCE_DATABASE);
      await runQuery(maintenanceUrl, `drop database if exists ${name} with (force)`);
    },
  };
}
