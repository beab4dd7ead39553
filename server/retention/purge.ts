import { SESSION_TTL_MS } from '@nearhand/domain/limits';
import { inArray, lte } from 'drizzle-orm';

import { deleteSessions } from '../accounts/sessions';
import { sessions, signInCodes } from '../accounts/tables';
import type { Database } from '../db/database';
import { incidents, incidentTombstones } from '../incidents/tables';
import { falseAlarmReports } from '../moderation/tables';
import { rateLimits } from '../rate-limits/tables';

/** Keeps each statement short, whatever the backlog. */
const PURGE_BATCH_SIZE = 1000;

async function purgeIncidents(database: Database, now: Date): Promise<number> {
  let incidentCount = 0;
  for (;;) {
    const batch = await database
      .select({ id: incidents.id })
      .from(incidents)
      .where(lte(incidents.purgeAt, now))
      .orderBy(incidents.purgeAt)
      .limit(PURGE_BATCH_SIZE);
    if (batch.length === 0) return incidentCount;
    const ids = batch.map(({ id }) => id);
    await database.delete(falseAlarmReports).where(inArray(falseAlarmReports.incidentId, ids));
    await database.delete(incidents).where(inArray(incidents.id, ids));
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
