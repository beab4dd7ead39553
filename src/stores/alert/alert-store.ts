import { endedStatusSchema } from '@nearhand/domain/contract/statuses';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { EndAction } from '@/api/incidents';
import type { Core } from '@/stores/core';
import { createPersistedStore } from '@/stores/persisted-store';

import { applyAlertEvent, createRunningAlert } from './alert-machine';
import { type AlertRunner, startAlertRunner } from './alert-runner';
import { createEndQueue, type EndQueue } from './end-queue';
import { isTestAlarm, type RunningAlert, runningAlertSchema } from './running-alert';

const alertStateSchema = z.object({
  alert: runningAlertSchema.nullable(),
  /** How the last real alert ended, if not on this phone, until the user acknowledges it. */
  unacknowledgedEnd: endedStatusSchema.nullable(),
});
type AlertState = z.infer<typeof alertStateSchema>;

export type RaiseOutcome = 'raised' | 'alreadyRunning' | 'testNumberMissing';

/** The user's own alert. Methods that act on the alert do nothing while none is running. */
export interface AlertStore extends Omit<AlertRunner, 'endAlert'> {
  state: StoreApi<AlertState>;
  endQueueState: EndQueue['state'];
  raiseAlert(options: { isTest: boolean }): RaiseOutcome;
  /** Ends the alert on the phone at once. Resolves after the first attempt to tell the server. */
  endAlert(action: EndAction): Promise<void>;
  acknowledgeEnd(): void;
}

export function createAlertStore(core: Core): AlertStore {
  const { country, services, session } = core;
  const endQueue = createEndQueue(core);
  const state = createPersistedStore<AlertState>(services, {
    key: 'alert',
    version: 1,
    schema: alertStateSchema,
    initialState: { alert: null, unacknowledgedEnd: null },
    // An ended alert that came back after a restart would be uploaded again.
    discardsOutdatedState: true,
  });
  let latestRunner: AlertRunner | undefined;
  const getRunner = (): AlertRunner | undefined =>
    state.getState().alert === null ? undefined : latestRunner;

  function runAlert(initialAlert: RunningAlert): void {
    latestRunner = startAlertRunner(core, {
      initialAlert,
      endQueue,
      onChange: (alert) => state.setState({ alert, unacknowledgedEnd: null }),
      onEnd: (status) =>
        state.setState({
          alert: null,
          unacknowledgedEnd: isTestAlarm(initialAlert) ? null : status,
        }),
    });
  }

  function resumeStoredAlert(): void {
    const { alert } = state.getState();
    if (alert === null || latestRunner !== undefined) return;
    runAlert(applyAlertEvent(alert, { type: 'appRestarted' }, services.clock.now()));
  }

  resumeStoredAlert();
  // Storage that was locked during a headless start is read when the app comes to the foreground.
  services.lifecycle.onChange(resumeStoredAlert);

  return {
    state,
    endQueueState: endQueue.state,
    raiseAlert({ isTest }) {
      const { alert } = state.getState();
      const replacesTestAlarm = alert !== null && isTestAlarm(alert) && !isTest;
      if (alert !== null && !replacesTestAlarm) return 'alreadyRunning';

      const testNumber = isTest ? (session.getProfile()?.testNumber ?? null) : null;
      if (isTest && testNumber === null) return 'testNumberMissing';

      getRunner()?.endAlert('cancel');
      runAlert(
        createRunningAlert({
          id: services.createId(),
          raisedAt: services.clock.now(),
          testNumber,
          countryResolution: country.state.getState().resolved,
        }),
      );
      return 'raised';
    },
    async endAlert(action) {
      getRunner()?.endAlert(action);
      await endQueue.flushEnds();
    },
    openDialer: async (number) => getRunner()?.openDialer(number),
    openComposer: async () => getRunner()?.openComposer(),
    retryMessage: async () => getRunner()?.retryMessage(),
    saveNote: async (note) => getRunner()?.saveNote(note),
    acknowledgeEnd: () => state.setState({ unacknowledgedEnd: null }),
  };
}
