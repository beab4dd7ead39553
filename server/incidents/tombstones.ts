import { RATE_LIMITS, UPLOAD_MAX_DELAY_MS } from '@nearhand/domain/limits';
import { and, desc, eq, gt, notInArray, sql } from 'drizzle-orm';

import type { Database } from '../db/database';
import type { Transaction } from '../db/transaction';
import { memoize } from '../lib/memoize';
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

const prepareFindTombstone = memoize((database: Database) =>
  database
    .select()
    .from(incidentTombstones)
    .where(
      and(
        eq(incidentTombstones.reporterId, sql.placeholder('reporterId')),
        eq(incidentTombstones.incidentId, sql.placeholder('incidentId')),
        gt(incidentTombstones.expiresAt, sql.placeholder('now')),
      ),
    )
    .prepare('find_tombstone'),
);

export async function hasTombstone(
  { database, clock }: Transaction,
  reporterId: string,
  incidentId: string,
): Promise<boolean> {
  const now = new Date(clock.now());
  const rows = await prepareFindTombstone(database).execute({ reporterId, incidentId, now });
  return rows.length > 0;
}
