import type { PushPayload } from '@nearhand/domain/contract/alerts';

import { listOpenOffers } from './incident-rules';
import { type OpenStream, type State, type StoredUser, toTimestamp } from './state';
import { buildAlertData } from './views';

export function listStreams(state: State, users: StoredUser[]): OpenStream[] {
  return [...state.streams].filter(({ user }) => users.includes(user));
}

export function sendToStreams(state: State, users: StoredUser[], payload: PushPayload): void {
  for (const stream of listStreams(state, users)) stream.send(payload);
}

export function sendPushes(state: State, users: StoredUser[], payload: PushPayload): void {
  if (!state.gateways.push) return;
  for (const { pushEndpoint } of new Set(users)) {
    if (pushEndpoint === null) continue;
    const push = { endpoint: pushEndpoint, payload };
    state.pushes.push(push);
    for (const listener of state.pushListeners) listener(push);
  }
}

export function sendSnapshot(state: State, stream: OpenStream): void {
  stream.send({
    kind: 'snapshot',
    now: toTimestamp(state.clock.now()),
    alerts: listOpenOffers(state, stream.user).map(buildAlertData),
  });
}

/** Called when the set of audiences that `user` belongs to has changed. */
export function refreshSnapshots(state: State, user: StoredUser): void {
  for (const stream of listStreams(state, [user])) sendSnapshot(state, stream);
}
