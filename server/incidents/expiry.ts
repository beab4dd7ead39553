import { and, eq, lte, sql } from 'drizzle-orm';

import type { Context } from '../context';
import type { Database } from '../db/database';
import { runTransaction, type Transaction } from '../db/transaction';
import { memoize } from '../lib/memoize';
import { startPeriodicTask } from '../lib/timers';
import { endIncident } from './end-incident';
import { isIncidentActive } from './status';
import { type Incident, incidents } from './tables';

const EXPIRY_INTERVAL_MS = 5000;
const EXPIRY_BATCH_SIZE = 100;

const prepareLockActiveIncidents = memoize((database: Database) =>
  database
    .select()
    .from(incidents)
    .where(
      and(eq(incidents.reporterId, sql.placeholder('reporterId')), eq(incidents.status, 'active')),
    )
    .for('no key update')
    .prepare('lock_active_incidents'),
);

/** Locks and returns the reporter's active incidents, after recording the end of expired ones. */
export async function lockActiveIncidents(
  transaction: Transaction,
  reporterId: string,
): Promise<Incident[]> {
  const candidates = await prepareLockActiveIncidents(transaction.database).execute({ reporterId });
  const activeIncidents: Incident[] = [];
  for (const incident of candidates) {
    if (isIncidentActive(incident, transaction.clock.now())) activeIncidents.push(incident);
    else await endIncident(transaction, incident, 'expired');
  }
  return activeIncidents;
}

async function endExpiredIncidents(transaction: Transaction): Promise<void> {
  const { database, clock } = transaction;
  const expiredIncidents = await database
    .select()
    .from(incidents)
    .where(and(eq(incidents.status, 'active'), lte(incidents.expiresAt, new Date(clock.now()))))
    .limit(EXPIRY_BATCH_SIZE)
    .for('no key update', { skipLocked: true });
  for (const incident of expiredIncidents) await endIncident(transaction, incident, 'expired');
}

/** Erases notes and emits `ended`; no route depends on it. Returns its stop function. */
export function startExpiryTask(context: Context): () => Promise<void> {
  return startPeriodicTask({
    intervalMs: EXPIRY_INTERVAL_MS,
    run: () => runTransaction(context, endExpiredIncidents),
    onError: (error) => context.logger.warn({ err: error }, 'Expiry task failed'),
  });
}
