import { DAY_MS, MINUTE_MS } from '@nearhand/domain/duration';
import { eq, lte } from 'drizzle-orm';

import type { Context } from '../context';
import { startPeriodicTask } from '../lib/timers';
import { purgeExpiredData } from './purge';
import { taskRuns } from './tables';

const TASK_NAME = 'purge';
const CHECK_INTERVAL_MS = 10 * MINUTE_MS;
/** If the server that claimed the purge fails, another may claim it after this time. */
const LEASE_MS = 30 * MINUTE_MS;

async function purgeIfDue({ database, clock, logger }: Context): Promise<void> {
  const now = clock.now();
  const lease = { nextRunAt: new Date(now + LEASE_MS) };
  const { rowCount } = await database
    .insert(taskRuns)
    .values({ name: TASK_NAME, ...lease })
    .onConflictDoUpdate({
      target: taskRuns.name,
      set: lease,
      setWhere: lte(taskRuns.nextRunAt, new Date(now)),
    });
  if (rowCount === 0) return;

  const counts = await purgeExpiredData(database, new Date(now));
  await database
    .update(taskRuns)
    .set({ nextRunAt: new Date(now + DAY_MS) })
    .where(eq(taskRuns.name, TASK_NAME));
  logger.info(counts, 'Purge finished');
}

/** Purges once a day on one of the servers. Returns its stop function. */
export function startPurgeTask(context: Context): () => Promise<void> {
  return startPeriodicTask({
    intervalMs: CHECK_INTERVAL_MS,
    run: () => purgeIfDue(context),
    onError: (error) => context.logger.error({ err: error }, 'Purge failed'),
  });
}
