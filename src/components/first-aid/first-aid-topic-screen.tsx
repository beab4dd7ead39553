import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SlideScreen } from '@/components/slides/slide-screen';
import { UnknownGuideScreen } from '@/components/slides/unknown-guide-screen';
import { useScreenAwake } from '@/hooks/use-screen-awake';
import { navigateBack } from '@/lib/navigation';

import { CprLinks } from './cpr-links';
import { DispatcherReminder } from './dispatcher-reminder';
import { FIRST_AID_TOPICS } from './first-aid-topics';
import { MetronomeButton } from './metronome-button';

export function FirstAidTopicScreen(): ReactElement {
  const { t } = useTranslation();
  const parameters = useLocalSearchParams<{ topic: string }>();
  // The reader's hands are on the patient, so the screen must not lock.
  useScreenAwake();
  const topic = FIRST_AID_TOPICS.find(({ id }) => id === parameters.topic);
  if (!topic) return <UnknownGuideScreen title={t('firstAid.title')} listHref="/first-aid" />;

  return (
    <SlideScreen
      key={topic.id}
      banner={<DispatcherReminder />}
      title={t(`firstAid.topics.${topic.id}.title`)}
      onBack={navigateBack}
      slides={topic.steps.map(({ name, cprTopicIds, ...slide }) => ({
        ...slide,
        title: t(`firstAid.steps.${name}.title`),
        text: t(`firstAid.steps.${name}.text`),
        details: cprTopicIds ? <CprLinks topicIds={cprTopicIds} /> : null,
      }))}
      finishAction={{ label: t('instructions.slides.done'), onPress: navigateBack }}
      secondaryActions={
        topic.metronomeMode ? (
          <MetronomeButton mode={topic.metronomeMode} variant="secondary" />
        ) : null
      }
    />
  );
}
