import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconCircle } from '@/components/ui/icon-circle';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

export function ThanksSheet(sheet: { isOpen: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('donate.thanks.title')}
      footer={<Button label={t('donate.thanks.dismiss')} size="large" onPress={sheet.onClose} />}
      {...sheet}
    >
      <View className="items-center gap-4 py-2">
        <IconCircle icon={Heart} tone="success" size={88} />
        <Text variant="lead" align="center">
          {t('donate.thanks.message')}
        </Text>
      </View>
    </Sheet>
  );
}
