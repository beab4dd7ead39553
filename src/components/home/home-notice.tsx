import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { PermissionNotice } from '@/components/permissions/permission-notice';
import { Notice } from '@/components/ui/notice';
import { useFormatters } from '@/hooks/use-formatters';
import { useMode } from '@/hooks/use-mode';
import { useProfile } from '@/hooks/use-profile';
import { useRuntime } from '@/hooks/use-runtime';
import { findLocationProblem, findNotificationProblem } from '@/stores/permission-problems';

/** Shows the most urgent of Home's notices, which are tested in order of urgency. */
export function HomeNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { formatCountry } = useFormatters();
  const { alert, country, permissions } = useRuntime();
  const profile = useProfile();
  const isRealMode = useMode() === 'real';
  const isEndBlocked = useStore(alert.endQueueState, (state) => state.isBlocked);
  const unacknowledgedEnd = useStore(alert.state, (state) => state.unacknowledgedEnd);
  const resolved = useStore(country.state, (state) => state.resolved);
  const permissionsState = useStore(permissions.state);
  const chooseCountry = {
    label: t('home.notices.chooseCountry'),
    onPress: () => router.navigate('/country'),
  };

  if (isEndBlocked) {
    return (
      <Notice
        title={t('home.notices.endPending.title')}
        message={t('home.notices.endPending.message')}
      />
    );
  }
  if (unacknowledgedEnd !== null) {
    return (
      <Notice
        tone="neutral"
        icon={Info}
        title={t(
          unacknowledgedEnd === 'expired' ? 'home.notices.expired' : 'home.notices.endedElsewhere',
        )}
        message={t('home.notices.endedMessage')}
        action={{ label: t('common.close'), onPress: alert.acknowledgeEnd }}
      />
    );
  }

  const [localCountry] = resolved.nearbyCountries;
  if (isRealMode && resolved.country === null) {
    return <Notice message={t('alert.notices.unknownCountry')} action={chooseCountry} />;
  }
  if (isRealMode && resolved.country && localCountry && localCountry !== resolved.country) {
    const names = {
      country: formatCountry(localCountry),
      override: formatCountry(resolved.country),
    };
    return (
      <Notice
        title={t('home.notices.overrideMismatch.title', names)}
        message={t('home.notices.overrideMismatch.message', names)}
        action={chooseCountry}
      />
    );
  }

  const locationProblem = findLocationProblem(permissionsState);
  if (locationProblem !== null) return <PermissionNotice problem={locationProblem} />;
  if (profile?.isSuspended) return <Notice message={t('errors.account_suspended')} />;

  // For a responder, the readiness line below already says this.
  const notificationProblem = profile?.isResponder
    ? null
    : findNotificationProblem(permissionsState);
  return notificationProblem ? <PermissionNotice problem={notificationProblem} /> : null;
}
