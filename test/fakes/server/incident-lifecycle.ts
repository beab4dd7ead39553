import { sendPushes, sendToStreams } from './events';
import { isActive, listAcceptances, listAudience } from './incident-rules';
import type { State, StoredIncident, StoredUser } from './state';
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

/** Does nothing if `incident` has already ended. */
export function endIncident(
  state: State,
  incident: StoredIncident,
  status: 'cancelled' | 'closed',
): void {
  if (!isActive(state, incident)) return;
  incident.status = status;
  incident.note = null;

  const recipients = [...listAudience(state, incident), ...listAcceptors(state, incident)];
  const payload = { kind: 'ended', incidentId: incident.id, status } as const;
  sendToStreams(state, [incident.reporter, ...recipients], payload);
  sendPushes(state, recipients, payload);
}

export function deleteIncident(state: State, incident: StoredIncident): void {
  state.incidents = state.incidents.filter((other) => other !== incident);
  state.responses = state.responses.filter((response) => response.incident !== incident);
}
