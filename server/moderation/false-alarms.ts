import { and, count, desc, eq } from 'drizzle-orm';

import { userProfiles } from '../accounts/tables';
import { lockUser } from '../accounts/users';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { runTransaction } from '../db/transaction';
import { ApiError } from '../http/api-error';
import { findResponse, lockIncident } from '../incidents/queries';
import { falseAlarmReports } from './tables';

interface ReportedIncident {
  incidentId: string;
  createdAt: Date;
  /** Of the user who raised the alert. */
  email: string;
  reportCount: number;
}

/** Open to anyone who accepted, also after a withdrawal or the incident's end. Idempotent. */
export function reportFalseAlarm(
  context: Context,
  responderId: string,
  incidentId: string,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await lockUser(transaction, responderId);
    const incident = await lockIncident(transaction, incidentId);
    const response = await findResponse(transaction.database, incidentId, responderId);
    const hasEverAccepted = response !== undefined && response.acceptanceIndex !== null;
    if (incident === undefined || !hasEverAccepted) throw new ApiError('not_found');
    await transaction.database
      .insert(falseAlarmReports)
      .values({
        incidentId,
        responderId,
        accusedId: incident.isTest ? null : incident.reporterId,
        incidentCreatedAt: incident.createdAt,
        purgeAt: incident.purgeAt,
      })
      .onConflictDoNothing();
  });
}

export async function hasReportedFalseAlarm(
  database: Database,
  incidentId: string,
  responderId: string,
): Promise<boolean> {
  const reportCount = await database.$count(
    falseAlarmReports,
    and(
      eq(falseAlarmReports.incidentId, incidentId),
      eq(falseAlarmReports.responderId, responderId),
    ),
  );
  return reportCount > 0;
}

/** Real incidents with at least one report, newest first. */
export function listReportedIncidents(database: Database): Promise<ReportedIncident[]> {
  const { incidentId, incidentCreatedAt, accusedId } = falseAlarmReports;
  return database
    .select({
      incidentId,
      createdAt: incidentCreatedAt,
      email: userProfiles.email,
      reportCount: count(),
    })
    .from(falseAlarmReports)
    .innerJoin(userProfiles, eq(userProfiles.id, accusedId))
    .groupBy(incidentId, incidentCreatedAt, userProfiles.email)
    .orderBy(desc(incidentCreatedAt));
}
