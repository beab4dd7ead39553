import { type Session, sessionSchema } from '@nearhand/domain/contract/auth';

import { type ReceivedMail, startMailSink } from '../../dev/server/mail-sink';
import { readSettings } from '../../server/settings';
import { type RunningServer, startServer } from '../../server/start-server';
import { createTestDatabase, type TestDatabase } from './database';
import {
  createRecordingPushGateway,
  createRecordingSmsGateway,
  type RecordingPushGateway,
  type RecordingSmsGateway,
} from './recording-gateways';

interface AdvanceableClock {
  now(): number;
  advance(durationMs: number): void;
}

export interface TestServerOptions {
  /** Added to the test defaults, for example WEB_ORIGINS or a fixed PORT. */
  environment?: Record<string, string>;
  /** A database that the caller drops. By default the server creates and drops its own. */
  database?: TestDatabase;
  /** By default real time plus an offset. */
  clock?: AdvanceableClock;
  hasPushGateway?: boolean;
  hasSmsGateway?: boolean;
}

export interface TestServer extends RunningServer {
  database: TestDatabase;
  clock: AdvanceableClock;
  mails: ReceivedMail[];
  pushGateway: RecordingPushGateway;
  smsGateway: RecordingSmsGateway;
  /** The newest code mailed to `email`. It has arrived when POST /auth/code answers. */
  getSignInCode(email: string): string;
  /** Signs in through the real routes and the mailed code. */
  signIn(email: string): Promise<Session>;
}

function createOffsetClock(): AdvanceableClock {
  let offsetMs = 0;
  return {
    now: () => Date.now() + offsetMs,
    advance(durationMs) {
      offsetMs += durationMs;
    },
  };
}

async function postJson(url: string, body: object): Promise<Response> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`POST ${url}: ${response.status} ${await response.text()}`);
  return response;
}

/** Starts the real server in this process, on a free loopback port. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { clock = createOffsetClock(), hasPushGateway = true, hasSmsGateway = true } = options;
  const database = options.database ?? (await createTestDatabase());
  const mails: ReceivedMail[] = [];
  const mailSink = await startMailSink((mail) => mails.push(mail));
  const pushGateway = createRecordingPushGateway();
  const smsGateway = createRecordingSmsGateway();

  async function releaseResources(): Promise<void> {
    await mailSink.close();
    if (options.database === undefined) await database.drop();
  }

  function getSignInCode(email: string): string {
    const code = mails.findLast(({ to }) => to === email.trim().toLowerCase())?.code;
    if (!code) throw new Error(`No sign-in code was mailed to ${email}`);
    return code;
  }

  let server: RunningServer;
  try {
    server = await startServer({
      settings: readSettings({
        DATABASE_URL: database.url,
        DATABASE_POOL_SIZE: '4',
        SMTP_URL: mailSink.url,
        MAIL_FROM: 'Nearhand <no-reply@example.org>',
        PORT: '0',
        LOG_LEVEL: 'silent',
        ...options.environment,
      }),
      clock,
      pushGateway: hasPushGateway ? pushGateway : null,
      smsGateway: hasSmsGateway ? smsGateway : null,
    });
  } catch (error) {
    await releaseResources();
    throw error;
  }

  return {
    ...server,
    database,
    clock,
    mails,
    pushGateway,
    smsGateway,
    getSignInCode,
    async signIn(email) {
      await postJson(`${server.url}/auth/code`, { email });
      const code = getSignInCode(email);
      const response = await postJson(`${server.url}/auth/verify`, { email, code });
      return sessionSchema.parse(await response.json());
    },
    async close() {
      await server.close();
      await releaseResources();
    },
  };
}
