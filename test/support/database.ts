import { randomBytes } from 'node:crypto';

import type { QueryResultRow } from 'pg';

import {
  getLocalDatabaseUrl,
  MAINTENANCE_DATABASE,
  replaceDatabaseName,
  runQuery,
} from '../../dev/server/local-database';

export interface TestDatabase {
  name: string;
  url: string;
  query<Row extends QueryResultRow>(text: string, values?: unknown[]): Promise<Row[]>;
  /** Ends the connections to this database only, the LISTEN connection included. */
  terminateConnections(): Promise<void>;
  drop(): Promise<void>;
}

/**
 * Creates a uniquely named database, empty or as a copy of `template`. The one that the configured
 * URL names is not used.
 */
export async function createTestDatabase(template?: TestDatabase): Promise<TestDatabase> {
  const serverUrl =
    process.env.TEST_DATABASE_URL ||
    process.env.DATABASE_URL ||
    getLocalDatabaseUrl(MAINTENANCE_DATABASE);
  const name = `nearhand_test_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(serverUrl, name);
  const maintenanceUrl = replaceDatabaseName(serverUrl, MAINTENANCE_DATABASE);
  const templateName = template?.name ?? 'template1';
  await runQuery(maintenanceUrl, `create database ${name} template ${templateName}`);

  async function terminateConnections(): Promise<void> {
    await runQuery(
      maintenanceUrl,
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = $1 and usename = current_user`,
      [name],
    );
  }

  return {
    name,
    url,
    query: (text, values) => runQuery(url, text, values),
    terminateConnections,
    async drop() {
      // `with (force)` fails for a role that may not terminate a running autovacuum worker.
      await terminateConnections();
      await runQuery(maintenanceUrl, `drop database if exists ${name}`);
    },
  };
}
