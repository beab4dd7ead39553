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

/** The members of `values` that occur in `text`. */
export function findLeaks(text: string, values: (string | number)[]) {
  return values.filter((value) => text.includes(String(value)));
}
