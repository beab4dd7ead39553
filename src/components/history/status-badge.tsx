import type { IncidentStatus } from '@nearhand/domain/contract/statuses';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Radio from 'lucide-react-native/icons/radio';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';

const STATUS_STYLES = {
  active: { icon: Radio, tone: 'emergency' },
  closed: { icon: CircleCheck, tone: 'success' },
  cancelled: { icon: CircleX, tone: 'neutral' },
  expired: { icon: TimerOff, tone: 'neutral' },
} as const;

interface StatusBadgeProps {
  status: IncidentStatus;
  isTest: boolean;
}

/** A test alarm's status has no colour, so that it never looks like a real alert's. */
export function StatusBadge({ status, isTest }: StatusBadgeProps): ReactElement {
  const { t } = useTranslation();
  const { icon, tone } = STATUS_STYLES[status];
  return (
    <Badge label={t(`history.status.${status}`)} icon={icon} tone={isTest ? 'neutral' : tone} />
  );
}
