import { DrizzleQueryError } from 'drizzle-orm';
import type { ClientBase, Pool } from 'pg';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';

const QUEUE_NAMES = ['push', 'sms'] as const;
export type QueueName = (typeof QUEUE_NAMES)[number];

/** The NOTIFY channel that wakes workers. Its payload is a `QueueName`. */
export const JOBS_CHANNEL = 'nearhand_jobs';

export const GATEWAY_TIMEOUT_MS = 5000;

/** The job of a killed worker runs again after `expireInSeconds`. */
const JOB_OPTIONS = { expireInSeconds: 10, retryLimit: 20, retryDelay: 1 };

interface NewJob<Data> {
  /** Holds ids only, never a position, address, phone number or push endpoint. */
  data: Data;
  /** Higher runs first. */
  priority?: number;
  delaySeconds?: number;
}

/** Wraps failures as Drizzle does, so that `isDatabaseUnavailable` classifies both alike. */
function adaptClient(client: ClientBase | Pool): PgBoss.Db {
  return {
    executeSql: (text, values) =>
      client.query(text, values).catch((cause: Error) => {
        throw new DrizzleQueryError(text, [], cause);
      }),
  };
}

export async function installJobQueues(client: ClientBase): Promise<void> {
  const boss = new PgBoss({ db: adaptClient(client), supervise: false, schedule: false });
  await boss.start();
  for (const name of QUEUE_NAMES) await boss.createQueue(name, { name, retentionMinutes: 60 });
  await boss.stop({ graceful: false });
}

export function startJobQueues(pool: Pool, logger: Logger): Promise<PgBoss> {
  const boss = new PgBoss({
    db: adaptClient(pool),
    migrate: false,
    schedule: false,
    maintenanceIntervalSeconds: 2,
    archiveCompletedAfterSeconds: 60,
    deleteAfterSeconds: 1,
  });
  boss.on('error', (error) => logger.warn({ err: error }, 'Job queue maintenance failed'));
  return boss.start();
}

/** The jobs exist, and the workers of all servers wake, when `transaction` commits. */
export async function enqueueJobs<Data extends object>(
  transaction: { boss: PgBoss; client: ClientBase },
  name: QueueName,
  jobs: NewJob<Data>[],
): Promise<void> {
  if (jobs.length === 0) return;
  const db = adaptClient(transaction.client);
  const rows = jobs.map(({ data, priority, delaySeconds = 0 }) => ({
    ...JOB_OPTIONS,
    name,
    data,
    priority,
    startAfter: `${delaySeconds} seconds`,
  }));
  await transaction.boss.insert(rows, { db });
  await db.executeSql('select pg_notify($1, $2)', [JOBS_CHANNEL, name]);
}
