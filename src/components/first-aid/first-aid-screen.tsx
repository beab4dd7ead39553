import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { navigateBack } from '@/lib/navigation';

import { DispatcherReminder } from './dispatcher-reminder';
import { OTHER_TOPICS, RESUSCITATION_TOPICS } from './first-aid-topics';
import { MetronomeButton } from './metronome-button';
import { TopicList } from './topic-list';

export function FirstAidScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      banner={<DispatcherReminder />}
      title={t('firstAid.title')}
      onBack={navigateBack}
      footer={<MetronomeButton mode="continuous" variant="primary" />}
    >
      <TopicList title={t('firstAid.cprHeading')} topics={RESUSCITATION_TOPICS} />
      <TopicList title={t('firstAid.otherHeading')} topics={OTHER_TOPICS} />
      <Text variant="caption" color="muted">
        {t('firstAid.basis')}
      </Text>
    </Screen>
  );
}
