import type { AlertData } from '@nearhand/domain/contract/alerts';
import type {
  AcceptorView,
  Aed,
  ReporterView,
  ResponderSummary,
} from '@nearhand/domain/contract/incident-views';
import type { ResponseStatus } from '@nearhand/domain/contract/statuses';
import { computeDistanceM, roundCoordinates } from '@nearhand/domain/geo';
import {
  AED_MAX_COUNT,
  AED_MAX_DISTANCE_M,
  INCIDENT_RETENTION_MS,
  INCIDENT_TTL_MS,
} from '@nearhand/domain/limits';
import { assignTasks, type Task } from '@nearhand/domain/tasks';

import {
  findResponse,
  hasOfferExpired,
  isAcceptance,
  isActive,
  listAcceptances,
  listAudience,
} from './incident-rules';
import { type State, type StoredIncident, type StoredResponse, toTimestamp } from './state';

function findNearestAeds(state: State, incident: StoredIncident): Aed[] {
  return state.aeds
    .map((aed) => ({ ...aed, distanceM: Math.round(computeDistanceM(incident, aed)) }))
    .filter(({ distanceM }) => distanceM <= AED_MAX_DISTANCE_M)
    .sort((first, second) => first.distanceM - second.distanceM)
    .slice(0, AED_MAX_COUNT);
}

function getTask(state: State, { incident, responder }: StoredResponse): Task | null {
  const hasNearbyAed = findNearestAeds(state, incident).length > 0;
  const acceptors = assignTasks(listAcceptances(state, incident), hasNearbyAed);
  return acceptors.find((acceptor) => acceptor.responder === responder)?.task ?? null;
}

function summarizeResponse(state: State, response: StoredResponse): ResponderSummary {
  const { incident, responder, distanceM, status, answeredAt, arrivedAt } = response;
  return {
    firstName: responder.firstName,
    distanceM,
    status,
    task: getTask(state, response),
    answeredAfterMs: answeredAt - incident.createdAt,
    arrivedAfterMs: arrivedAt === null ? null : arrivedAt - incident.createdAt,
  };
}

function getUnansweredStatus(state: State, incident: StoredIncident): ResponseStatus {
  if (hasOfferExpired(state, incident)) return 'timedOut';
  return isActive(incident) ? 'offered' : 'withdrawn';
}

function buildDrillReport(state: State, incident: StoredIncident): ResponderSummary[] {
  const refusals = state.responses.filter(
    (response) => response.incident === incident && !isAcceptance(response),
  );
  const answered = [...listAcceptances(state, incident), ...refusals].map((response) =>
    summarizeResponse(state, response),
  );
  const unanswered = listAudience(state, incident)
    .filter((member) => !findResponse(state, incident, member))
    .map(({ firstName }) => ({
      firstName,
      distanceM: null,
      status: getUnansweredStatus(state, incident),
      task: null,
      answeredAfterMs: null,
      arrivedAfterMs: null,
    }));
  return [...answered, ...unanswered];
}

export function buildAlertData(incident: StoredIncident): AlertData {
  return {
    incidentId: incident.id,
    ...roundCoordinates(incident),
    isTest: incident.isTest,
    createdAt: toTimestamp(incident.createdAt),
    raisedAt: toTimestamp(incident.createdAt - incident.delayMs),
  };
}

function buildCommonView(incident: StoredIncident) {
  const { id, isTest, status, lat, lon, accuracyM, fixAgeMs, note, createdAt, delayMs } = incident;
  return {
    id,
    isTest,
    status,
    lat,
    lon,
    accuracyM,
    fixAgeMs,
    note,
    createdAt: toTimestamp(createdAt),
    raisedAt: toTimestamp(createdAt - delayMs),
    expiresAt: toTimestamp(createdAt + INCIDENT_TTL_MS),
  };
}

export function buildReporterView(state: State, incident: StoredIncident): ReporterView {
  const { country, dialedNumber, smsStatus, smsRoute, askedCount } = incident;
  const acceptances = listAcceptances(state, incident);
  return {
    ...buildCommonView(incident),
    country,
    dialedNumber,
    smsStatus,
    smsRoute,
    purgeAt: toTimestamp(incident.createdAt + INCIDENT_RETENTION_MS),
    askedCount,
    acceptedCount: acceptances.length,
    responders: incident.isTest
      ? buildDrillReport(state, incident)
      : acceptances.map((response) => summarizeResponse(state, response)),
  };
}

export function buildAcceptorView(state: State, response: StoredResponse): AcceptorView {
  const { incident, status, hasReportedFalseAlarm } = response;
  const view = {
    ...buildCommonView(incident),
    reporterFirstName: incident.reporter.firstName,
    response: { status, task: getTask(state, response) },
    aeds: findNearestAeds(state, incident),
    hasReportedFalseAlarm,
  };
  return isActive(incident)
    ? view
    : { ...view, lat: null, lon: null, accuracyM: null, reporterFirstName: null, aeds: [] };
}
