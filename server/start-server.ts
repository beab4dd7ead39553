import type { PushSender } from '@nearhand/domain/push-gateway';
import { drizzle } from 'drizzle-orm/node-postgres';
import type { FastifyInstance } from 'fastify';

import { startPushWorker } from './alerts/push-worker';
import { StreamHub } from './alerts/stream-hub';
import { STREAMS_CHANNEL } from './alerts/stream-messages';
import { buildApp } from './build-app';
import type { Clock, Context } from './context';
import { createPool } from './db/database';
import { startListener } from './db/listener';
import { migrateDatabase } from './db/migrate';
import { startExpiryTask } from './incidents/expiry';
import { startSmsWorker } from './incidents/sms-worker';
import { JOBS_CHANNEL, startJobQueues } from './jobs/job-queues';
import type { Worker } from './jobs/worker';
import { createLogger } from './monitoring/logger';
import { createMetrics } from './monitoring/metrics';
import { buildMetricsApp } from './monitoring/metrics-app';
import { startPurgeTask } from './retention/purge-task';
import type { Settings } from './settings';
import type { SmsGateway } from './sms-gateway';
import { describeCause, UsageError } from './usage-error';

/** After a restart every phone reconnects; Node's default backlog of 511 would drop many. */
const LISTEN_BACKLOG = 8192;

interface ServerOptions {
  settings: Settings;
  clock: Clock;
  pushGateway: PushSender | null;
  smsGateway: SmsGateway | null;
}

export interface RunningServer {
  url: string;
  /** Null unless METRICS_PORT is set. */
  metricsUrl: string | null;
  /** Ends the streams, finishes running requests and jobs, and disconnects. Idempotent. */
  close(): Promise<void>;
}

async function startListening(
  app: Pick<FastifyInstance, 'listen'>,
  { host, port }: { host: string; port: number },
  settingNames: string,
): Promise<string> {
  try {
    return await app.listen({ host, port, backlog: LISTEN_BACKLOG });
  } catch (error) {
    throw new UsageError(`${settingNames}: ${describeCause(error)}`);
  }
}

/** Migrates the database, then listens. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { settings, clock, pushGateway, smsGateway } = options;
  const logger = createLogger(settings.logLevel);
  const metrics = createMetrics();
  await migrateDatabase(settings.database);

  const cleanups: (() => PromiseLike<unknown>)[] = [];
  async function runCleanups(): Promise<void> {
    for (const cleanup of cleanups.toReversed()) await cleanup();
  }

  try {
    const pool = createPool(settings.database, settings.databasePoolSize, logger);
    cleanups.push(() => pool.end());
    const boss = await startJobQueues(pool, logger);
    cleanups.push(() => boss.stop({ graceful: false }));
    const database = drizzle(pool);
    const context: Context = {
      database,
      pool,
      boss,
      clock,
      logger,
      metrics,
      pushGateway,
      smsGateway,
    };

    const workers: Worker[] = [];
    if (pushGateway) workers.push(startPushWorker(context, pushGateway));
    if (smsGateway) workers.push(startSmsWorker(context, smsGateway));
    cleanups.push(() => Promise.all(workers.map((worker) => worker.stop())));
    cleanups.push(startExpiryTask(context), startPurgeTask(context));

    const hub = new StreamHub(context);
    const stopListener = startListener({
      config: settings.database,
      logger,
      channels: {
        [STREAMS_CHANNEL]: (payload) => hub.handleMessage(JSON.parse(payload)),
        [JOBS_CHANNEL]: (queue) => workers.find((worker) => worker.queue === queue)?.wake(),
      },
      onConnect: (connection) => hub.resume(connection),
      onDisconnect: () => hub.pause(),
    });
    cleanups.push(stopListener);

    let metricsUrl: string | null = null;
    if (settings.metrics) {
      const metricsApp = buildMetricsApp(metrics);
      cleanups.push(() => metricsApp.close());
      metricsUrl = await startListening(metricsApp, settings.metrics, 'METRICS_HOST, METRICS_PORT');
    }

    const app = await buildApp(context, settings, hub);
    cleanups.push(() => app.close());
    await app.ready();
    const url = await startListening(app, settings, 'HOST, PORT');
    logger.info({ url, metricsUrl }, 'Server started');

    let closePromise: Promise<void> | undefined;
    return { url, metricsUrl, close: () => (closePromise ??= runCleanups()) };
  } catch (error) {
    await runCleanups();
    throw error;
  }
}
