import { and, eq, gt, type Placeholder, type SQL, sql } from 'drizzle-orm';

import type { Context } from '../context';
import type { Database } from '../db/database';
import type { Transaction } from '../db/transaction';
import { ApiError } from '../http/api-error';
import { memoize } from '../lib/memoize';
import { type Incident, incidents, type ResponseRequest, responseRequests } from './tables';

/** An incident past `purgeAt` is absent even if the purge has not run yet. */
export const isRetained = (now: Date | Placeholder): SQL => gt(incidents.purgeAt, now);

const prepareFindIncident = memoize((database: Database) =>
  database
    .select()
    .from(incidents)
    .where(and(eq(incidents.id, sql.placeholder('id')), isRetained(sql.placeholder('now'))))
    .prepare('find_incident'),
);

export async function findIncident(
  { database, clock }: Context,
  id: string,
): Promise<Incident | undefined> {
  const now = new Date(clock.now());
  const [incident] = await prepareFindIncident(database).execute({ id, now });
  return incident;
}

/** Serialises the changes to an incident and its responses. */
export async function lockIncident(
  { database, clock }: Transaction,
  id: string,
): Promise<Incident | undefined> {
  const [incident] = await database
    .select()
    .from(incidents)
    .where(and(eq(incidents.id, id), isRetained(new Date(clock.now()))))
    .for('no key update');
  return incident;
}

export async function lockOwnIncident(
  transaction: Transaction,
  reporterId: string,
  id: string,
): Promise<Incident> {
  const incident = await lockIncident(transaction, id);
  if (incident?.reporterId !== reporterId) throw new ApiError('not_found');
  return incident;
}

export async function updateIncident(
  { database }: Transaction,
  lockedIncident: Incident,
  changes: Partial<Incident>,
): Promise<Incident> {
  await database.update(incidents).set(changes).where(eq(incidents.id, lockedIncident.id));
  return { ...lockedIncident, ...changes };
}

export function matchResponse(incidentId: string, responderId: string): SQL | undefined {
  return and(
    eq(responseRequests.incidentId, incidentId),
    eq(responseRequests.responderId, responderId),
  );
}

export async function findResponse(
  database: Database,
  incidentId: string,
  responderId: string,
): Promise<ResponseRequest | undefined> {
  const [response] = await database
    .select()
    .from(responseRequests)
    .where(matchResponse(incidentId, responderId));
  return response;
}

export async function listActiveAcceptorIds(
  database: Database,
  incidentId: string,
): Promise<string[]> {
  const rows = await database
    .select({ responderId: responseRequests.responderId })
    .from(responseRequests)
    .where(and(eq(responseRequests.incidentId, incidentId), eq(responseRequests.isActive, true)));
  return rows.map(({ responderId }) => responderId);
}
