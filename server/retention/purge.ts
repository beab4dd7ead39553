import { SESSION_TTL_MS } from '@nearhand/domain/limits';
import { and, between, inArray, lte, sql } from 'drizzle-orm';

import { deleteSessions } from '../accounts/sessions';
import { sessions, signInCodes } from '../accounts/tables';
import type { Database } from '../db/database';
import { incidents, incidentTombstones } from '../incidents/tables';
import { falseAlarmReports } from '../moderation/tables';
import { rateLimits } from '../rate-limits/tables';

/** Keeps each statement short, whatever the backlog. */
const PURGE_BATCH_SIZE = 1000;

/** Read and compared as text, because a `Date` would lose PostgreSQL's microseconds. */
const EXACT_PURGE_AT = sql<string>`${incidents.purgeAt}`;

async function purgeIncidents(database: Database, now: Date): Promise<number> {
  let incidentCount = 0;
  for (;;) {
    const batch = await database
      .select({ id: incidents.id, purgeAt: EXACT_PURGE_AT })
      .from(incidents)
      .where(lte(incidents.purgeAt, now))
      .orderBy(incidents.purgeAt)
      .limit(PURGE_BATCH_SIZE);
    if (batch.length === 0) return incidentCount;
    const ids = batch.map(({ id }) => id);
    await database.delete(falseAlarmReports).where(inArray(falseAlarmReports.incidentId, ids));
    // Given only the ids, PostgreSQL scans the whole table for each batch.
    const isInRange = between(EXACT_PURGE_AT, batch[0]?.purgeAt, batch.at(-1)?.purgeAt);
    await database.delete(incidents).where(and(isInRange, inArray(incidents.id, ids)));
    incidentCount += ids.length;
  }
}

/** Deletes every incident past `purgeAt` with its responses, and all other expired rows. */
export async function purgeExpiredData(
  database: Database,
  now: Date,
): Promise<{ incidentCount: number; sessionCount: number }> {
  const incidentCount = await purgeIncidents(database, now);
  await database.delete(falseAlarmReports).where(lte(falseAlarmReports.purgeAt, now));
  for (const table of [signInCodes, rateLimits, incidentTombstones]) {
    await database.delete(table).where(lte(table.expiresAt, now));
  }
  const sessionCutoff = new Date(now.getTime() - SESSION_TTL_MS);
  const sessionCount = await deleteSessions(database, lte(sessions.lastUsedAt, sessionCutoff));
  return { incidentCount, sessionCount };
}
