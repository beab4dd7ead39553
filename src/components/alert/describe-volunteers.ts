import type { TFunction } from 'i18next';

import { describeError } from '@/lib/i18n/describe-error';
import type { ColorToken } from '@/lib/theme/colors';
import { isTestAlarm, type RunningAlert } from '@/stores/alert/running-alert';
import { getVolunteerStatus } from '@/stores/alert/volunteer-status';

interface VolunteerSummary {
  title: string;
  message: string;
  color: ColorToken;
}

export function describeVolunteers(t: TFunction, alert: RunningAlert): VolunteerSummary {
  const status = getVolunteerStatus(alert);
  const mode = isTestAlarm(alert) ? 'Test' : 'Real';
  const askedMessage = t(`alert.volunteers.asked${mode}`, {
    count: alert.incident?.askedCount ?? 0,
  });

  switch (status) {
    case 'locating':
    case 'uploading':
    case 'noPosition':
    case 'queued':
      return {
        title: t(`alert.volunteers.${status}.title`),
        message: t(`alert.volunteers.${status}.message`),
        color: status === 'locating' || status === 'uploading' ? 'content' : 'warningContent',
      };
    case 'refused':
    case 'abandoned':
      return {
        title: t('alert.volunteers.notReached'),
        message:
          status === 'refused' ? describeError(t, alert.refusal) : t('alert.volunteers.abandoned'),
        color: 'warningContent',
      };
    case 'noneAsked':
      return {
        title: t('alert.volunteers.noneAsked'),
        message: t(`alert.volunteers.noneAsked${mode}`),
        color: 'content',
      };
    case 'noneAccepted':
      return { title: t('alert.volunteers.noneAccepted'), message: askedMessage, color: 'content' };
    case 'accepted':
      return {
        title: t('alert.volunteers.accepted', { count: alert.incident?.acceptedCount ?? 0 }),
        message: askedMessage,
        color: 'successContent',
      };
  }
}
