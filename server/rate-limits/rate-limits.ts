import { RATE_LIMITS, type RateLimitName } from '@nearhand/domain/limits';
import { and, eq, gt, inArray, lte, sql } from 'drizzle-orm';

import { type Database, getFirstRow } from '../db/database';
import type { Transaction } from '../db/transaction';
import { ApiError } from '../http/api-error';
import { hashText } from '../lib/hash';
import { memoize } from '../lib/memoize';
import { rateLimits } from './tables';

const buildKey = (name: string, subject: string): string => hashText(`${name}:${subject}`);

const prepareCountUse = memoize((database: Database) => {
  const hasExpired = lte(rateLimits.expiresAt, sql.placeholder('now'));
  return database
    .insert(rateLimits)
    .values({ key: sql.placeholder('key'), count: 1, expiresAt: sql.placeholder('expiresAt') })
    .onConflictDoUpdate({
      target: rateLimits.key,
      set: {
        count: sql`case when ${hasExpired} then 1 else ${rateLimits.count} + 1 end`,
        expiresAt: sql`case when ${hasExpired} then excluded.expires_at else ${rateLimits.expiresAt} end`,
      },
    })
    .returning()
    .prepare('count_rate_limit_use');
});

/**
 * Counts one use in a fixed window that starts at the first use. The counter is part of
 * `transaction`, so parallel requests queue on its row and a rolled-back request uses up nothing.
 */
export async function consumeRateLimit(
  { database, clock }: Transaction,
  name: RateLimitName,
  subject: string,
): Promise<{ isAllowed: boolean; retryAfterMs: number }> {
  const limit = RATE_LIMITS[name];
  const now = clock.now();
  const { count, expiresAt } = await prepareCountUse(database)
    .execute({
      key: buildKey(name, subject),
      now: new Date(now),
      expiresAt: new Date(now + limit.windowMs),
    })
    .then(getFirstRow);
  return { isAllowed: count <= limit.count, retryAfterMs: expiresAt.getTime() - now };
}

/** Counts one use, and throws `rate_limited` if that exceeds the limit. */
export async function enforceRateLimit(
  transaction: Transaction,
  name: RateLimitName,
  subject: string,
): Promise<void> {
  const { isAllowed, retryAfterMs } = await consumeRateLimit(transaction, name, subject);
  if (!isAllowed) throw new ApiError('rate_limited', { retryAfterMs });
}

export async function refundRateLimit(
  database: Database,
  name: RateLimitName,
  subject: string,
): Promise<void> {
  await database
    .update(rateLimits)
    .set({ count: sql`${rateLimits.count} - 1` })
    .where(and(eq(rateLimits.key, buildKey(name, subject)), gt(rateLimits.count, 0)));
}

export async function deleteRateLimits(database: Database, subjects: string[]): Promise<void> {
  const keys = Object.keys(RATE_LIMITS).flatMap((name) =>
    subjects.map((subject) => buildKey(name, subject)),
  );
  await database.delete(rateLimits).where(inArray(rateLimits.key, keys));
}
