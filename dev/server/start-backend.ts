import path from 'node:path';

import { drizzle } from 'drizzle-orm/node-postgres';

import { createEmitter, type Emitter } from '@/lib/emitter';

import { importAeds } from '../../server/aeds/import-aeds';
import type { Clock } from '../../server/context';
import { createPool } from '../../server/db/database';
import { createLogger } from '../../server/monitoring/logger';
import { readSettings } from '../../server/settings';
import { startServer } from '../../server/start-server';
import type { ServerActivity } from '../protocol';
import { buildHub } from './hub';
import { startMailSink } from './mail-sink';
import { createPushSender, type StandInPushSender } from './push-sender';
import { startTestLogins } from './test-logins';

const SAMPLE_AEDS = { path: path.join(__dirname, 'sample-aeds.csv'), source: 'Made-up examples' };

interface BackendOptions {
  /** The server's settings. DATABASE_URL is the only required one. */
  environment: Record<string, string>;
  appUrl: string;
  clock: Clock;
  /** The interface on which the API and the hub listen, in clear text. */
  host: string;
  /** 0 takes a free port. */
  hubPort: number;
}

export interface Backend {
  apiUrl: string;
  hubUrl: string;
  activities: Emitter<ServerActivity>;
  pushSender: StandInPushSender;
  close(): Promise<void>;
}

/** Starts the real server with the stand-ins and the sample defibrillators, and the dev hub. */
export async function startBackend(options: BackendOptions): Promise<Backend> {
  const { environment, appUrl, clock, host, hubPort } = options;
  const activities = createEmitter<ServerActivity>();
  const pushSender = createPushSender(activities);
  const mailSink = await startMailSink(({ to, subject, code }) =>
    activities.emit({ kind: 'mail', to, subject, code }),
  );
  const settings = readSettings({
    SMTP_URL: mailSink.url,
    MAIL_FROM: 'Nearhand <no-reply@example.org>',
    WEB_ORIGINS: appUrl,
    ...environment,
  });
  const server = await startServer({
    settings: { ...settings, host },
    clock,
    pushGateway: pushSender,
    smsGateway: { send: ({ to, body }) => activities.emit({ kind: 'text', to, body }) },
  });

  const pool = createPool(settings.database, 1, createLogger(settings.logLevel));
  const database = drizzle(pool);
  await importAeds(database, SAMPLE_AEDS);
  const testLogins = startTestLogins(server.url, database, activities);
  const hub = await buildHub({ appUrl, activities, pushSender, testLogins });

  return {
    apiUrl: server.url,
    hubUrl: await hub.listen({ host, port: hubPort }),
    activities,
    pushSender,
    async close() {
      testLogins.stop();
      await Promise.all([hub.close(), server.close()]);
      await Promise.all([pool.end(), mailSink.close()]);
    },
  };
}
