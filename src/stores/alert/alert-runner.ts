import type { ServerEvent } from '@nearhand/domain/contract/alerts';
import type { EndedStatus } from '@nearhand/domain/contract/statuses';

import type { EndAction } from '@/api/incidents';
import { runSafely } from '@/services/logger';
import type { Core } from '@/stores/core';

import type { AlertHandle } from './alert-handle';
import { type AlertEvent, applyAlertEvent, findNextStep } from './alert-machine';
import { createAlertNotifier } from './alert-notifier';
import { listCallNumbers } from './call-numbers';
import type { EndQueue } from './end-queue';
import { createIncidentSync } from './incident-sync';
import { createLocator } from './locator';
import { createMessenger, type Messenger } from './messenger';
import { type AlertStep, getIncidentId, type RunningAlert } from './running-alert';

export interface AlertRunner extends Messenger {
  /** Defaults to the primary number. A test alarm ignores `number` and calls its test number. */
  openDialer(number?: string): Promise<void>;
  /** Rejects if the server did not store the note. */
  saveNote(note: string): Promise<void>;
  endAlert(action: EndAction): void;
}

interface AlertRunnerOptions {
  initialAlert: RunningAlert;
  endQueue: EndQueue;
  onChange(alert: RunningAlert): void;
  /** `status` is null when the user ended the alert on this phone. */
  onEnd(status: EndedStatus | null): void;
}

/** Drives one alert from its start or restoration to its end: feeds events in, runs due steps. */
export function startAlertRunner(
  core: Core,
  { initialAlert, endQueue, onChange, onEnd }: AlertRunnerOptions,
): AlertRunner {
  const { clock, dialer, lifecycle, logger, network } = core.services;
  const composerDeferral = core.deferrals.composer.state;
  let alert = initialAlert;
  let hasEnded = false;
  let cancelTimer: (() => void) | undefined;

  const handle: AlertHandle = { getAlert: () => alert, hasEnded: () => hasEnded, dispatch };
  const locator = createLocator(core, handle);
  const incidentSync = createIncidentSync(core, handle, endQueue);
  const messenger = createMessenger(core, handle, incidentSync);
  const alertNotifier = createAlertNotifier(core);

  const steps: Record<AlertStep, () => unknown> = {
    expire: () => stopRunner('expired'),
    abandonUpload: () => dispatch({ type: 'uploadWindowEnded' }),
    locate: locator.locate,
    adoptLastKnownFix: locator.adoptLastKnownFix,
    resolveCountry: locator.resolveCountry,
    synchronize: incidentSync.synchronize,
    openDialer: () => openDialer(),
    openComposer: messenger.openComposer,
  };

  function applyEvent(event: AlertEvent): void {
    const previous = alert;
    alert = applyAlertEvent(previous, event, clock.now());
    onChange(alert);
    alertNotifier.reportChange(alert, previous);
  }

  function dispatch(event: AlertEvent): void {
    if (hasEnded) return;
    applyEvent(event);
    const status = alert.incident?.status ?? 'active';
    if (status === 'active') scheduleNextStep();
    else stopRunner(status);
  }

  function scheduleNextStep(): void {
    cancelTimer?.();
    const allowsComposer = lifecycle.isForeground() && !composerDeferral.getState().isDeferred;
    const next = findNextStep(alert, { now: clock.now(), allowsComposer });
    if (hasEnded || next === undefined) return;
    if (next.delayMs === 0) runStep(next.step);
    else cancelTimer = clock.setTimer(next.delayMs, () => runStep(next.step));
  }

  function runStep(step: AlertStep): void {
    applyEvent({ type: 'stepStarted', step });
    // A step that throws must not keep the later ones, the call above all, from running.
    void runSafely(logger, 'alert_step_failed', steps[step]);
    scheduleNextStep();
  }

  async function openDialer(requestedNumber = listCallNumbers(alert).primary): Promise<void> {
    const number = alert.testNumber ?? requestedNumber;
    dispatch({ type: 'dialerOpened', number });
    try {
      await dialer.open(number);
    } catch (error) {
      logger.warn('dialer_failed', error);
      dispatch({ type: 'dialerFailed' });
    }
  }

  async function handleServerEvent(event: ServerEvent): Promise<void> {
    if (event.kind === 'snapshot') {
      dispatch({ type: 'connectionRestored' });
    } else if (event.incidentId === getIncidentId(alert)) {
      await incidentSync.refreshIncident();
      await alertNotifier.waitUntilIdle();
    }
  }

  const subscriptions = [
    core.position.state.subscribe(locator.adoptKeptFix),
    core.country.state.subscribe(({ resolved }) =>
      dispatch({ type: 'countryEstimated', countryResolution: resolved }),
    ),
    composerDeferral.subscribe(() => dispatch({ type: 'composerDeferralChanged' })),
    network.onReconnect(() => dispatch({ type: 'connectionReplaced' })),
    lifecycle.onChange((isForeground) =>
      dispatch({ type: isForeground ? 'connectionReplaced' : 'appLeftForeground' }),
    ),
    core.connection.onServerEvent(handleServerEvent),
  ];

  function stopRunner(status: EndedStatus | null): void {
    hasEnded = true;
    cancelTimer?.();
    subscriptions.forEach((unsubscribe) => unsubscribe());
    alertNotifier.dismissNotification();
    onEnd(status);
  }

  onChange(alert);
  locator.adoptKeptFix();
  scheduleNextStep();

  return {
    ...messenger,
    openDialer,
    async saveNote(note) {
      await incidentSync.applyRequest((id) => core.api.incidents.updateNote(id, note));
    },
    endAlert(action) {
      incidentSync.endIncident(action);
      stopRunner(null);
    },
  };
}
