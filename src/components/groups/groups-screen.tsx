import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TabScreen } from '@/components/shell/tab-screen';
import {
  QueryPlaceholder,
  RefreshButton,
  RefreshFailureNotice,
} from '@/components/ui/query-states';
import { Text } from '@/components/ui/text';
import { VirtualList } from '@/components/ui/virtual-list';
import { useIsScreenOpen } from '@/hooks/use-is-screen-open';
import { useProfile } from '@/hooks/use-profile';

import { EndMembershipSheet } from './end-membership-sheet';
import {
  buildGroupListItems,
  getGroupListItemKey,
  type GroupListItem,
  type Membership,
} from './group-list-items';
import { MembershipRow, SectionHeadingRow } from './group-list-rows';
import { JoinForm } from './join-form';
import { OwnGroupCard } from './own-group-card';
import { useGroupsQuery } from './use-groups';

function GroupsContent({ isOpen }: { isOpen: boolean }): ReactElement {
  const { t } = useTranslation();
  const userId = useProfile()?.id;
  const query = useGroupsQuery(isOpen);
  const groups = query.data;
  const [membershipToEnd, setMembershipToEnd] = useState<Membership | null>(null);

  const items = useMemo(
    () => (groups && userId ? buildGroupListItems(groups, userId) : []),
    [groups, userId],
  );
  const renderItem = useCallback(
    ({ item }: { item: GroupListItem }) =>
      item.type === 'heading' ? (
        <SectionHeadingRow {...item} />
      ) : (
        <MembershipRow membership={item} onEnd={setMembershipToEnd} />
      ),
    [],
  );

  return (
    <TabScreen
      title={t('common.tabs.groups')}
      layout={groups ? 'fill' : 'scroll'}
      headerAction={<RefreshButton query={query} />}
    >
      {groups ? (
        <VirtualList
          data={items}
          renderItem={renderItem}
          keyExtractor={getGroupListItemKey}
          getItemType={(item) => item.type}
          onRefresh={query.refetch}
          ListHeaderComponent={
            <View className="gap-3">
              <RefreshFailureNotice query={query} />
              <Text color="muted">{t('groups.explanation')}</Text>
              <OwnGroupCard group={groups.own} />
              <JoinForm joinedGroups={groups.joined} />
            </View>
          }
        />
      ) : (
        <QueryPlaceholder query={query} failureTitle={t('groups.loadFailed')} />
      )}
      {membershipToEnd ? (
        <EndMembershipSheet membership={membershipToEnd} onClose={() => setMembershipToEnd(null)} />
      ) : null}
    </TabScreen>
  );
}

export function GroupsScreen(): ReactElement {
  const isOpen = useIsScreenOpen('/groups');
  return useMemo(() => <GroupsContent isOpen={isOpen} />, [isOpen]);
}
