import type { ReporterView, ResponderSummary } from '@nearhand/domain/contract/incident-views';
import type { ResponseStatus } from '@nearhand/domain/contract/statuses';
import type { LucideIcon } from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import Footprints from 'lucide-react-native/icons/footprints';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconCircle } from '@/components/ui/icon-circle';
import { Text } from '@/components/ui/text';
import { type Tone, TONES } from '@/components/ui/tones';
import { useFormatters } from '@/hooks/use-formatters';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { formatElapsedTime } from '@/lib/i18n/formatters';

const STATUS_STYLES: Record<ResponseStatus, { icon: LucideIcon; tone: Tone }> = {
  offered: { icon: BellRing, tone: 'neutral' },
  accepted: { icon: Footprints, tone: 'success' },
  arrived: { icon: Check, tone: 'success' },
  declined: { icon: X, tone: 'neutral' },
  withdrawn: { icon: Undo2, tone: 'neutral' },
  timedOut: { icon: TimerOff, tone: 'neutral' },
};

interface ResponderRowProps {
  responder: ResponderSummary;
  /** A test adds the times to answer and to arrive, for the drill report. */
  incident: Pick<ReporterView, 'isTest' | 'status'>;
}

export const ResponderRow = memo(function ResponderRow({
  responder,
  incident,
}: ResponderRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { isNarrow } = useWindowLayout();
  const { firstName, distanceM, task, answeredAfterMs, arrivedAfterMs } = responder;
  // The server also calls an offer `withdrawn` when the incident ended before any answer.
  const isUnanswered = responder.status === 'withdrawn' && answeredAfterMs === null;
  const status = isUnanswered ? 'timedOut' : responder.status;
  const { icon, tone } = STATUS_STYLES[status];
  const hasStoodDown = status === 'accepted' && incident.status !== 'active';

  const details: string[] = [];
  if (task !== null) details.push(t(`drill.tasks.${task}`));
  if (distanceM !== null && status === 'accepted') {
    details.push(t('drill.distance', { distance: formatDistance(distanceM) }));
  }
  if (incident.isTest && answeredAfterMs !== null) {
    details.push(t('drill.answeredAfter', { time: formatElapsedTime(answeredAfterMs) }));
  }
  if (incident.isTest && arrivedAfterMs !== null) {
    details.push(t('drill.arrivedAfter', { time: formatElapsedTime(arrivedAfterMs) }));
  }

  return (
    <View accessible className="flex-row gap-3">
      {isNarrow ? null : <IconCircle icon={icon} tone={tone} />}
      <View className="flex-1 justify-center">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Text variant="label">{firstName ?? t('common.unnamed')}</Text>
          <Text variant="caption" weight="semibold" color={TONES[tone].content}>
            {t(`drill.statuses.${hasStoodDown ? 'stoodDown' : status}`)}
          </Text>
        </View>
        {details.map((detail) => (
          <Text key={detail} variant="caption" color="muted">
            {detail}
          </Text>
        ))}
      </View>
    </View>
  );
});
