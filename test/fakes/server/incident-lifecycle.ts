import type { EndedStatus } from '@nearhand/domain/contract/statuses';

import { sendPushes, sendToStreams } from './events';
import { isActive, listAcceptances, listAudience } from './incident-rules';
import type { State, StoredIncident, StoredResponse, StoredUser } from './state';
import { buildAlertData } from './views';

function listAcceptors(state: State, incident: StoredIncident): StoredUser[] {
  return listAcceptances(state, incident).map(({ responder }) => responder);
}

export function announceIncident(state: State, incident: StoredIncident): void {
  const audience = listAudience(state, incident);
  const payload = { kind: 'alert', ...buildAlertData(incident) } as const;
  incident.askedCount = audience.length;
  sendToStreams(state, audience, payload);
  sendPushes(state, audience, payload);
}

export function announceChange(state: State, incident: StoredIncident): void {
  const recipients = [incident.reporter, ...listAcceptors(state, incident)];
  sendToStreams(state, recipients, { kind: 'changed', incidentId: incident.id });
}

export function announceChangeToReporter(state: State, incident: StoredIncident): void {
  sendToStreams(state, [incident.reporter], { kind: 'changed', incidentId: incident.id });
}

/** Does nothing if the incident has ended. */
export function withdrawAcceptance(state: State, acceptance: StoredResponse): void {
  if (!isActive(acceptance.incident)) return;
  acceptance.status = 'withdrawn';
  acceptance.position = null;
  announceChange(state, acceptance.incident);
}

/** Does nothing if `incident` has already ended. */
export function endIncident(state: State, incident: StoredIncident, status: EndedStatus): void {
  if (!isActive(incident)) return;
  incident.status = status;
  incident.endedAt = state.clock.now();
  incident.note = null;
  for (const acceptance of listAcceptances(state, incident)) acceptance.position = null;

  const acceptors = listAcceptors(state, incident);
  const recipients = [...listAudience(state, incident), ...acceptors];
  const payload = { kind: 'ended', incidentId: incident.id, status } as const;
  sendToStreams(state, recipients, payload);
  announceChange(state, incident);
  sendPushes(state, status === 'expired' ? acceptors : recipients, payload);
}

export function deleteIncident(state: State, incident: StoredIncident): void {
  state.incidents = state.incidents.filter((other) => other !== incident);
  state.responses = state.responses.filter((response) => response.incident !== incident);
}
