import { DrizzleQueryError } from 'drizzle-orm';
import type { NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { type ClientConfig, DatabaseError, Pool } from 'pg';
import type { Logger } from 'pino';

/** A pool, a single connection or a transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

/** Shorter than the app's 10 s request timeout, so that it gets a 503 from a stalled database. */
export const CONNECTION_TIMEOUTS = {
  connectionTimeoutMillis: 8000,
  statement_timeout: 7000,
  query_timeout: 8000,
  // Releases the row locks of a server that is lost in the middle of a transaction.
  idle_in_transaction_session_timeout: 15_000,
} satisfies ClientConfig;

/** SQLSTATEs for connection, login, rollback, resource, shutdown and read-only failures. */
const UNAVAILABLE_SQLSTATE = /^(08|25|28|3D|40|53|55|57|58)/;
const DEADLOCK_SQLSTATE = '40P01';

/** No connection could be checked out of the pool. */
export class ConnectionError extends Error {}

export function createPool(config: ClientConfig, size: number, logger: Logger): Pool {
  // `min` keeps a connection open, so that the first alert after a quiet period needs no handshake.
  const pool = new Pool({ ...config, ...CONNECTION_TIMEOUTS, min: 1, max: size });
  pool.on('error', (error) => logger.warn({ err: error }, 'Idle database connection lost'));
  // The pool does not listen on checked-out clients, and an unhandled event ends the process.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.debug({ err: error }, 'Database connection lost'));
  });
  return pool;
}

export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof ConnectionError) return true;
  if (!(error instanceof DrizzleQueryError)) return false;
  // The driver reports socket failures and timeouts as plain errors.
  if (!(error.cause instanceof DatabaseError)) return true;
  return UNAVAILABLE_SQLSTATE.test(error.cause.code ?? '');
}

export function isDeadlock(error: unknown): boolean {
  return (
    error instanceof DrizzleQueryError &&
    error.cause instanceof DatabaseError &&
    error.cause.code === DEADLOCK_SQLSTATE
  );
}

/** For statements that return a row by construction, such as an upsert or an aggregate. */
export function getFirstRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The statement returned no row');
  return row;
}
