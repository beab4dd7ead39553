import { computeDistanceM } from '@nearhand/domain/geo';
import { PRECISE_FIX_MAX_ACCURACY_M } from '@nearhand/domain/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useFormatters } from '@/hooks/use-formatters';
import { listCallNumbers } from '@/stores/alert/call-numbers';
import { isTestAlarm, type RunningAlert } from '@/stores/alert/running-alert';

type NoticeName =
  'dialerFailed' | 'numberChanged' | 'unknownCountry' | 'signedOut' | 'offline' | 'positionChanged';

/** Above 0 after a better fix, or when the server answered with another device's incident. */
function computePositionErrorM({ incident, position }: RunningAlert): number {
  return incident === null || position === null ? 0 : computeDistanceM(incident, position);
}

function findMostUrgentNotice(alert: RunningAlert): NoticeName | null {
  const { call, countryResolution, isIncidentStale, refusal } = alert;
  const { primary, nearby, alternatives } = listCallNumbers(alert);
  const validNumbers = [primary, ...nearby.map(({ number }) => number), ...alternatives];

  if (call?.hasFailed) return 'dialerFailed';
  if (call !== null && !validNumbers.includes(call.number)) return 'numberChanged';
  if (countryResolution.country === null && !isTestAlarm(alert)) return 'unknownCountry';
  if (isIncidentStale) return refusal?.code === 'unauthorized' ? 'signedOut' : 'offline';
  if (computePositionErrorM(alert) > PRECISE_FIX_MAX_ACCURACY_M) return 'positionChanged';
  return null;
}

export function AlertNotice({ alert }: { alert: RunningAlert }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance, formatLeftToRight } = useFormatters();
  const noticeName = findMostUrgentNotice(alert);
  if (noticeName === null) return null;

  const number = formatLeftToRight(listCallNumbers(alert).primary);
  const dialed = formatLeftToRight(alert.call?.number ?? '');
  const distance = formatDistance(computePositionErrorM(alert));
  return <Notice message={t(`alert.notices.${noticeName}`, { number, dialed, distance })} />;
}
