import { drizzle } from 'drizzle-orm/node-postgres';
import type { PoolClient } from 'pg';

import type { Context } from '../context';
import { memoize } from '../lib/memoize';
import { ConnectionError, type Database, isDatabaseUnavailable, isDeadlock } from './database';

const MAX_ATTEMPTS = 3;

/** One per connection, so that prepared queries outlast a transaction. */
const getClientDatabase = memoize((client: PoolClient): Database => drizzle(client));

/** A context whose `database` is an open transaction on `client`. */
export interface Transaction extends Context {
  client: PoolClient;
}

/** Commits unless `callback` throws. After a deadlock, `callback` runs again. */
export async function runTransaction<Result>(
  context: Context,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt += 1) {
    const client = await context.pool.connect().catch((cause: unknown) => {
      throw new ConnectionError('No database connection is available', { cause });
    });
    let shouldDiscardClient = false;
    try {
      const database = getClientDatabase(client);
      return await database.transaction(() => callback({ ...context, database, client }));
    } catch (error) {
      // After a timeout the connection may still be inside the transaction.
      shouldDiscardClient = isDatabaseUnavailable(error);
      if (!isDeadlock(error) || attempt === MAX_ATTEMPTS) throw error;
    } finally {
      client.release(shouldDiscardClient);
    }
  }
}
