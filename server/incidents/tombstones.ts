import { RATE_LIMITS, UPLOAD_MAX_DELAY_MS } from '@nearhand/domain/limits';
import { and, desc, eq, gt, notInArray } from 'drizzle-orm';

import type { Transaction } from '../db/transaction';
import { incidentTombstones } from './tables';

/** Bounds the table at as many ids per user as they could upload. */
const TOMBSTONES_PER_USER_MAX = RATE_LIMITS.realIncidents.count + RATE_LIMITS.testIncidents.count;

export async function addTombstone(
  { database, clock }: Transaction,
  reporterId: string,
  incidentId: string,
): Promise<void> {
  const expiresAt = new Date(clock.now() + UPLOAD_MAX_DELAY_MS);
  await database
    .insert(incidentTombstones)
    .values({ reporterId, incidentId, expiresAt })
    .onConflictDoNothing();

  const isOwn = eq(incidentTombstones.reporterId, reporterId);
  const newestIds = database
    .select({ id: incidentTombstones.incidentId })
    .from(incidentTombstones)
    .where(isOwn)
    .orderBy(desc(incidentTombstones.expiresAt))
    .limit(TOMBSTONES_PER_USER_MAX);
  await database
    .delete(incidentTombstones)
    .where(and(isOwn, notInArray(incidentTombstones.incidentId, newestIds)));
}

export async function hasTombstone(
  { database, clock }: Transaction,
  reporterId: string,
  incidentId: string,
): Promise<boolean> {
  const tombstoneCount = await database.$count(
    incidentTombstones,
    and(
      eq(incidentTombstones.reporterId, reporterId),
      eq(incidentTombstones.incidentId, incidentId),
      gt(incidentTombstones.expiresAt, new Date(clock.now())),
    ),
  );
  return tombstoneCount > 0;
}
