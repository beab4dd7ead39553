import type { HistoryEntry } from '@nearhand/domain/contract/history';
import { and, eq, inArray } from 'drizzle-orm';

import type { Context } from '../context';
import { runTransaction } from '../db/transaction';
import { ApiError } from '../http/api-error';
import { findResponse, isRetained, lockIncident } from '../incidents/queries';
import { ACCEPTANCE_STATUSES, getIncidentStatus, isIncidentActive } from '../incidents/status';
import { incidents, responseRequests } from '../incidents/tables';

const ENTRY_COLUMNS = {
  id: incidents.id,
  isTest: incidents.isTest,
  status: incidents.status,
  createdAt: incidents.createdAt,
  expiresAt: incidents.expiresAt,
  purgeAt: incidents.purgeAt,
};

/** Newest first. */
export async function listHistory(
  { database, clock }: Context,
  userId: string,
): Promise<HistoryEntry[]> {
  const now = clock.now();
  const acceptedCount = database.$count(
    responseRequests,
    and(
      eq(responseRequests.incidentId, incidents.id),
      inArray(responseRequests.status, ACCEPTANCE_STATUSES),
    ),
  );
  const reported = await database
    .select({ ...ENTRY_COLUMNS, acceptedCount })
    .from(incidents)
    .where(and(eq(incidents.reporterId, userId), isRetained(new Date(now))));
  const answered = await database
    .select({ ...ENTRY_COLUMNS, responseStatus: responseRequests.status })
    .from(responseRequests)
    .innerJoin(incidents, eq(incidents.id, responseRequests.incidentId))
    .where(and(eq(responseRequests.responderId, userId), isRetained(new Date(now))));

  return [
    ...reported.map((row) => ({ ...row, role: 'reporter' as const, responseStatus: null })),
    ...answered.map((row) => ({ ...row, role: 'responder' as const, acceptedCount: null })),
  ]
    .sort((left, right) => right.createdAt.getTime() - left.createdAt.getTime())
    .map(({ status, expiresAt, createdAt, purgeAt, ...entry }) => ({
      ...entry,
      status: getIncidentStatus({ status, expiresAt }, now),
      createdAt: createdAt.toISOString(),
      purgeAt: purgeAt.toISOString(),
    }));
}

/** The reporter deletes the incident with its responses; a responder, only their own response. */
export function deleteHistoryEntry(
  context: Context,
  userId: string,
  incidentId: string,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { database, clock } = transaction;
    const incident = await lockIncident(transaction, incidentId);
    const response = await findResponse(database, incidentId, userId);
    if (incident === undefined || (incident.reporterId !== userId && response === undefined)) {
      throw new ApiError('not_found');
    }
    if (isIncidentActive(incident, clock.now())) throw new ApiError('incident_active');

    if (response) {
      await database.delete(responseRequests).where(eq(responseRequests.id, response.id));
    } else {
      await database.delete(incidents).where(eq(incidents.id, incidentId));
    }
  });
}
