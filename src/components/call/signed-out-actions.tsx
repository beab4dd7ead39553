import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useFixOnFocus } from '@/hooks/use-fix-on-focus';
import { useWindowLayout } from '@/hooks/use-window-layout';

import { DirectCallButton } from './direct-call-button';

/** Keeps the emergency call and the Instructions on offer before the user has signed in. */
export function SignedOutActions(): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useWindowLayout();
  const instructionsLink = {
    label: t('home.links.instructions'),
    onPress: () => router.navigate('/instructions'),
  };
  useFixOnFocus();
  return (
    <View className="flex-row items-start gap-2">
      <View className="shrink grow">
        <DirectCallButton variant="destructive" />
      </View>
      {isNarrow ? (
        <IconButton icon={BookOpen} variant="filled" {...instructionsLink} />
      ) : (
        <Button variant="secondary" className="grow px-2" {...instructionsLink} />
      )}
    </View>
  );
}
