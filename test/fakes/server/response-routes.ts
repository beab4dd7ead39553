import { respondRequestSchema } from '@nearhand/domain/contract/incident-requests';
import { computeDistanceM, type Coordinates, roundCoordinates } from '@nearhand/domain/geo';
import { ACCEPT_MAX_DISTANCE_M } from '@nearhand/domain/limits';

import { sendPushes } from './events';
import { announceChange, announceChangeToReporter, withdrawAcceptance } from './incident-lifecycle';
import {
  findActiveAcceptance,
  findIncident,
  findResponse,
  hasOfferExpired,
  isAcceptance,
  isActive,
  listAudience,
} from './incident-rules';
import { getRateLimit } from './rate-limits';
import {
  ApiError,
  parseInput,
  replyJson,
  replyNoContent,
  type Routes,
  type UserRequest,
} from './routing';
import type { State, StoredResponse } from './state';
import { buildAcceptorView } from './views';

/** The user's stored response to the incident in the path, or an unsaved `offered` one. */
function getResponse({ state, user, pathIds: [incidentId] }: UserRequest): StoredResponse {
  const incident = findIncident(state, incidentId);
  if (incident?.reporter === user) throw new ApiError('own_incident');
  const storedResponse = findResponse(state, incident, user);
  if (storedResponse) return storedResponse;
  if (!incident || !listAudience(state, incident).includes(user)) throw new ApiError('not_found');
  return {
    incident,
    responder: user,
    status: 'offered',
    position: null,
    distanceM: null,
    answeredAt: state.clock.now(),
    acceptedAt: null,
    arrivedAt: null,
    hasReportedFalseAlarm: false,
  };
}

/** Appends `response`, so that `state.responses` stays in order of acceptance. */
function saveResponse(
  state: State,
  response: StoredResponse,
  changes: Partial<StoredResponse>,
): void {
  Object.assign(response, changes);
  state.responses = [...state.responses.filter((other) => other !== response), response];
}

function assertOfferOpen(state: State, { incident, responder }: StoredResponse): void {
  if (!listAudience(state, incident).includes(responder)) throw new ApiError('not_found');
  if (!isActive(incident)) throw new ApiError('incident_ended');
  if (hasOfferExpired(state, incident)) throw new ApiError('offer_expired');
}

function acceptOffer(state: State, response: StoredResponse, position: Coordinates | null): void {
  const { incident, responder } = response;
  if (isAcceptance(response)) return;
  assertOfferOpen(state, response);
  if (!incident.isTest) {
    if (position === null) throw new ApiError('position_required');
    const distanceToAlertM = computeDistanceM(roundCoordinates(incident), position);
    if (distanceToAlertM > ACCEPT_MAX_DISTANCE_M) throw new ApiError('too_far');
  }

  const otherAcceptance = findActiveAcceptance(state, responder);
  if (otherAcceptance && (incident.isTest || !otherAcceptance.incident.isTest)) {
    throw new ApiError('already_responding');
  }
  if (!incident.isTest) getRateLimit(state, 'realAccepts', responder.id).consume();
  if (otherAcceptance) withdrawAcceptance(state, otherAcceptance);

  saveResponse(state, response, {
    status: 'accepted',
    position,
    distanceM: position && Math.round(computeDistanceM(incident, position)),
    acceptedAt: state.clock.now(),
    arrivedAt: null,
  });
  announceChange(state, incident);
  sendPushes(state, [incident.reporter], { kind: 'changed', incidentId: incident.id });
}

function declineOffer(state: State, response: StoredResponse): void {
  if (isAcceptance(response)) throw new ApiError('already_accepted');
  if (response.status !== 'offered') return;
  assertOfferOpen(state, response);
  saveResponse(state, response, { status: 'declined' });
  if (response.incident.isTest) announceChangeToReporter(state, response.incident);
}

function recordWithdrawal(state: State, response: StoredResponse): void {
  if (response.status === 'withdrawn') return;
  if (!isAcceptance(response)) throw new ApiError('not_accepted');
  withdrawAcceptance(state, response);
}

function recordArrival(state: State, response: StoredResponse): void {
  if (response.status === 'arrived') return;
  if (!isAcceptance(response)) throw new ApiError('not_accepted');
  if (!isActive(response.incident)) throw new ApiError('incident_ended');
  response.status = 'arrived';
  response.arrivedAt = state.clock.now();
  announceChange(state, response.incident);
}

const ACTIONS = { decline: declineOffer, withdraw: recordWithdrawal, arrived: recordArrival };

export const responseRoutes: Routes<UserRequest> = {
  'POST /incidents/:id/respond': (request) => {
    const { state, body } = request;
    const input = parseInput(respondRequestSchema, body);
    const response = getResponse(request);
    if (input.action !== 'accept') {
      ACTIONS[input.action](state, response);
      return replyNoContent();
    }
    const { lat, lon } = input;
    acceptOffer(state, response, lat === undefined || lon === undefined ? null : { lat, lon });
    return replyJson(buildAcceptorView(state, response));
  },

  'POST /incidents/:id/false-alarm': ({ state, user, pathIds: [incidentId] }) => {
    const response = findResponse(state, findIncident(state, incidentId), user);
    if (!response || response.acceptedAt === null) throw new ApiError('not_found');
    response.hasReportedFalseAlarm = true;
    return replyNoContent();
  },
};
