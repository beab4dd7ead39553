import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import { useRuntime } from '@/hooks/use-runtime';

const HANG_UP_KEY = Platform.select({
  ios: 'alert.call.hangUpIos',
  android: 'alert.call.hangUpAndroid',
  default: 'alert.call.hangUpWeb',
} as const);

interface CallHelpSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  alternatives: string[];
}

export function CallHelpSheet({ alternatives, ...sheet }: CallHelpSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatLeftToRight } = useFormatters();
  const { openDialer } = useRuntime().alert;
  return (
    <Sheet {...sheet}>
      {alternatives.length > 0 ? <Text>{t('alert.call.alternatives')}</Text> : null}
      {alternatives.map((number) => (
        <Button
          key={number}
          label={t('alert.call.callNumber', { number: formatLeftToRight(number) })}
          icon={Phone}
          variant="emergency"
          size="large"
          onPress={() => {
            sheet.onClose();
            void openDialer(number);
          }}
        />
      ))}
      <Text>{t('alert.call.stayOnLine')}</Text>
      <Text color="muted">{t(HANG_UP_KEY)}</Text>
    </Sheet>
  );
}
