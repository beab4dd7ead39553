import { INCIDENT_RETENTION_MS, OFFER_TTL_MS } from '@nearhand/domain/limits';

import type { State, StoredIncident, StoredResponse, StoredUser } from './state';

export function isActive(incident: StoredIncident): boolean {
  return incident.status === 'active';
}

/** Whether the offers reached their time limit before the incident ended. */
export function hasOfferExpired(state: State, incident: StoredIncident): boolean {
  return (incident.endedAt ?? state.clock.now()) >= incident.createdAt + OFFER_TTL_MS;
}

export function isAcceptance({ status }: StoredResponse): boolean {
  return status === 'accepted' || status === 'arrived';
}

export function listRetainedIncidents(state: State): StoredIncident[] {
  const now = state.clock.now();
  return state.incidents.filter(({ createdAt }) => now < createdAt + INCIDENT_RETENTION_MS);
}

export function findIncident(state: State, id: string | undefined): StoredIncident | undefined {
  return listRetainedIncidents(state).find((incident) => incident.id === id);
}

export function findResponse(
  state: State,
  incident: StoredIncident | undefined,
  user: StoredUser,
): StoredResponse | undefined {
  return state.responses.find(
    (response) => response.incident === incident && response.responder === user,
  );
}

export function listAcceptances(state: State, incident: StoredIncident): StoredResponse[] {
  return state.responses.filter((response) => response.incident === incident).filter(isAcceptance);
}

export function findActiveAcceptance(state: State, user: StoredUser): StoredResponse | undefined {
  return state.responses
    .filter(isAcceptance)
    .find(({ responder, incident }) => responder === user && isActive(incident));
}

export function listActiveIncidents(state: State, reporter: StoredUser): StoredIncident[] {
  return state.incidents.filter((incident) => incident.reporter === reporter && isActive(incident));
}

/** The users who are asked, by their current settings and memberships. */
export function listAudience(state: State, incident: StoredIncident): StoredUser[] {
  if (incident.isTest) return incident.reporter.group.members;
  return state.users.filter(
    (user) =>
      user !== incident.reporter &&
      user.isResponder &&
      incident.audienceCountries.some((country) => country === user.responderCountry),
  );
}

export function listOpenOffers(state: State, user: StoredUser): StoredIncident[] {
  return state.incidents.filter(
    (incident) =>
      isActive(incident) &&
      !hasOfferExpired(state, incident) &&
      listAudience(state, incident).includes(user) &&
      !findResponse(state, incident, user),
  );
}
