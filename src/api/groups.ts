import {
  type Groups,
  groupsSchema,
  type JoinedGroup,
  joinedGroupSchema,
  type OwnGroup,
  ownGroupSchema,
} from '@nearhand/domain/contract/groups';

import type { SendRequest } from './client';

export interface GroupsApi {
  listGroups(): Promise<Groups>;
  joinGroup(code: string): Promise<JoinedGroup>;
  renewJoinCode(groupId: string): Promise<OwnGroup>;
  removeMember(groupId: string, userId: string): Promise<void>;
}

export function createGroupsApi(send: SendRequest): GroupsApi {
  return {
    listGroups: () => send({ method: 'GET', path: '/groups', schema: groupsSchema }),
    joinGroup: (code) =>
      send({ method: 'POST', path: '/groups/join', body: { code }, schema: joinedGroupSchema }),
    renewJoinCode: (groupId) =>
      send({ method: 'POST', path: `/groups/${groupId}/code`, body: {}, schema: ownGroupSchema }),
    removeMember: (groupId, userId) =>
      send({ method: 'DELETE', path: `/groups/${groupId}/members/${userId}` }),
  };
}
