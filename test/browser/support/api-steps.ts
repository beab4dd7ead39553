import { randomUUID } from 'node:crypto';

import type { Groups } from '@nearhand/domain/contract/groups';
import type { Coordinates } from '@nearhand/domain/geo';

import type { User } from './test-backend';

/** Raises an alert in Germany, and resolves with its id. */
export async function createIncident(
  reporter: User,
  position: Coordinates,
  { isTest = false } = {},
): Promise<string> {
  const id = randomUUID();
  await reporter.request('POST', '/incidents', {
    id,
    isTest,
    ...position,
    accuracyM: 10,
    country: 'DE',
  });
  return id;
}

export async function joinGroup(member: User, owner: User): Promise<void> {
  const { own } = await owner.request<Groups>('GET', '/groups');
  await member.request('POST', '/groups/join', { code: own.joinCode });
}
