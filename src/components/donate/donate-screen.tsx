import { useQuery } from '@tanstack/react-query';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryPlaceholder } from '@/components/ui/query-states';
import { Screen } from '@/components/ui/screen';
import { StateView } from '@/components/ui/state-view';
import { useRuntime } from '@/hooks/use-runtime';
import { navigateBack } from '@/lib/navigation';

import { PastTips } from './past-tips';
import { TipList } from './tip-list';
import { assignTipSizes } from './tip-sizes';

export function DonateScreen(): ReactElement {
  const { t } = useTranslation();
  const { donationStore } = useRuntime().services;
  const query = useQuery({
    queryKey: ['tips'],
    queryFn: () => donationStore?.listTips() ?? [],
    select: assignTipSizes,
  });
  const tips = donationStore === null ? [] : query.data;

  function renderContent(): ReactElement {
    if (tips === undefined) {
      return <QueryPlaceholder query={query} failureTitle={t('donate.loadFailed')} />;
    }
    if (tips.length === 0) {
      return (
        <StateView icon={Heart} title={t('donate.heading')} message={t('donate.unavailable')} />
      );
    }
    return (
      <>
        <View>
          <StateView icon={Heart} title={t('donate.heading')} message={t('donate.explanation')} />
        </View>
        <TipList tips={tips} />
      </>
    );
  }

  return (
    <Screen title={t('donate.title')} onBack={navigateBack}>
      {renderContent()}
      <PastTips tips={tips} />
    </Screen>
  );
}
