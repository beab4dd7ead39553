import type { Profile } from '@nearhand/domain/contract/profile';
import type { ProfilePatch } from '@nearhand/domain/contract/profile-patch';
import { eq, sql } from 'drizzle-orm';

import { requestStreamSync } from '../alerts/stream-messages';
import type { Context } from '../context';
import { runTransaction, type Transaction } from '../db/transaction';
import { ApiError } from '../http/api-error';
import { isSuspended } from '../moderation/suspensions';
import type { SessionIdentity } from './authentication';
import { sessions, type User, userProfiles } from './tables';
import { lockUser } from './users';

export async function buildProfile(context: Context, user: User): Promise<Profile> {
  const { pushSessionId, createdAt, ...fields } = user;
  return {
    ...fields,
    createdAt: createdAt.toISOString(),
    isSuspended: await isSuspended(context.database, user.email),
    gateways: { push: context.pushGateway !== null, sms: context.smsGateway !== null },
  };
}

/** Takes `endpoint` from the account that holds it: a phone has one account at a time. */
async function releasePushEndpoint({ database }: Transaction, endpoint: string): Promise<void> {
  // There may be no row to lock yet when two accounts claim the endpoint in parallel.
  await database.execute(sql`select pg_advisory_xact_lock(hashtextextended(${endpoint}, 1))`);
  await database
    .update(userProfiles)
    .set({ pushEndpoint: null, pushSessionId: null })
    .where(eq(userProfiles.pushEndpoint, endpoint));
}

/** An endpoint registered just after its session's sign-out would never be cleared. */
async function assertSessionExists({ database }: Transaction, sessionId: string): Promise<void> {
  const sessionCount = await database.$count(sessions, eq(sessions.id, sessionId));
  if (sessionCount === 0) throw new ApiError('unauthorized');
}

export function updateProfile(
  context: Context,
  session: SessionIdentity,
  patch: ProfilePatch,
): Promise<User> {
  return runTransaction(context, async (transaction) => {
    const { database } = transaction;
    const user = await lockUser(transaction, session.userId);
    if (Object.keys(patch).length === 0) return user;

    const changes: Partial<User> = { ...patch };
    const isResponder = patch.isResponder ?? user.isResponder;
    if (!isResponder) changes.responderCountry = null;
    if (patch.pushEndpoint === null) changes.pushSessionId = null;
    if (patch.pushEndpoint) {
      await assertSessionExists(transaction, session.id);
      await releasePushEndpoint(transaction, patch.pushEndpoint);
      changes.pushSessionId = session.id;
    }
    await database.update(userProfiles).set(changes).where(eq(userProfiles.id, user.id));
    if ('isResponder' in patch || 'responderCountry' in patch) {
      await requestStreamSync(database, [user.id]);
    }
    return { ...user, ...changes };
  });
}
