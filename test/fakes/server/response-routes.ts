import { respondRequestSchema } from '@nearhand/domain/contract/incident-requests';
import { computeDistanceM, type Coordinates } from '@nearhand/domain/geo';
import { ACCEPT_MAX_DISTANCE_M } from '@nearhand/domain/limits';

import { sendPushes } from './events';
import { announceChange } from './incident-lifecycle';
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
    answeredAt: state.clock.now(),
    acceptedAt: null,
    arrivedAt: null,
    hasReportedFalseAlarm: false,
  };
}

function saveResponse(
  state: State,
  response: StoredResponse,
  changes: Partial<StoredResponse>,
): void {
  Object.assign(response, changes);
  // Moving a new acceptance to the end keeps `state.responses` in order of acceptance.
  if (changes.status === 'accepted' || !state.responses.includes(response)) {
    state.responses = [...state.responses.filter((other) => other !== response), response];
  }
  announceChange(state, response.incident);
}

function assertOfferOpen(state: State, { incident }: StoredResponse): void {
  if (!isActive(state, incident)) throw new ApiError('incident_ended');
  if (hasOfferExpired(state, incident)) throw new ApiError('offer_expired');
}

function acceptOffer(state: State, response: StoredResponse, position: Coordinates | null): void {
  const { incident, responder } = response;
  if (isAcceptance(response)) return;
  assertOfferOpen(state, response);
  if (!incident.isTest) {
    if (position === null) throw new ApiError('position_required');
    if (computeDistanceM(incident, position) > ACCEPT_MAX_DISTANCE_M) throw new ApiError('too_far');
  }

  const otherAcceptance = findActiveAcceptance(state, responder);
  if (otherAcceptance && (incident.isTest || !otherAcceptance.incident.isTest)) {
    throw new ApiError('already_responding');
  }
  if (!incident.isTest) getRateLimit(state, 'realAccepts', responder.id).consume();
  if (otherAcceptance) withdrawAcceptance(state, otherAcceptance);

  saveResponse(state, response, { status: 'accepted', position, acceptedAt: state.clock.now() });
  sendPushes(state, [incident.reporter], { kind: 'changed', incidentId: incident.id });
}

function declineOffer(state: State, response: StoredResponse): void {
  if (isAcceptance(response)) throw new ApiError('already_accepted');
  if (response.status !== 'offered') return;
  assertOfferOpen(state, response);
  saveResponse(state, response, { status: 'declined' });
}

function withdrawAcceptance(state: State, response: StoredResponse): void {
  if (response.status === 'withdrawn') return;
  if (!isAcceptance(response)) throw new ApiError('not_accepted');
  if (!isActive(state, response.incident)) throw new ApiError('incident_ended');
  saveResponse(state, response, { status: 'withdrawn' });
}

function recordArrival(state: State, response: StoredResponse): void {
  if (response.status === 'arrived') return;
  if (!isAcceptance(response)) throw new ApiError('not_accepted');
  if (!isActive(state, response.incident)) throw new ApiError('incident_ended');
  saveResponse(state, response, { status: 'arrived', arrivedAt: state.clock.now() });
}

const ACTIONS = { decline: declineOffer, withdraw: withdrawAcceptance, arrived: recordArrival };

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
