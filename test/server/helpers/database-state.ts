import type { TestDatabase } from '@test/support/database';

import { waitForAssertion } from './wait-for-assertion';

/** Every row of every table in every schema, as text. */
export async function dumpDatabase(database: TestDatabase) {
  const tables = await database.query(
    `select query_to_xml(format('table %I.%I', schemaname, tablename), false, true, '') as content
     from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  return tables.map(({ content }) => content).join('\n');
}

export function waitForEmptyJobQueues(database: TestDatabase) {
  return waitForAssertion(async () => expect(await database.query('table pgboss.job')).toEqual([]));
}

/** Ends the connections to `database` only, the LISTEN connection included. */
export async function terminateConnections(database: TestDatabase) {
  await database.query(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`,
  );
}

/** The members of `values` that occur in `text`. */
export function findLeaks(text: string, values: (string | number)[]) {
  return values.filter((value) => text.includes(String(value)));
}
