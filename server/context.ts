import type { PushSender } from '@nearhand/domain/push-gateway';
import type { Pool } from 'pg';
import type PgBoss from 'pg-boss';
import type { Logger } from 'pino';

import type { Database } from './db/database';
import type { Metrics } from './monitoring/metrics';
import type { SmsGateway } from './sms-gateway';

/** The only source of time for business rules. Network timeouts and job retries use real time. */
export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
}

/** The dependencies of routes and jobs. */
export interface Context {
  database: Database;
  pool: Pool;
  boss: PgBoss;
  clock: Clock;
  logger: Logger;
  metrics: Metrics;
  pushGateway: PushSender | null;
  smsGateway: SmsGateway | null;
}
