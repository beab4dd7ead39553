import { eq, sql } from 'drizzle-orm';

import type { Database } from '../db/database';
import type { Transaction } from '../db/transaction';
import { ApiError } from '../http/api-error';
import { memoize } from '../lib/memoize';
import { type User, userProfiles } from './tables';

/** The account can be deleted between the authentication of a request and its handler. */
function requireUser([user]: User[]): User {
  if (user === undefined) throw new ApiError('unauthorized');
  return user;
}

export function getUser(database: Database, userId: string): Promise<User> {
  return database.select().from(userProfiles).where(eq(userProfiles.id, userId)).then(requireUser);
}

const prepareLockUser = memoize((database: Database) =>
  database
    .select()
    .from(userProfiles)
    .where(eq(userProfiles.id, sql.placeholder('userId')))
    .for('no key update')
    .prepare('lock_user'),
);

/** Serialises one user's changes. To avoid deadlocks, lock the user before any incident. */
export function lockUser({ database }: Transaction, userId: string): Promise<User> {
  return prepareLockUser(database).execute({ userId }).then(requireUser);
}
