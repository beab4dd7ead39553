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
  getIncidentStatus,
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

function getDistanceM({ incident, position }: StoredResponse): number | null {
  return position && Math.round(computeDistanceM(incident, position));
}

function getTask(state: State, response: StoredResponse): Task | null {
  const acceptors = listAcceptances(state, response.incident).map((acceptance) => ({
    acceptance,
    distanceM: getDistanceM(acceptance),
  }));
  const hasNearbyAed = findNearestAeds(state, response.incident).length > 0;
  const assignments = assignTasks(acceptors, hasNearbyAed);
  return assignments.find(({ acceptance }) => acceptance === response)?.task ?? null;
}

function summarizeResponse(state: State, response: StoredResponse): ResponderSummary {
  const { incident, responder, status, answeredAt, arrivedAt } = response;
  return {
    firstName: responder.firstName,
    distanceM: getDistanceM(response),
    status,
    task: getTask(state, response),
    answeredAfterMs: answeredAt - incident.createdAt,
    arrivedAfterMs: arrivedAt === null ? null : arrivedAt - incident.createdAt,
  };
}

function getUnansweredStatus(state: State, incident: StoredIncident): ResponseStatus {
  if (incident.status !== 'active') return 'withdrawn';
  return hasOfferExpired(state, incident) ? 'timedOut' : 'offered';
}

function buildDrillReport(state: State, incident: StoredIncident): ResponderSummary[] {
  const answered = state.responses
    .filter((response) => response.incident === incident)
    .map((response) => summarizeResponse(state, response));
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

function buildCommonView(state: State, incident: StoredIncident) {
  const { id, isTest, lat, lon, accuracyM, fixAgeMs, note, createdAt, delayMs } = incident;
  return {
    id,
    isTest,
    status: getIncidentStatus(state, incident),
    lat,
    lon,
    accuracyM,
    fixAgeMs,
    note: isActive(state, incident) ? note : null,
    createdAt: toTimestamp(createdAt),
    raisedAt: toTimestamp(createdAt - delayMs),
    expiresAt: toTimestamp(createdAt + INCIDENT_TTL_MS),
  };
}

export function buildReporterView(state: State, incident: StoredIncident): ReporterView {
  const { country, dialedNumber, smsStatus, smsRoute, askedCount } = incident;
  const acceptances = listAcceptances(state, incident);
  return {
    ...buildCommonView(state, incident),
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
    ...buildCommonView(state, incident),
    reporterFirstName: incident.reporter.firstName,
    response: { status, task: getTask(state, response) },
    aeds: findNearestAeds(state, incident),
    hasReportedFalseAlarm,
  };
  return isActive(state, incident) && isAcceptance(response)
    ? view
    : { ...view, lat: null, lon: null, note: null, reporterFirstName: null, aeds: [] };
}
