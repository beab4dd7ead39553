import type { PushPayload } from '@nearhand/domain/contract/alerts';
import type { PushSender } from '@nearhand/domain/push-gateway';
import { and, between, inArray, isNotNull, notInArray, type SQL, sql } from 'drizzle-orm';

import { userProfiles } from '../accounts/tables';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { runTransaction } from '../db/transaction';
import { findIncident } from '../incidents/queries';
import { isOfferOpen } from '../incidents/status';
import { enqueueJobs, GATEWAY_TIMEOUT_MS } from '../jobs/job-queues';
import { startWorker, type Worker } from '../jobs/worker';
import { awaitWithTimeout } from '../lib/timers';
import { matchAudience, matchResponders } from './audience';
import { buildAlertData } from './offers';
import { PUSH_PRIORITY, type PushJob, type PushRecipients } from './push-jobs';

const CONCURRENT_BATCH_COUNT = 2;
/** With at most this many sends pending, a batch frees its slot: a few hung sends delay nobody. */
const STRAGGLER_COUNT = 50;
const RETRY_DELAYS_SECONDS = [1, 3, 10, 30, 60, 120];

interface Device {
  userId: string;
  endpoint: string;
}

interface Batch {
  payload: PushPayload;
  devices: Device[];
}

function matchRecipients(recipients: PushRecipients): SQL | undefined {
  if ('userIds' in recipients) return inArray(userProfiles.id, recipients.userIds);
  const { countries, idRange, excludedUserIds } = recipients;
  return and(
    matchResponders(countries),
    between(userProfiles.id, idRange.firstId, idRange.lastId),
    notInArray(userProfiles.id, excludedUserIds),
  );
}

function listDevices(database: Database, condition: SQL | undefined): Promise<Device[]> {
  return database
    .select({ userId: userProfiles.id, endpoint: sql<string>`${userProfiles.pushEndpoint}` })
    .from(userProfiles)
    .where(and(condition, isNotNull(userProfiles.pushEndpoint)));
}

/** Null if the job announces an alert that is no longer on offer. */
async function loadBatch(context: Context, { event, recipients }: PushJob): Promise<Batch | null> {
  const { database, clock } = context;
  if (event.kind !== 'alert') {
    return { payload: event, devices: await listDevices(database, matchRecipients(recipients)) };
  }
  const incident = await findIncident(context, event.incidentId);
  if (incident === undefined || !isOfferOpen(incident, clock.now())) return null;
  const condition = and(matchRecipients(recipients), matchAudience(database, incident));
  return {
    payload: { kind: 'alert', ...buildAlertData(incident) },
    devices: await listDevices(database, condition),
  };
}

/** Sends in parallel. Resolves with the ids of the users whose send failed or timed out. */
async function sendBatch(
  { logger, metrics }: Context,
  gateway: PushSender,
  { payload, devices }: Batch,
  releaseSlot: () => void,
): Promise<string[]> {
  const unreachedUserIds = new Set(devices.map(({ userId }) => userId));
  let pendingCount = devices.length;
  let firstError: unknown;

  const sends = devices.map(async ({ userId, endpoint }) => {
    try {
      await gateway.send(endpoint, payload);
      unreachedUserIds.delete(userId);
    } catch (error) {
      firstError ??= error;
    }
    pendingCount -= 1;
    if (pendingCount <= STRAGGLER_COUNT) releaseSlot();
  });
  if (pendingCount <= STRAGGLER_COUNT) releaseSlot();
  await awaitWithTimeout(Promise.all(sends), GATEWAY_TIMEOUT_MS).catch((error: unknown) => {
    firstError ??= error;
  });

  if (unreachedUserIds.size > 0) {
    metrics.failedSends.inc({ channel: 'push' }, unreachedUserIds.size);
    logger.warn({ err: firstError, failedCount: unreachedUserIds.size }, 'Push sends failed');
  }
  return [...unreachedUserIds];
}

async function scheduleRetry(context: Context, job: PushJob, userIds: string[]): Promise<void> {
  const delaySeconds = RETRY_DELAYS_SECONDS[job.retryCount];
  if (userIds.length === 0 || delaySeconds === undefined) return;
  const data = { event: job.event, recipients: { userIds }, retryCount: job.retryCount + 1 };
  const retry = { data, delaySeconds, priority: PUSH_PRIORITY.retry };
  await runTransaction(context, (transaction) =>
    enqueueJobs<PushJob>(transaction, 'push', [retry]),
  );
}

/** Delivers at least once: the batch of a killed server is sent again, and phones deduplicate. */
export function startPushWorker(context: Context, gateway: PushSender): Worker {
  return startWorker<PushJob>(context, {
    queue: 'push',
    concurrency: CONCURRENT_BATCH_COUNT,
    async handleJob(job, releaseSlot) {
      const batch = await loadBatch(context, job);
      if (batch === null) return;
      const unreachedUserIds = await sendBatch(context, gateway, batch, releaseSlot);
      await scheduleRetry(context, job, unreachedUserIds);
    },
  });
}
