import type { JoinedGroup } from '@nearhand/domain/contract/groups';
import { GROUP_MAX_MEMBERS } from '@nearhand/domain/limits';
import { and, eq } from 'drizzle-orm';

import { userProfiles } from '../accounts/tables';
import { lockUser } from '../accounts/users';
import { requestStreamSync } from '../alerts/stream-messages';
import type { Context } from '../context';
import { runTransaction, type Transaction } from '../db/transaction';
import { ApiError } from '../http/api-error';
import { findAcceptedIncident, withdrawAcceptance } from '../incidents/acceptances';
import { lockActiveIncidents } from '../incidents/expiry';
import { enforceRateLimit, refundRateLimit } from '../rate-limits/rate-limits';
import { testGroups, testMemberships } from './tables';

/** The caller holds the lock on the group's row, so the member count is exact. */
async function addMember(
  { database, clock }: Transaction,
  groupId: string,
  userId: string,
): Promise<void> {
  await database
    .insert(testMemberships)
    .values({ groupId, userId, joinedAt: new Date(clock.now()) })
    .onConflictDoNothing();
  const memberCount = await database.$count(testMemberships, eq(testMemberships.groupId, groupId));
  if (memberCount > GROUP_MAX_MEMBERS) throw new ApiError('group_full');
  await requestStreamSync(database, [userId]);
}

export async function joinGroup(
  context: Context,
  userId: string,
  joinCode: string,
): Promise<JoinedGroup> {
  const joinedGroup = await runTransaction(context, async (transaction) => {
    const { database } = transaction;
    await lockUser(transaction, userId);
    // Counted before the lookup: over the limit, a right code must fail like a wrong one.
    await enforceRateLimit(transaction, 'wrongJoinCodes', userId);
    const [group] = await database
      .select({
        id: testGroups.id,
        ownerId: testGroups.ownerId,
        ownerFirstName: userProfiles.firstName,
      })
      .from(testGroups)
      .innerJoin(userProfiles, eq(userProfiles.id, testGroups.ownerId))
      .where(eq(testGroups.joinCode, joinCode))
      .for('no key update', { of: testGroups });
    // Returns instead of throwing, so that the failed attempt is committed.
    if (group === undefined) return null;
    if (group.ownerId === userId) throw new ApiError('own_group');

    await refundRateLimit(database, 'wrongJoinCodes', userId);
    await addMember(transaction, group.id, userId);
    return { id: group.id, ownerFirstName: group.ownerFirstName };
  });
  if (joinedGroup === null) throw new ApiError('join_code_unknown');
  return joinedGroup;
}

/** Also withdraws the member from the group's running test, which ends their view of the scene. */
export function removeMember(
  context: Context,
  requesterId: string,
  { groupId, userId }: { groupId: string; userId: string },
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { database } = transaction;
    const [group] = await database.select().from(testGroups).where(eq(testGroups.id, groupId));
    if (group === undefined || ![group.ownerId, userId].includes(requesterId)) {
      throw new ApiError('not_found');
    }
    // Waits for an accept in progress, which would otherwise outlive the membership.
    await lockActiveIncidents(transaction, group.ownerId);
    const { rowCount } = await database
      .delete(testMemberships)
      .where(and(eq(testMemberships.groupId, groupId), eq(testMemberships.userId, userId)));
    if (rowCount === 0) throw new ApiError('not_found');

    const incident = await findAcceptedIncident(transaction, userId);
    if (incident?.groupId === groupId) await withdrawAcceptance(transaction, incident, userId);
    await requestStreamSync(database, [userId]);
  });
}
