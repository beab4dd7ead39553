import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusStrip } from '@/components/ui/status-strip';
import { useRunningAlertMode } from '@/hooks/use-running-alert';

export function AlertBanner(): ReactElement | null {
  const { t } = useTranslation();
  const alertMode = useRunningAlertMode();
  if (alertMode === null) return null;
  return (
    <StatusStrip
      label={t(alertMode === 'test' ? 'alert.returnToTest' : 'alert.returnToAlert')}
      isTest={alertMode === 'test'}
      onPress={() => router.navigate('/alert')}
    />
  );
}
