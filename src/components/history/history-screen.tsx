import type { HistoryEntry } from '@nearhand/domain/contract/history';
import { MINUTE_MS } from '@nearhand/domain/duration';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TabScreen } from '@/components/shell/tab-screen';
import { ConfirmRequestSheet } from '@/components/ui/confirm-request-sheet';
import {
  QueryPlaceholder,
  RefreshButton,
  RefreshFailureNotice,
} from '@/components/ui/query-states';
import { StateView } from '@/components/ui/state-view';
import { Text } from '@/components/ui/text';
import { VirtualList } from '@/components/ui/virtual-list';
import { useIsScreenOpen } from '@/hooks/use-is-screen-open';
import { useNow } from '@/hooks/use-now';

import { HistoryCard } from './history-card';
import { useEntryDeletion, useHistoryQuery } from './use-history';

function HistoryContent({ isOpen }: { isOpen: boolean }): ReactElement {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS, { isPaused: !isOpen });
  const query = useHistoryQuery(isOpen);
  const entries = query.data?.entries;
  const deleteEntry = useEntryDeletion();
  const [entryToDelete, setEntryToDelete] = useState<HistoryEntry | null>(null);

  const renderItem = useCallback(
    ({ item }: { item: HistoryEntry }) => (
      <HistoryCard entry={item} now={now} onDelete={setEntryToDelete} />
    ),
    [now],
  );

  function renderContent(): ReactElement {
    if (entries === undefined) {
      return <QueryPlaceholder query={query} failureTitle={t('history.loadFailed')} />;
    }
    if (entries.length === 0) {
      return (
        <>
          <RefreshFailureNotice query={query} />
          <StateView
            icon={Clock}
            title={t('history.empty.title')}
            message={t('history.empty.message')}
          />
        </>
      );
    }
    return (
      <VirtualList
        data={entries}
        renderItem={renderItem}
        keyExtractor={({ id }) => id}
        onRefresh={query.refetch}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <RefreshFailureNotice query={query} />
            <Text color="muted">{t('history.explanation')}</Text>
          </View>
        }
      />
    );
  }

  return (
    <>
      <TabScreen
        title={t('common.tabs.history')}
        layout={entries?.length ? 'fill' : 'scroll'}
        headerAction={<RefreshButton query={query} />}
      >
        {renderContent()}
      </TabScreen>
      {entryToDelete ? (
        <ConfirmRequestSheet
          title={t('history.delete.title')}
          message={t(`history.delete.message.${entryToDelete.role}`)}
          confirmLabel={t('history.delete.confirm')}
          onConfirm={() => deleteEntry(entryToDelete.id)}
          onClose={() => setEntryToDelete(null)}
        />
      ) : null}
    </>
  );
}

export function HistoryScreen(): ReactElement {
  const isOpen = useIsScreenOpen('/history');
  return useMemo(() => <HistoryContent isOpen={isOpen} />, [isOpen]);
}
