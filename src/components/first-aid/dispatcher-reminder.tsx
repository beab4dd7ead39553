import Headset from 'lucide-react-native/icons/headset';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

export function DispatcherReminder(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center justify-center gap-2 bg-subtle px-2 py-1.5">
      <Icon as={Headset} color="primary" size={16} />
      <Text variant="caption" weight="semibold" color="primary">
        {t('firstAid.dispatcherFirst')}
      </Text>
    </View>
  );
}
