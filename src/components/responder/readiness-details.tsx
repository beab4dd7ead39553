import { HOUR_MS } from '@nearhand/domain/duration';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Moon from 'lucide-react-native/icons/moon';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import { useProfile } from '@/hooks/use-profile';
import type { Readiness } from '@/hooks/use-readiness';
import { useRuntime } from '@/hooks/use-runtime';
import type { QuietPeriod } from '@/stores/responder/quiet-time';

import { ReadinessNotice } from './readiness-notice';
import { describeQuietPeriod } from './readiness-texts';

/** All under a day, so that the end's time of day is unambiguous. The switch covers longer ones. */
const PAUSE_DURATIONS_HOURS = [1, 4, 12];

function QuietPeriodNotice({ period }: { period: QuietPeriod }): ReactElement {
  const { t } = useTranslation();
  const { quietTime } = useRuntime().responder;
  const actions = {
    paused: { label: t('responder.sheet.resume'), onPress: quietTime.resumeRequests },
    quietHours: {
      label: t('responder.sheet.endQuietHours'),
      onPress: () => quietTime.setQuietHoursEnabled(false),
    },
  };
  return (
    <Notice
      tone="neutral"
      icon={Moon}
      title={describeQuietPeriod(t, useFormatters(), period)}
      message={t('responder.sheet.quiet')}
      action={actions[period.reason]}
    />
  );
}

function PauseOptions(): ReactElement {
  const { t } = useTranslation();
  const { quietTime } = useRuntime().responder;
  return (
    <View role="group" aria-label={t('responder.sheet.pause')} className="mt-1 gap-2">
      <Text variant="label" headingLevel={3}>
        {t('responder.sheet.pause')}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {PAUSE_DURATIONS_HOURS.map((hours) => (
          <Button
            key={hours}
            label={t('responder.sheet.hours', { count: hours })}
            variant="secondary"
            className="grow px-2"
            onPress={() => quietTime.pauseRequests(hours * HOUR_MS)}
          />
        ))}
      </View>
    </View>
  );
}

function PrivacySummary(): ReactElement {
  const { t } = useTranslation();
  const { formatCountry } = useFormatters();
  const country = useProfile()?.responderCountry;
  return (
    <View className="mt-1 gap-1">
      <Text variant="label" headingLevel={3}>
        {t('responder.sheet.privacyTitle')}
      </Text>
      <Text variant="caption" color="muted">
        {t('responder.sheet.privacy')}
      </Text>
      {country ? (
        <Text variant="caption" weight="semibold" color="muted">
          {t('responder.sheet.country', { country: formatCountry(country) })}
        </Text>
      ) : null}
    </View>
  );
}

/** The content of the readiness sheet. */
export function ReadinessDetails({ problems, quietPeriod, isConnecting }: Readiness): ReactElement {
  const { t } = useTranslation();
  const { sounds } = useRuntime().services;
  const isReady = problems.length === 0 && quietPeriod === null && !isConnecting;

  return (
    <>
      {isReady ? (
        <Notice tone="success" icon={CircleCheck} message={t('responder.sheet.ready')} />
      ) : null}
      {quietPeriod ? <QuietPeriodNotice period={quietPeriod} /> : null}
      {problems.map((problem) => (
        <ReadinessNotice key={problem.name} problem={problem} />
      ))}
      <Button
        label={t('responder.sheet.playAlarm')}
        variant="secondary"
        icon={Volume2}
        onPress={() => sounds.play('realAlert')}
      />
      {quietPeriod ? null : <PauseOptions />}
      <PrivacySummary />
    </>
  );
}
