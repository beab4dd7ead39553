import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';

import type { FirstAidTopic } from './first-aid-topics';

export function CprLinks({ topicIds }: { topicIds: FirstAidTopic['id'][] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      {topicIds.map((id) => (
        <Button
          key={id}
          label={t(`firstAid.topics.${id}.title`)}
          variant="secondary"
          onPress={() => router.replace(`/first-aid/${id}`)}
        />
      ))}
    </View>
  );
}
