import { HOUR_MS } from '@nearhand/domain/duration';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { AlertStore } from './alert/alert-store';
import { isTestAlarm } from './alert/running-alert';
import type { Core } from './core';
import { createPersistedStore } from './persisted-store';

/** After this long away, the user may have forgotten that test mode is on. */
const CONFIRMATION_ABSENCE_MS = HOUR_MS;

const modeStateSchema = z.object({
  mode: z.enum(['real', 'test']),
  lastForegroundAt: z.number(),
  /** Whether the user must choose again between Real and test mode. */
  needsConfirmation: z.boolean(),
});
type ModeState = z.infer<typeof modeStateSchema>;
export type Mode = ModeState['mode'];

export interface ModeStore {
  state: StoreApi<ModeState>;
  /** Does nothing during a real alert. Switching to `real` ends a running test alarm. */
  switchMode(mode: Mode): void;
}

export function createModeStore({ services, session }: Core, alertStore: AlertStore): ModeStore {
  const { clock, lifecycle } = services;
  const initialState: ModeState = { mode: 'real', lastForegroundAt: 0, needsConfirmation: false };
  const state = createPersistedStore(services, {
    key: 'mode',
    version: 1,
    schema: modeStateSchema,
    initialState,
  });

  function recordLifecycleChange(isForeground: boolean): void {
    const { mode, lastForegroundAt, needsConfirmation } = state.getState();
    if (mode === 'real') return;
    const wasAway = isForeground && clock.now() - lastForegroundAt >= CONFIRMATION_ABSENCE_MS;
    state.setState({
      lastForegroundAt: clock.now(),
      needsConfirmation: needsConfirmation || wasAway,
    });
  }

  if (lifecycle.isForeground()) recordLifecycleChange(true);
  lifecycle.onChange(recordLifecycleChange);
  session.onSignOut(() => state.setState(initialState));

  return {
    state,
    switchMode(mode) {
      const { alert } = alertStore.state.getState();
      if (alert !== null && !isTestAlarm(alert)) return;
      if (alert !== null && mode === 'real') void alertStore.endAlert('cancel');
      state.setState({ mode, lastForegroundAt: clock.now(), needsConfirmation: false });
    },
  };
}
