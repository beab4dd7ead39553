import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';

const LINKS = [
  { labelKey: 'home.links.instructions', path: '/instructions' },
  { labelKey: 'common.tabs.settings', path: '/settings' },
  { labelKey: 'home.links.donate', path: '/donate' },
] as const;

export function HomeLinks(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap justify-around">
      {LINKS.map(({ labelKey, path }) => (
        <Button
          key={path}
          label={t(labelKey)}
          variant="ghost"
          className="shrink px-1"
          onPress={() => router.navigate(path)}
        />
      ))}
    </View>
  );
}
