import {
  messageRequestSchema,
  type NewIncident,
  newIncidentSchema,
  notePatchSchema,
} from '@nearhand/domain/contract/incident-requests';
import { countriesNear } from '@nearhand/domain/country';
import { getAmbulanceNumber } from '@nearhand/domain/emergency-numbers';
import { INCIDENT_TTL_MS } from '@nearhand/domain/limits';

import { dispatchCoordinatesText, recordComposerResult } from './coordinates-text';
import { announceChange, announceIncident, endIncident } from './incident-lifecycle';
import {
  findIncident,
  findResponse,
  isAcceptance,
  isActive,
  listActiveIncidents,
} from './incident-rules';
import { getRateLimit } from './rate-limits';
import { ApiError, parseInput, replyJson, type Routes, type UserRequest } from './routing';
import type { State, StoredIncident, StoredUser } from './state';
import { buildAcceptorView, buildReporterView } from './views';

function getOwnIncident({ state, user, pathIds: [incidentId] }: UserRequest): StoredIncident {
  const incident = findIncident(state, incidentId);
  if (incident?.reporter !== user) throw new ApiError('not_found');
  return incident;
}

function listAudienceCountries(input: NewIncident): string[] {
  const countries = countriesNear(input);
  return countries.length === 0 && input.country !== null ? [input.country] : countries;
}

function storeIncident(state: State, reporter: StoredUser, input: NewIncident): StoredIncident {
  const dialedNumber = input.isTest ? reporter.testNumber : getAmbulanceNumber(input.country);
  if (dialedNumber === null) throw new ApiError('test_number_missing');
  if (!input.isTest && state.suspendedEmails.has(reporter.email)) {
    throw new ApiError('account_suspended');
  }
  getRateLimit(state, input.isTest ? 'testIncidents' : 'realIncidents', reporter.id).consume();

  const incident: StoredIncident = {
    ...input,
    reporter,
    audienceCountries: input.isTest ? [] : listAudienceCountries(input),
    askedCount: 0,
    dialedNumber,
    smsRoute: 'none',
    smsStatus: 'pending',
    note: null,
    status: 'active',
    createdAt: state.clock.now(),
    endedAt: null,
  };
  state.incidents.push(incident);
  state.clock.setTimer(INCIDENT_TTL_MS, () => endIncident(state, incident, 'expired'));
  return incident;
}

function handleCreate({ state, user, body }: UserRequest): Response {
  const input = parseInput(newIncidentSchema, body);
  if (state.tombstones.has(`${user.id}/${input.id}`)) throw new ApiError('incident_ended');
  const activeIncidents = listActiveIncidents(state, user);
  const existing =
    findIncident(state, input.id) ?? activeIncidents.find(({ isTest }) => isTest === input.isTest);
  if (existing && existing.reporter !== user) throw new ApiError('incident_id_taken');
  if (existing) return replyJson(buildReporterView(state, existing));

  const incident = storeIncident(state, user, input);
  const runningTest = activeIncidents.find(({ isTest }) => isTest);
  if (runningTest) endIncident(state, runningTest, 'cancelled');
  announceIncident(state, incident);
  dispatchCoordinatesText(state, incident);
  return replyJson(buildReporterView(state, incident), 201);
}

function handleEnd(request: UserRequest, status: 'cancelled' | 'closed'): Response {
  const { state, user, pathIds } = request;
  const [incidentId] = pathIds;
  if (!findIncident(state, incidentId)) state.tombstones.add(`${user.id}/${incidentId}`);

  const incident = getOwnIncident(request);
  endIncident(state, incident, status);
  return replyJson(buildReporterView(state, incident));
}

export const incidentRoutes: Routes<UserRequest> = {
  'POST /incidents': handleCreate,
  'POST /incidents/:id/cancel': (request) => handleEnd(request, 'cancelled'),
  'POST /incidents/:id/close': (request) => handleEnd(request, 'closed'),

  'GET /incidents/:id': ({ state, user, pathIds: [incidentId] }) => {
    const incident = findIncident(state, incidentId);
    if (incident?.reporter === user) return replyJson(buildReporterView(state, incident));
    const response = findResponse(state, incident, user);
    if (response && isAcceptance(response)) return replyJson(buildAcceptorView(state, response));
    throw new ApiError('not_found');
  },

  'PATCH /incidents/:id': (request) => {
    const { state, body } = request;
    const { note } = parseInput(notePatchSchema, body);
    const incident = getOwnIncident(request);
    if (!isActive(incident)) throw new ApiError('incident_ended');
    incident.note = note || null;
    announceChange(state, incident);
    return replyJson(buildReporterView(state, incident));
  },

  'POST /incidents/:id/message': (request) => {
    const { state, body } = request;
    const { result } = parseInput(messageRequestSchema, body ?? {});
    const incident = getOwnIncident(request);
    if (result !== undefined) recordComposerResult(incident, result);
    else if (!isActive(incident)) throw new ApiError('incident_ended');
    else if (incident.smsStatus !== 'sent') dispatchCoordinatesText(state, incident);
    return replyJson(buildReporterView(state, incident));
  },
};
