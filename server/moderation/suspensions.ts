import { eq, type SQL } from 'drizzle-orm';

import type { Database } from '../db/database';
import { hashText } from '../lib/hash';
import { suspensions } from './tables';

const matchEmail = (email: string): SQL => eq(suspensions.emailHash, hashText(email));

export async function isSuspended(database: Database, email: string): Promise<boolean> {
  return (await database.$count(suspensions, matchEmail(email))) > 0;
}

export async function addSuspension(database: Database, email: string): Promise<void> {
  await database
    .insert(suspensions)
    .values({ emailHash: hashText(email) })
    .onConflictDoNothing();
}

/** Resolves with whether `email` was suspended. */
export async function removeSuspension(database: Database, email: string): Promise<boolean> {
  const { rowCount } = await database.delete(suspensions).where(matchEmail(email));
  return rowCount === 1;
}
