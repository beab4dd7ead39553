import { useLocalSearchParams } from 'expo-router';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isNotFound } from '@/api/api-error';
import { ResponderRow } from '@/components/alert/responder-row';
import { Card } from '@/components/ui/card';
import {
  QueryPlaceholder,
  RefreshButton,
  RefreshFailureNotice,
} from '@/components/ui/query-states';
import { Screen } from '@/components/ui/screen';
import { StateView } from '@/components/ui/state-view';
import { VirtualList } from '@/components/ui/virtual-list';
import { navigateBack } from '@/lib/navigation';

import { DrillSummary } from './drill-summary';
import { useDrillQuery } from './use-history';

/** How each member of the user's group answered one test alarm. */
export function DrillScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useDrillQuery(id);
  const isDeleted = isNotFound(query.error);
  const incident = isDeleted ? undefined : query.data;

  function renderContent(): ReactElement {
    if (isDeleted) {
      return (
        <StateView
          icon={ClipboardX}
          title={t('history.drill.notFound.title')}
          message={t('history.drill.notFound.message')}
        />
      );
    }
    if (incident === undefined) {
      return <QueryPlaceholder query={query} failureTitle={t('history.drill.loadFailed')} />;
    }
    return (
      <VirtualList
        data={incident.responders}
        onRefresh={query.refetch}
        renderItem={({ item }) => (
          <Card className="mb-2 p-3">
            <ResponderRow responder={item} incident={incident} />
          </Card>
        )}
        ListHeaderComponent={
          <View className="gap-3 pb-4">
            <RefreshFailureNotice query={query} />
            <DrillSummary incident={incident} />
          </View>
        }
        ListEmptyComponent={
          <StateView
            icon={Users}
            title={t('history.drill.empty.title')}
            message={t('history.drill.empty.message')}
          />
        }
      />
    );
  }

  return (
    <Screen
      title={t('history.drill.title')}
      onBack={navigateBack}
      layout={incident ? 'fill' : 'scroll'}
      headerAction={<RefreshButton query={query} />}
    >
      {renderContent()}
    </Screen>
  );
}
