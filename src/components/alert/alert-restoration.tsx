import { router, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';

import { useEntryStage } from '@/hooks/use-entry-stage';
import { useRunningAlertMode } from '@/hooks/use-running-alert';

/** Reopens Alert in progress when the app starts on Home with an alert still running. */
export function AlertRestoration(): null {
  const isOnHome = usePathname() === '/';
  const isSignedIn = useEntryStage() === 'signedIn';
  const isAlertRunning = useRunningAlertMode() !== null;
  const [shouldRestore] = useState(isOnHome && isSignedIn && isAlertRunning);
  useEffect(() => {
    if (shouldRestore) router.navigate('/alert');
  }, [shouldRestore]);
  return null;
}
