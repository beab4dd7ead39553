import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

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
        <Touchable
          key={path}
          onPress={() => router.navigate(path)}
          className="min-h-12 min-w-12 shrink justify-center rounded-xl px-1.5"
        >
          <Text variant="caption" weight="semibold" color="primary" align="center">
            {t(labelKey)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
