import type { PushPayload } from '@nearhand/domain/contract/alerts';

import type { Transaction } from '../db/transaction';
import { listMembers } from '../groups/groups';
import type { Incident } from '../incidents/tables';
import { enqueueJobs } from '../jobs/job-queues';

/** The expected number of recipients in one job. */
const PUSH_BATCH_SIZE = 1000;
const UUID_PREFIX_COUNT = 2 ** 32;

export const PUSH_PRIORITY = { participants: 3, realAlert: 2, other: 1, retry: 0 };

/** An alert's position is read from the incident at the send, and never stored in a job. */
type PushEvent = Exclude<PushPayload, { kind: 'alert' }> | { kind: 'alert'; incidentId: string };

interface IdRange {
  firstId: string;
  lastId: string;
}

export type PushRecipients =
  { userIds: string[] } | { countries: string[]; idRange: IdRange; excludedUserIds: string[] };

export interface PushJob {
  event: PushEvent;
  recipients: PushRecipients;
  retryCount: number;
}

/** User ids are random, so equal ranges hold about equally many users, and no row is read. */
export function partitionIdSpace(rangeCount: number): IdRange[] {
  const getPrefix = (index: number): number => Math.floor((index * UUID_PREFIX_COUNT) / rangeCount);
  const toHex = (prefix: number): string => prefix.toString(16).padStart(8, '0');
  return Array.from({ length: rangeCount }, (_, index) => ({
    firstId: `${toHex(getPrefix(index))}-0000-0000-0000-000000000000`,
    lastId: `${toHex(getPrefix(index + 1) - 1)}-ffff-ffff-ffff-ffffffffffff`,
  }));
}

async function partitionAudience(
  { database }: Transaction,
  { groupId, audienceCountries, askedCount }: Incident,
  excludedUserIds: string[],
): Promise<PushRecipients[]> {
  if (groupId !== null) {
    const memberIds = (await listMembers(database, groupId)).map(({ userId }) => userId);
    return [{ userIds: memberIds.filter((userId) => !excludedUserIds.includes(userId)) }];
  }
  const idRanges = partitionIdSpace(Math.max(1, Math.ceil(askedCount / PUSH_BATCH_SIZE)));
  return idRanges.map((idRange) => ({ countries: audienceCountries, idRange, excludedUserIds }));
}

export async function pushToAudience(
  transaction: Transaction,
  incident: Incident,
  event: PushEvent,
  excludedUserIds: string[] = [],
): Promise<void> {
  if (transaction.pushGateway === null) return;
  const isRealAlert = event.kind === 'alert' && !incident.isTest;
  const priority = isRealAlert ? PUSH_PRIORITY.realAlert : PUSH_PRIORITY.other;
  const batches = await partitionAudience(transaction, incident, excludedUserIds);
  await enqueueJobs<PushJob>(
    transaction,
    'push',
    batches.map((recipients) => ({ data: { event, recipients, retryCount: 0 }, priority })),
  );
}

export async function pushToUsers(
  transaction: Transaction,
  userIds: string[],
  event: PushEvent,
): Promise<void> {
  if (transaction.pushGateway === null || userIds.length === 0) return;
  const data = { event, recipients: { userIds }, retryCount: 0 };
  await enqueueJobs<PushJob>(transaction, 'push', [{ data, priority: PUSH_PRIORITY.participants }]);
}
