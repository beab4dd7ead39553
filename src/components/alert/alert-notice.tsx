import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useFormatters } from '@/hooks/use-formatters';
import { listCallNumbers } from '@/stores/alert/call-numbers';
import { isTestAlarm, type RunningAlert } from '@/stores/alert/running-alert';

type NoticeName = 'dialerFailed' | 'numberChanged' | 'unknownCountry' | 'signedOut' | 'offline';

function findMostUrgentNotice(alert: RunningAlert): NoticeName | null {
  const { call, countryResolution, isIncidentStale, refusal } = alert;
  const { primary, nearby, alternatives } = listCallNumbers(alert);
  const validNumbers = [primary, ...nearby.map(({ number }) => number), ...alternatives];

  if (call?.hasFailed) return 'dialerFailed';
  if (call !== null && !validNumbers.includes(call.number)) return 'numberChanged';
  if (countryResolution.country === null && !isTestAlarm(alert)) return 'unknownCountry';
  if (isIncidentStale) return refusal?.code === 'unauthorized' ? 'signedOut' : 'offline';
  return null;
}

export function AlertNotice({ alert }: { alert: RunningAlert }): ReactElement | null {
  const { t } = useTranslation();
  const { formatLeftToRight } = useFormatters();
  const noticeName = findMostUrgentNotice(alert);
  if (noticeName === null) return null;

  const number = formatLeftToRight(listCallNumbers(alert).primary);
  const dialed = formatLeftToRight(alert.call?.number ?? '');
  return <Notice message={t(`alert.notices.${noticeName}`, { number, dialed })} />;
}
