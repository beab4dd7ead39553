import { router, useFocusEffect } from 'expo-router';
import { type ReactElement, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { TestBanner } from '@/components/test-mode/test-banner';
import { Screen } from '@/components/ui/screen';
import { useEntryStage } from '@/hooks/use-entry-stage';
import { useRunningAlert } from '@/hooks/use-running-alert';
import { useScreenAwake } from '@/hooks/use-screen-awake';
import { isTestAlarm, type RunningAlert } from '@/stores/alert/running-alert';

import { AlertNotice } from './alert-notice';
import { CallCard } from './call-card';
import { EndActions } from './end-actions';
import { MessageRow } from './message-row';
import { PositionCard } from './position-card';
import { SceneActions } from './scene-actions';
import { VolunteersCard } from './volunteers-card';

function returnToHome(): void {
  router.dismissTo('/');
}

function HomeRedirect(): null {
  useFocusEffect(returnToHome);
  return null;
}

function RunningAlertScreen({ alert }: { alert: RunningAlert }): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = useEntryStage() === 'signedIn';
  const isTest = isTestAlarm(alert);
  useScreenAwake();
  return (
    <Screen
      banner={isTest ? <TestBanner /> : null}
      title={t(isTest ? 'alert.testTitle' : 'alert.title')}
      onBack={isSignedIn ? returnToHome : undefined}
    >
      <CallCard alert={alert} />
      <AlertNotice alert={alert} />
      <PositionCard alert={alert} />
      <VolunteersCard alert={alert} />
      <SceneActions alert={alert} />
      <MessageRow alert={alert} />
      <EndActions />
    </Screen>
  );
}

/** Leaving this screen never ends the alert: it lives in the store, and every tab leads back. */
export function AlertScreen(): ReactElement {
  // Deferred, or each step before the upload and the dialer would wait for a render.
  const alert = useDeferredValue(useRunningAlert());
  return useMemo(
    () => (alert === null ? <HomeRedirect /> : <RunningAlertScreen key={alert.id} alert={alert} />),
    [alert],
  );
}
