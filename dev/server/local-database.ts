import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import path from 'node:path';

import { Client, DatabaseError, escapeIdentifier, type QueryResultRow } from 'pg';

import { parseDatabaseUrl } from '../../server/db/database-url';

/** Where Debian's and macOS's PostgreSQL create their sockets. */
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const MISSING_DATABASE_SQLSTATE = '3D000';

/** Exists on every PostgreSQL, so `create database` and `drop database` connect to it. */
export const MAINTENANCE_DATABASE = 'postgres';

/** Connects as the current OS user, by socket if there is one: Debian needs a password on TCP. */
export function getLocalDatabaseUrl(databaseName: string): string {
  const port = process.env.PGPORT || '5432';
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) =>
    existsSync(path.join(directory, `.s.PGSQL.${port}`)),
  );
  const host = encodeURIComponent(process.env.PGHOST || socketDirectory || '127.0.0.1');
  const user = encodeURIComponent(process.env.PGUSER || userInfo().username);
  return `postgres://${user}@${host}:${port}/${databaseName}`;
}

/** Uses a pattern, because `URL` rejects the valid form postgres://user@/name?host=/socket. */
export function replaceDatabaseName(url: string, databaseName: string): string {
  return url.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
}

/** Runs one statement on a connection of its own. */
export async function runQuery<Row extends QueryResultRow>(
  url: string,
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new Client({ ...parseDatabaseUrl(url), connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Rejects with the driver's error if PostgreSQL is unreachable or refuses the user. */
export async function createDatabaseIfMissing(url: string): Promise<void> {
  try {
    await runQuery(url, 'select 1');
  } catch (error) {
    const isMissing = error instanceof DatabaseError && error.code === MISSING_DATABASE_SQLSTATE;
    const { database } = parseDatabaseUrl(url);
    if (!isMissing || !database) throw error;
    const maintenanceUrl = replaceDatabaseName(url, MAINTENANCE_DATABASE);
    await runQuery(maintenanceUrl, `create database ${escapeIdentifier(database)}`);
  }
}
