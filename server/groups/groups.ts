import type { Groups, OwnGroup } from '@nearhand/domain/contract/groups';
import { JOIN_CODE_ALPHABET, JOIN_CODE_LENGTH } from '@nearhand/domain/limits';
import { eq } from 'drizzle-orm';

import { userProfiles } from '../accounts/tables';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { ApiError } from '../http/api-error';
import { generateRandomCode } from '../lib/random-code';
import { type Group, testGroups, testMemberships } from './tables';

interface Member {
  userId: string;
  firstName: string | null;
  joinedAt: Date;
}

/** With a million groups, about one random code in 900 is taken. */
async function generateUnusedJoinCode(database: Database): Promise<string> {
  for (;;) {
    const code = generateRandomCode(JOIN_CODE_ALPHABET, JOIN_CODE_LENGTH);
    if ((await database.$count(testGroups, eq(testGroups.joinCode, code))) === 0) return code;
  }
}

export async function createGroup({ database, clock }: Context, ownerId: string): Promise<void> {
  const joinCode = await generateUnusedJoinCode(database);
  await database.insert(testGroups).values({ ownerId, joinCode, createdAt: new Date(clock.now()) });
}

export async function getGroupByOwner(database: Database, ownerId: string): Promise<Group> {
  const [group] = await database.select().from(testGroups).where(eq(testGroups.ownerId, ownerId));
  // Every account has a group, so the account was deleted during this request.
  if (group === undefined) throw new ApiError('unauthorized');
  return group;
}

export function listMembers(database: Database, groupId: string): Promise<Member[]> {
  return database
    .select({
      userId: userProfiles.id,
      firstName: userProfiles.firstName,
      joinedAt: testMemberships.joinedAt,
    })
    .from(testMemberships)
    .innerJoin(userProfiles, eq(userProfiles.id, testMemberships.userId))
    .where(eq(testMemberships.groupId, groupId))
    .orderBy(testMemberships.joinedAt, testMemberships.userId);
}

async function buildOwnGroup(database: Database, ownerId: string): Promise<OwnGroup> {
  const { id, joinCode } = await getGroupByOwner(database, ownerId);
  const members = await listMembers(database, id);
  return { id, joinCode, members: members.map(({ userId, firstName }) => ({ userId, firstName })) };
}

export async function listGroups(database: Database, userId: string): Promise<Groups> {
  const joined = await database
    .select({ id: testGroups.id, ownerFirstName: userProfiles.firstName })
    .from(testMemberships)
    .innerJoin(testGroups, eq(testGroups.id, testMemberships.groupId))
    .innerJoin(userProfiles, eq(userProfiles.id, testGroups.ownerId))
    .where(eq(testMemberships.userId, userId))
    .orderBy(testMemberships.joinedAt, testMemberships.groupId);
  return { own: await buildOwnGroup(database, userId), joined };
}

export async function renewJoinCode(
  database: Database,
  ownerId: string,
  groupId: string,
): Promise<OwnGroup> {
  const group = await buildOwnGroup(database, ownerId);
  if (group.id !== groupId) throw new ApiError('not_found');
  const joinCode = await generateUnusedJoinCode(database);
  await database.update(testGroups).set({ joinCode }).where(eq(testGroups.id, groupId));
  return { ...group, joinCode };
}
