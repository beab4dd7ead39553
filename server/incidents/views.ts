import type {
  AcceptorView,
  ReporterView,
  ResponderSummary,
} from '@nearhand/domain/contract/incident-views';
import { assignTasks, type Task } from '@nearhand/domain/tasks';
import { and, eq, getTableColumns, inArray } from 'drizzle-orm';

import { userProfiles } from '../accounts/tables';
import { findNearestAeds } from '../aeds/nearest-aeds';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { listMembers } from '../groups/groups';
import { ApiError } from '../http/api-error';
import { hasReportedFalseAlarm } from '../moderation/false-alarms';
import { findIncident } from './queries';
import {
  ACCEPTANCE_STATUSES,
  getIncidentStatus,
  getOfferEndTime,
  getRaisedAt,
  getUnansweredStatus,
  isAcceptance,
  isIncidentActive,
} from './status';
import { type Incident, type ResponseRequest, responseRequests } from './tables';

type NamedResponse = ResponseRequest & { firstName: string | null };
type CommonFields = Pick<ReporterView, keyof ReporterView & keyof AcceptorView>;

function buildCommonFields(incident: Incident, now: number): CommonFields {
  return {
    id: incident.id,
    isTest: incident.isTest,
    status: getIncidentStatus(incident, now),
    lat: incident.lat,
    lon: incident.lon,
    accuracyM: incident.accuracyM,
    fixAgeMs: incident.fixAgeMs,
    note: isIncidentActive(incident, now) ? incident.note : null,
    createdAt: incident.createdAt.toISOString(),
    raisedAt: getRaisedAt(incident).toISOString(),
    expiresAt: incident.expiresAt.toISOString(),
  };
}

/** In order of acceptance. Declines and withdrawals are visible only in a test. */
function listVisibleResponses(database: Database, incident: Incident): Promise<NamedResponse[]> {
  return database
    .select({ ...getTableColumns(responseRequests), firstName: userProfiles.firstName })
    .from(responseRequests)
    .innerJoin(userProfiles, eq(userProfiles.id, responseRequests.responderId))
    .where(
      and(
        eq(responseRequests.incidentId, incident.id),
        incident.isTest ? undefined : inArray(responseRequests.status, ACCEPTANCE_STATUSES),
      ),
    )
    .orderBy(responseRequests.acceptanceIndex, responseRequests.answeredAt);
}

function summarizeResponse(
  incident: Incident,
  response: NamedResponse,
  task: Task | null,
): ResponderSummary {
  const { firstName, distanceM, status, answeredAt, arrivedAt } = response;
  const startTime = incident.createdAt.getTime();
  return {
    firstName,
    distanceM,
    status,
    task,
    answeredAfterMs: answeredAt.getTime() - startTime,
    arrivedAfterMs: arrivedAt && arrivedAt.getTime() - startTime,
  };
}

/** The members who were offered a test and did not answer. Empty for a real incident. */
async function listUnansweredMembers(
  { database, clock }: Context,
  incident: Incident,
  responses: NamedResponse[],
): Promise<ResponderSummary[]> {
  if (incident.groupId === null) return [];
  const answeredIds = new Set(responses.map(({ responderId }) => responderId));
  const members = await listMembers(database, incident.groupId);
  return members
    .filter(({ userId }) => !answeredIds.has(userId))
    .filter(({ joinedAt }) => joinedAt.getTime() <= getOfferEndTime(incident))
    .map(({ firstName }) => ({
      firstName,
      distanceM: null,
      status: getUnansweredStatus(incident, clock.now()),
      task: null,
      answeredAfterMs: null,
      arrivedAfterMs: null,
    }));
}

export async function buildReporterView(
  context: Context,
  incident: Incident,
): Promise<ReporterView> {
  const { database, clock } = context;
  const responses = await listVisibleResponses(database, incident);
  const acceptances = responses.filter(isAcceptance);
  const refusals = responses.filter((response) => !isAcceptance(response));
  const aeds = acceptances.length === 0 ? [] : await findNearestAeds(database, incident);
  const acceptors = assignTasks(acceptances, aeds.length > 0);
  return {
    ...buildCommonFields(incident, clock.now()),
    country: incident.country,
    dialedNumber: incident.dialedNumber,
    smsStatus: incident.smsStatus,
    smsRoute: incident.smsRoute,
    purgeAt: incident.purgeAt.toISOString(),
    askedCount: incident.askedCount,
    acceptedCount: acceptors.length,
    responders: [
      ...acceptors.map((acceptor) => summarizeResponse(incident, acceptor, acceptor.task)),
      ...refusals.map((refusal) => summarizeResponse(incident, refusal, null)),
      ...(await listUnansweredMembers(context, incident, responses)),
    ],
  };
}

async function findFirstName(database: Database, userId: string): Promise<string | null> {
  const [user] = await database
    .select({ firstName: userProfiles.firstName })
    .from(userProfiles)
    .where(eq(userProfiles.id, userId));
  return user?.firstName ?? null;
}

/** Throws `not_found` unless the user has accepted and not withdrawn. */
export async function buildAcceptorView(
  { database, clock }: Context,
  incident: Incident,
  userId: string,
): Promise<AcceptorView> {
  const responses = await listVisibleResponses(database, incident);
  const aeds = await findNearestAeds(database, incident);
  const acceptors = assignTasks(responses.filter(isAcceptance), aeds.length > 0);
  const acceptor = acceptors.find(({ responderId }) => responderId === userId);
  if (acceptor === undefined) throw new ApiError('not_found');

  const view = {
    ...buildCommonFields(incident, clock.now()),
    response: { status: acceptor.status, task: acceptor.task },
    hasReportedFalseAlarm: await hasReportedFalseAlarm(database, incident.id, userId),
  };
  return view.status === 'active'
    ? { ...view, aeds, reporterFirstName: await findFirstName(database, incident.reporterId) }
    : { ...view, aeds: [], reporterFirstName: null, lat: null, lon: null, accuracyM: null };
}

export async function getIncidentView(
  context: Context,
  userId: string,
  incidentId: string,
): Promise<ReporterView | AcceptorView> {
  const incident = await findIncident(context, incidentId);
  if (incident === undefined) throw new ApiError('not_found');
  return incident.reporterId === userId
    ? buildReporterView(context, incident)
    : buildAcceptorView(context, incident, userId);
}
