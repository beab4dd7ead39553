import type { Groups, JoinedGroup } from '@nearhand/domain/contract/groups';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { ignoreNotFound } from '@/api/api-error';
import { useRuntime } from '@/hooks/use-runtime';

import type { Membership } from './group-list-items';

const GROUPS_QUERY_KEY = ['groups'];

export function useGroupsQuery(isScreenOpen: boolean): UseQueryResult<Groups> {
  return useQuery({
    queryKey: GROUPS_QUERY_KEY,
    queryFn: useRuntime().api.groups.listGroups,
    subscribed: isScreenOpen,
  });
}

interface GroupActions {
  joinGroup(code: string): Promise<JoinedGroup>;
  renewJoinCode(groupId: string): Promise<void>;
  endMembership(membership: Membership): Promise<void>;
}

/** Each action writes the server's answer to the cache, so that the screen changes at once. */
export function useGroupActions(): GroupActions {
  const { api, queryClient } = useRuntime();

  async function updateCache(buildPatch: (groups: Groups) => Partial<Groups>): Promise<void> {
    // A refetch that started before the change would undo it.
    await queryClient.cancelQueries({ queryKey: GROUPS_QUERY_KEY });
    queryClient.setQueryData<Groups>(
      GROUPS_QUERY_KEY,
      (groups) => groups && { ...groups, ...buildPatch(groups) },
    );
  }

  return {
    async joinGroup(code) {
      const group = await api.groups.joinGroup(code);
      await updateCache(({ joined }) => ({
        joined: [...joined.filter(({ id }) => id !== group.id), group],
      }));
      return group;
    },
    async renewJoinCode(groupId) {
      const own = await api.groups.renewJoinCode(groupId);
      await updateCache(() => ({ own }));
    },
    async endMembership({ section, groupId, userId }) {
      await api.groups.removeMember(groupId, userId).catch(ignoreNotFound);
      await updateCache(({ own, joined }) =>
        section === 'joined'
          ? { joined: joined.filter(({ id }) => id !== groupId) }
          : { own: { ...own, members: own.members.filter((member) => member.userId !== userId) } },
      );
    },
  };
}
