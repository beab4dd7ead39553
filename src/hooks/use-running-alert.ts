import { useStore } from 'zustand';

import { isTestAlarm, type RunningAlert } from '@/stores/alert/running-alert';
import type { Mode } from '@/stores/mode';

import { useRuntime } from './use-runtime';

export function useRunningAlert(): RunningAlert | null {
  return useStore(useRuntime().alert.state, (state) => state.alert);
}

/** The mode that the running alert began in, or null. Does not re-render as the alert proceeds. */
export function useRunningAlertMode(): Mode | null {
  return useStore(useRuntime().alert.state, ({ alert }) => {
    if (alert === null) return null;
    return isTestAlarm(alert) ? 'test' : 'real';
  });
}
