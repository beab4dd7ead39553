import { getAmbulanceNumber } from '@nearhand/domain/emergency-numbers';
import { useStore } from 'zustand';

import { listCallNumbers } from '@/stores/alert/call-numbers';

import { useMode } from './use-mode';
import { useProfile } from './use-profile';
import { useRunningAlertMode } from './use-running-alert';
import { useRuntime } from './use-runtime';

interface CallTarget {
  isTest: boolean;
  /** Null in test mode without a test number. */
  number: string | null;
}

/** The number that a call would go to now. */
export function useCallTarget(): CallTarget {
  const runtime = useRuntime();
  const mode = useMode();
  const country = useStore(runtime.country.state, (state) => state.resolved.country);
  const testNumber = useProfile()?.testNumber ?? null;
  const alertMode = useRunningAlertMode();
  const alertNumber = useStore(runtime.alert.state, ({ alert }) =>
    alert === null ? null : listCallNumbers(alert).primary,
  );

  if (alertMode !== null) return { isTest: alertMode === 'test', number: alertNumber };
  if (mode === 'test') return { isTest: true, number: testNumber };
  return { isTest: false, number: getAmbulanceNumber(country) };
}
