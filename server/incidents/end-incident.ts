import type { EndedStatus } from '@nearhand/domain/contract/statuses';
import { and, eq } from 'drizzle-orm';

import { lockUser } from '../accounts/users';
import { announceEnd } from '../alerts/announcements';
import type { Context } from '../context';
import { runTransaction, type Transaction } from '../db/transaction';
import { ApiError } from '../http/api-error';
import { INACTIVE_ACCEPTANCE } from './acceptances';
import { lockIncident, updateIncident } from './queries';
import { isIncidentActive } from './status';
import { type Incident, responseRequests } from './tables';
import { addTombstone } from './tombstones';

/** Erases the note, frees the acceptors and notifies everyone who was asked. */
export async function endIncident(
  transaction: Transaction,
  lockedIncident: Incident,
  status: EndedStatus,
): Promise<Incident> {
  const { database, clock } = transaction;
  const changes = { status, note: null, endedAt: new Date(clock.now()) };
  const incident = await updateIncident(transaction, lockedIncident, changes);
  const acceptances = await database
    .update(responseRequests)
    .set(INACTIVE_ACCEPTANCE)
    .where(and(eq(responseRequests.incidentId, incident.id), eq(responseRequests.isActive, true)))
    .returning({ responderId: responseRequests.responderId });
  const acceptorIds = acceptances.map(({ responderId }) => responderId);
  await announceEnd(transaction, incident, status, acceptorIds);
  return incident;
}

/** Repeating it returns the incident with the status of its first end. */
export async function endOwnIncident(
  context: Context,
  reporterId: string,
  incidentId: string,
  status: 'cancelled' | 'closed',
): Promise<Incident> {
  const endedIncident = await runTransaction(context, async (transaction) => {
    // Orders this request against an upload of the same id that is still in progress.
    await lockUser(transaction, reporterId);
    const incident = await lockIncident(transaction, incidentId);
    if (incident === undefined) await addTombstone(transaction, reporterId, incidentId);
    // Returns instead of throwing, so that the tombstone is committed.
    if (incident?.reporterId !== reporterId) return null;
    if (!isIncidentActive(incident, context.clock.now())) return incident;
    return endIncident(transaction, incident, status);
  });
  if (endedIncident === null) throw new ApiError('not_found');
  return endedIncident;
}
