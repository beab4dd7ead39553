import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SlideScreen } from '@/components/slides/slide-screen';
import { UnknownGuideScreen } from '@/components/slides/unknown-guide-screen';
import { navigateBack } from '@/lib/navigation';

import { INSTRUCTION_TOPICS } from './instruction-topics';

export function InstructionTopicScreen(): ReactElement {
  const { t } = useTranslation();
  const parameters = useLocalSearchParams<{ topic: string }>();
  const topic = INSTRUCTION_TOPICS.find(({ id }) => id === parameters.topic);
  if (!topic)
    return <UnknownGuideScreen title={t('instructions.title')} listHref="/instructions" />;

  return (
    <SlideScreen
      key={topic.id}
      title={t(`instructions.topics.${topic.id}.title`)}
      onBack={navigateBack}
      slides={topic.steps.map(({ name, scene }) => ({
        scene,
        title: t(`instructions.steps.${name}.title`),
        text: t(`instructions.steps.${name}.text`),
      }))}
      finishAction={{ label: t('instructions.slides.done'), onPress: navigateBack }}
    />
  );
}
