import { SECOND_MS } from '@nearhand/domain/duration';
import Phone from 'lucide-react-native/icons/phone';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getAlertAppearance } from '@/components/ui/alert-appearance';
import { Button } from '@/components/ui/button';
import { PinnedContent } from '@/components/ui/font-scale-limit';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useFormatters } from '@/hooks/use-formatters';
import { useNow } from '@/hooks/use-now';
import { useRuntime } from '@/hooks/use-runtime';
import { formatElapsedTime } from '@/lib/i18n/formatters';
import type { ColorToken } from '@/lib/theme/colors';
import { listCallNumbers } from '@/stores/alert/call-numbers';
import { isTestAlarm, type RunningAlert } from '@/stores/alert/running-alert';

import { CallHelpSheet } from './call-help-sheet';

function ElapsedTime({ since, color }: { since: number; color: ColorToken }): ReactElement {
  const { t } = useTranslation();
  const time = formatElapsedTime(useNow(SECOND_MS) - since);
  return (
    <View
      accessible
      role="timer"
      aria-label={t('alert.call.elapsed', { time })}
      className="flex-row items-center gap-1"
    >
      <Icon as={Timer} color={color} size={18} />
      <Text variant="label" color={color} style={{ fontVariant: ['tabular-nums'] }}>
        {time}
      </Text>
    </View>
  );
}

export function CallCard({ alert }: { alert: RunningAlert }): ReactElement {
  const { t } = useTranslation();
  const { formatCountry, formatLeftToRight } = useFormatters();
  const { openDialer } = useRuntime().alert;
  const [isHelpOpen, setIsHelpOpen] = useState(false);

  const isTest = isTestAlarm(alert);
  const color = getAlertAppearance(isTest).content;
  const timer = <ElapsedTime since={alert.raisedAt} color={color} />;
  const { primary, nearby, alternatives } = listCallNumbers(alert);
  const helpTitle = t(
    alternatives.length > 0 ? 'alert.call.helpWithNumbers' : 'alert.call.hangUpTitle',
  );
  const callLabel =
    alert.call?.number === primary
      ? t('alert.call.callAgain')
      : t('alert.call.callNumber', { number: formatLeftToRight(primary) });

  function describeNumber(): string {
    const { country } = alert.countryResolution;
    if (isTest) return t('alert.call.testNumber');
    if (country === null) return t('alert.call.emergencyNumber');
    return t('alert.call.ambulance', { country: formatCountry(country) });
  }

  return (
    <View className={`gap-2 rounded-xl px-4 pt-3 ${isTest ? 'bg-test' : 'bg-emergency'}`}>
      <PinnedContent>
        {/* The timer shares the shorter line: a test number is long, and its label short. */}
        <View>
          <View className="flex-row items-center justify-between gap-3">
            <Text variant="label" color={color}>
              {describeNumber()}
            </Text>
            {isTest ? timer : null}
          </View>
          <View className="flex-row items-center justify-between gap-3">
            <Text variant="figure" size={isTest ? 24 : 36} allowFontScaling={false} color={color}>
              {formatLeftToRight(primary)}
            </Text>
            {isTest ? null : timer}
          </View>
        </View>
        <Button label={callLabel} icon={Phone} variant={color} size="large" onPress={openDialer} />
        {nearby.map(({ country, number }) => (
          <Button
            key={number}
            label={t('alert.call.callCountry', {
              number: formatLeftToRight(number),
              country: formatCountry(country),
            })}
            icon={Phone}
            variant={color}
            onPress={() => openDialer(number)}
          />
        ))}
        <View>
          <Text color={color} align="center">
            {t('alert.call.instruction')}
          </Text>
          <Touchable
            onPress={() => setIsHelpOpen(true)}
            className="min-h-12 justify-center rounded-xl py-2 web:-outline-offset-4"
          >
            <Text
              variant="caption"
              weight="semibold"
              color={color}
              align="center"
              className="underline"
            >
              {helpTitle}
            </Text>
          </Touchable>
        </View>
      </PinnedContent>
      <CallHelpSheet
        isOpen={isHelpOpen}
        onClose={() => setIsHelpOpen(false)}
        title={helpTitle}
        alternatives={alternatives}
      />
    </View>
  );
}
