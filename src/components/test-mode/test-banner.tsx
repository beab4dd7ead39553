import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

export function TestBanner(): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="status" className="flex-row items-center justify-center gap-2 bg-test px-4 py-1.5">
      <Icon as={FlaskConical} color="onTest" size={20} />
      <Text weight="bold" color="onTest">
        {t('common.testBanner')}
      </Text>
    </View>
  );
}
