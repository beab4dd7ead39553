import { randomBytes } from 'node:crypto';

import { and, eq, type SQL } from 'drizzle-orm';

import { requestStreamSync } from '../alerts/stream-messages';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { runTransaction } from '../db/transaction';
import { hashText } from '../lib/hash';
import type { SessionIdentity } from './authentication';
import { sessions, userProfiles } from './tables';
import { lockUser } from './users';

const TOKEN_BYTE_COUNT = 32;

/** Returns the bearer token. Only its hash is stored. */
export async function createSession({ database, clock }: Context, userId: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await database
    .insert(sessions)
    .values({ tokenHash: hashText(token), userId, lastUsedAt: new Date(clock.now()) });
  return token;
}

/** Also clears the push endpoints that the sessions registered. Returns the session count. */
export async function deleteSessions(database: Database, condition: SQL): Promise<number> {
  await database
    .update(userProfiles)
    .set({ pushEndpoint: null, pushSessionId: null })
    .from(sessions)
    .where(
      and(
        condition,
        eq(userProfiles.id, sessions.userId),
        eq(userProfiles.pushSessionId, sessions.id),
      ),
    );
  const { rowCount } = await database.delete(sessions).where(condition);
  return rowCount ?? 0;
}

export function signOut(context: Context, session: SessionIdentity): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await lockUser(transaction, session.userId);
    await deleteSessions(transaction.database, eq(sessions.id, session.id));
    await requestStreamSync(transaction.database, [session.userId]);
  });
}
