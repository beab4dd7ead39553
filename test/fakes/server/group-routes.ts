import {
  type JoinedGroup,
  joinRequestSchema,
  type OwnGroup,
} from '@nearhand/domain/contract/groups';
import { GROUP_MAX_MEMBERS } from '@nearhand/domain/limits';

import { generateJoinCode } from './accounts';
import { refreshSnapshots } from './events';
import { withdrawAcceptance } from './incident-lifecycle';
import { findActiveAcceptance } from './incident-rules';
import { getRateLimit } from './rate-limits';
import {
  ApiError,
  parseInput,
  replyJson,
  replyNoContent,
  type Routes,
  type UserRequest,
} from './routing';
import type { StoredUser } from './state';

function buildOwnGroup({ group }: StoredUser): OwnGroup {
  const members = group.members.map(({ id, firstName }) => ({ userId: id, firstName }));
  return { id: group.id, joinCode: group.joinCode, members };
}

function buildJoinedGroup(owner: StoredUser): JoinedGroup {
  return { id: owner.group.id, ownerFirstName: owner.firstName };
}

export const groupRoutes: Routes<UserRequest> = {
  'GET /groups': ({ state, user }) => {
    const owners = state.users.filter(({ group }) => group.members.includes(user));
    return replyJson({ own: buildOwnGroup(user), joined: owners.map(buildJoinedGroup) });
  },

  'POST /groups/join': ({ state, user, body }) => {
    const { code } = parseInput(joinRequestSchema, body);
    const wrongCodeLimit = getRateLimit(state, 'wrongJoinCodes', user.id);
    wrongCodeLimit.assertAvailable();

    const owner = state.users.find(({ group }) => group.joinCode === code);
    if (!owner) {
      wrongCodeLimit.consume();
      throw new ApiError('join_code_unknown');
    }
    if (owner === user) throw new ApiError('own_group');
    if (!owner.group.members.includes(user)) {
      if (owner.group.members.length >= GROUP_MAX_MEMBERS) throw new ApiError('group_full');
      owner.group.members.push(user);
      refreshSnapshots(state, user);
    }
    return replyJson(buildJoinedGroup(owner));
  },

  'POST /groups/:id/code': ({ user, pathIds: [groupId] }) => {
    if (user.group.id !== groupId) throw new ApiError('not_found');
    user.group.joinCode = generateJoinCode();
    return replyJson(buildOwnGroup(user));
  },

  'DELETE /groups/:id/members/:id': ({ state, user, pathIds: [groupId, memberId] }) => {
    const owner = state.users.find(({ group }) => group.id === groupId);
    const member = owner?.group.members.find(({ id }) => id === memberId);
    if (!owner || !member || ![owner, member].includes(user)) throw new ApiError('not_found');

    owner.group.members = owner.group.members.filter((other) => other !== member);
    const acceptance = findActiveAcceptance(state, member);
    if (acceptance?.incident.isTest && acceptance.incident.reporter === owner) {
      withdrawAcceptance(state, acceptance);
    }
    refreshSnapshots(state, member);
    return replyNoContent();
  },
};
