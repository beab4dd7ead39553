import { eq, sql } from 'drizzle-orm';

import type { Database } from '../db/database';
import { hashText } from '../lib/hash';
import { memoize } from '../lib/memoize';
import { suspensions } from './tables';

const prepareFindSuspension = memoize((database: Database) =>
  database
    .select()
    .from(suspensions)
    .where(eq(suspensions.emailHash, sql.placeholder('emailHash')))
    .prepare('find_suspension'),
);

export async function isSuspended(database: Database, email: string): Promise<boolean> {
  const rows = await prepareFindSuspension(database).execute({ emailHash: hashText(email) });
  return rows.length > 0;
}

export async function addSuspension(database: Database, email: string): Promise<void> {
  await database
    .insert(suspensions)
    .values({ emailHash: hashText(email) })
    .onConflictDoNothing();
}

/** Resolves with whether `email` was suspended. */
export async function removeSuspension(database: Database, email: string): Promise<boolean> {
  const { rowCount } = await database
    .delete(suspensions)
    .where(eq(suspensions.emailHash, hashText(email)));
  return rowCount === 1;
}
