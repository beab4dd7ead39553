import Phone from 'lucide-react-native/icons/phone';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, type ButtonVariant } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field-error';
import { useCallTarget } from '@/hooks/use-call-target';
import { useFormatters } from '@/hooks/use-formatters';
import { useRuntime } from '@/hooks/use-runtime';

interface DirectCallButtonProps {
  variant: ButtonVariant;
  size?: 'medium' | 'large';
}

/** Opens the dialer without raising an alert, on screens that have no Emergency button. */
export function DirectCallButton({ variant, size }: DirectCallButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { dialer } = useRuntime().services;
  const { formatLeftToRight } = useFormatters();
  const { isTest, number } = useCallTarget();
  const [hasFailed, setHasFailed] = useState(false);
  if (number === null) return null;

  const values = { number: formatLeftToRight(number) };
  return (
    <View className="gap-2">
      <Button
        label={t('alert.call.callNumber', values)}
        icon={Phone}
        variant={isTest ? 'test' : variant}
        size={size}
        className="px-2"
        onPress={() => {
          setHasFailed(false);
          dialer.open(number).catch(() => setHasFailed(true));
        }}
      />
      {hasFailed ? <FieldError message={t('alert.notices.dialerFailed', values)} /> : null}
    </View>
  );
}
