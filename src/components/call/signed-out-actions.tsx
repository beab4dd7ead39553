import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { useFixOnFocus } from '@/hooks/use-fix-on-focus';

import { DirectCallButton } from './direct-call-button';

/** Keeps the emergency call and the Instructions on offer before the user has signed in. */
export function SignedOutActions(): ReactElement {
  const { t } = useTranslation();
  useFixOnFocus();
  return (
    <View className="flex-row flex-wrap items-start gap-2">
      <View className="shrink grow">
        <DirectCallButton variant="destructive" />
      </View>
      <Button
        label={t('home.links.instructions')}
        icon={BookOpen}
        variant="secondary"
        className="shrink grow"
        onPress={() => router.push('/instructions')}
      />
    </View>
  );
}
