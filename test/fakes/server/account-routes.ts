import { profilePatchSchema } from '@nearhand/domain/contract/profile-patch';

import { buildProfile, revokeSession, updateProfile } from './accounts';
import { announceChange, deleteIncident, endIncident } from './incident-lifecycle';
import { findActiveAcceptance } from './incident-rules';
import { parseInput, replyJson, replyNoContent, type Routes, type UserRequest } from './routing';
import type { State, StoredUser } from './state';

function deleteAccount(state: State, user: StoredUser): void {
  for (const [token, session] of state.sessionsByToken) {
    if (session.user === user) revokeSession(state, token);
  }
  for (const incident of state.incidents.filter(({ reporter }) => reporter === user)) {
    endIncident(state, incident, 'cancelled');
    deleteIncident(state, incident);
  }
  const acceptance = findActiveAcceptance(state, user);
  state.responses = state.responses.filter(({ responder }) => responder !== user);
  if (acceptance) announceChange(state, acceptance.incident);

  state.users = state.users.filter((other) => other !== user);
  for (const { group } of state.users) {
    group.members = group.members.filter((member) => member !== user);
  }
}

export const accountRoutes: Routes<UserRequest> = {
  'POST /auth/sign-out': ({ state, user, token }) => {
    if (user.pushSessionToken === token) user.pushEndpoint = null;
    revokeSession(state, token);
    return replyNoContent();
  },

  'GET /me': ({ state, user }) => replyJson(buildProfile(state, user)),

  'PATCH /me': ({ state, user, token, body }) => {
    updateProfile({ state, user, token }, parseInput(profilePatchSchema, body));
    return replyJson(buildProfile(state, user));
  },

  'DELETE /me': ({ state, user }) => {
    deleteAccount(state, user);
    return replyNoContent();
  },
};
