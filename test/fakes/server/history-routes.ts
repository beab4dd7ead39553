import type { HistoryEntry } from '@nearhand/domain/contract/history';
import { INCIDENT_RETENTION_MS } from '@nearhand/domain/limits';

import { deleteIncident } from './incident-lifecycle';
import { findResponse, isActive, listAcceptances, listRetainedIncidents } from './incident-rules';
import { ApiError, replyJson, replyNoContent, type Routes, type UserRequest } from './routing';
import { type State, type StoredIncident, type StoredUser, toTimestamp } from './state';

/** The retained incidents that `user` reported or answered, newest first. */
function listHistoryIncidents(state: State, user: StoredUser): StoredIncident[] {
  return listRetainedIncidents(state)
    .filter((incident) => incident.reporter === user || findResponse(state, incident, user))
    .reverse();
}

function buildEntry(state: State, incident: StoredIncident, user: StoredUser): HistoryEntry {
  const response = findResponse(state, incident, user);
  return {
    id: incident.id,
    role: response ? 'responder' : 'reporter',
    isTest: incident.isTest,
    status: incident.status,
    responseStatus: response?.status ?? null,
    acceptedCount: response ? null : listAcceptances(state, incident).length,
    createdAt: toTimestamp(incident.createdAt),
    purgeAt: toTimestamp(incident.createdAt + INCIDENT_RETENTION_MS),
  };
}

export const historyRoutes: Routes<UserRequest> = {
  'GET /history': ({ state, user }) => {
    const incidents = listHistoryIncidents(state, user);
    return replyJson({ entries: incidents.map((incident) => buildEntry(state, incident, user)) });
  },

  'DELETE /history/:id': ({ state, user, pathIds: [incidentId] }) => {
    const incident = listHistoryIncidents(state, user).find(({ id }) => id === incidentId);
    if (!incident) throw new ApiError('not_found');
    if (isActive(incident)) throw new ApiError('incident_active');

    const response = findResponse(state, incident, user);
    if (response) state.responses = state.responses.filter((other) => other !== response);
    else deleteIncident(state, incident);
    return replyNoContent();
  },
};
