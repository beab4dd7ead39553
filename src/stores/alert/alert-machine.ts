import type { ErrorBody } from '@nearhand/domain/contract/errors';
import type { ReporterView } from '@nearhand/domain/contract/incident-views';
import type { CountryResolution } from '@nearhand/domain/country-resolution';
import { SECOND_MS } from '@nearhand/domain/duration';
import { INCIDENT_TTL_MS, POLL_INTERVAL_MS, UPLOAD_MAX_DELAY_MS } from '@nearhand/domain/limits';

import type { LocationProblem } from '@/services/location';
import { FIX_TIMEOUT_MS } from '@/stores/position';

import { needsComposer } from './message-status';
import {
  ALERT_STEPS,
  type AlertPosition,
  type AlertStep,
  isFinalPosition,
  isLocating,
  type RunningAlert,
} from './running-alert';

/** The promise is 2 s; the rest is a margin for a late timer. */
const DIAL_MAX_DELAY_MS = 1900;
/** Behind the dialer a request can be cut off, so the upload gets this long to finish first. */
const DIAL_UPLOAD_DELAY_MS = 500;
/** Long enough for the dialer to take the foreground, so that the composer never covers it. */
const COMPOSER_DELAY_MS = 2 * SECOND_MS;
/** iOS cannot present the composer while a sheet is closing. */
const COMPOSER_RESUME_DELAY_MS = 500;
const LOCATE_RETRY_DELAY_MS = 2 * SECOND_MS;

export type AlertEvent =
  | { type: 'stepStarted'; step: AlertStep }
  | { type: 'currentFixFailed' }
  | { type: 'positionUnavailable'; problem: LocationProblem }
  | { type: 'positionFound'; position: AlertPosition; countryResolution: CountryResolution }
  | { type: 'countryEstimated'; countryResolution: CountryResolution }
  | { type: 'bordersSettled' }
  | { type: 'countryResolved'; countryResolution: CountryResolution }
  | { type: 'uploadStarted' }
  | { type: 'incidentReceived'; incident: ReporterView }
  | { type: 'requestFailed' }
  | { type: 'requestRefused'; refusal: ErrorBody }
  | { type: 'uploadWindowEnded' }
  | { type: 'dialerOpened'; number: string }
  | { type: 'dialerFailed' }
  | { type: 'composerChanged'; composer: RunningAlert['composer'] }
  | { type: 'composerDeferralChanged' }
  | { type: 'connectionRestored' }
  | { type: 'connectionReplaced' }
  | { type: 'appLeftForeground' }
  | { type: 'appRestarted' };

/** The fields that an event changes. In `schedule`, undefined cancels a step. */
type AlertChanges = Partial<RunningAlert>;

export function createRunningAlert(
  fields: Pick<RunningAlert, 'id' | 'raisedAt' | 'testNumber' | 'countryResolution'>,
): RunningAlert {
  const { raisedAt } = fields;
  return {
    ...fields,
    schedule: {
      locate: raisedAt,
      openDialer: raisedAt + DIAL_MAX_DELAY_MS,
      adoptLastKnownFix: raisedAt + FIX_TIMEOUT_MS,
      abandonUpload: raisedAt + UPLOAD_MAX_DELAY_MS,
      expire: raisedAt + INCIDENT_TTL_MS,
    },
    position: null,
    locationProblem: null,
    call: null,
    composer: null,
    uploadStatus: 'pending',
    hasAttemptedUpload: false,
    refusal: null,
    incident: null,
    isIncidentStale: false,
  };
}

function computeChanges(alert: RunningAlert, event: AlertEvent, now: number): AlertChanges {
  /** Moves a pending step to `time` at the latest. A step that is not pending stays so. */
  function advanceStep(step: AlertStep, time = now): number | undefined {
    const dueAt = alert.schedule[step];
    return dueAt === undefined ? undefined : Math.min(dueAt, time);
  }
  const isUploading = alert.uploadStatus === 'pending' || alert.uploadStatus === 'queued';
  const needsCountry = isUploading && alert.position !== null && !alert.hasAttemptedUpload;

  switch (event.type) {
    case 'stepStarted':
      return { schedule: { [event.step]: undefined } };

    case 'currentFixFailed':
      return isLocating(alert) ? { schedule: { locate: now + LOCATE_RETRY_DELAY_MS } } : {};

    case 'positionUnavailable':
      if (!isLocating(alert) || alert.position !== null) return {};
      return {
        locationProblem: event.problem,
        schedule: { adoptLastKnownFix: undefined, openDialer: advanceStep('openDialer') },
      };

    case 'positionFound':
      return {
        position: event.position,
        locationProblem: null,
        countryResolution: event.countryResolution,
        schedule: {
          locate: isFinalPosition(event.position) ? undefined : alert.schedule.locate,
          adoptLastKnownFix: undefined,
          // The first position starts the upload; a better one is sent only by a retry of it.
          resolveCountry: alert.position === null ? now : undefined,
        },
      };

    // A fix that is too old to send yet can already pick the number.
    case 'countryEstimated': {
      const { countryResolution } = event;
      const isImprovement = alert.call === null || countryResolution.source === 'position';
      return alert.position === null && isImprovement ? { countryResolution } : {};
    }

    case 'bordersSettled':
      return { schedule: { openDialer: advanceStep('openDialer', now + DIAL_UPLOAD_DELAY_MS) } };

    case 'countryResolved':
      return { countryResolution: event.countryResolution, schedule: { synchronize: now } };

    case 'uploadStarted':
      return { hasAttemptedUpload: true };

    case 'incidentReceived': {
      // A difference of server times, because the phone's clock can be wrong.
      const ttlMs = Date.parse(event.incident.expiresAt) - Date.parse(event.incident.raisedAt);
      return {
        uploadStatus: 'stored',
        incident: event.incident,
        isIncidentStale: false,
        refusal: null,
        schedule: {
          expire: alert.raisedAt + ttlMs,
          synchronize: now + POLL_INTERVAL_MS,
          openDialer: advanceStep('openDialer'),
        },
      };
    }

    case 'requestFailed':
      return {
        uploadStatus: isUploading ? 'queued' : alert.uploadStatus,
        isIncidentStale: alert.incident !== null,
        schedule: { synchronize: now + POLL_INTERVAL_MS, openDialer: advanceStep('openDialer') },
      };

    case 'requestRefused':
      return {
        uploadStatus: isUploading ? 'refused' : alert.uploadStatus,
        refusal: event.refusal,
        isIncidentStale: alert.incident !== null,
        schedule: { synchronize: undefined, openDialer: advanceStep('openDialer') },
      };

    case 'uploadWindowEnded':
      return isUploading ? { uploadStatus: 'abandoned', schedule: { locate: undefined } } : {};

    case 'dialerOpened':
      return {
        call: { number: event.number, hasFailed: false },
        schedule: {
          openDialer: undefined,
          openComposer: alert.composer === null ? now + COMPOSER_DELAY_MS : undefined,
        },
      };

    case 'dialerFailed':
      return { call: alert.call && { ...alert.call, hasFailed: true } };

    case 'composerChanged':
      return { composer: event.composer, schedule: { openComposer: undefined } };

    case 'composerDeferralChanged': {
      const dueAt = alert.schedule.openComposer;
      return {
        schedule: { openComposer: dueAt && Math.max(dueAt, now + COMPOSER_RESUME_DELAY_MS) },
      };
    }

    case 'connectionRestored':
      return { schedule: { synchronize: advanceStep('synchronize') } };

    // An upload in flight may be dead, and repeating it is harmless, so its timeout is not awaited.
    case 'connectionReplaced': {
      const repeatsUpload = isUploading && alert.hasAttemptedUpload;
      return { schedule: { synchronize: repeatsUpload ? now : advanceStep('synchronize') } };
    }

    // Timers stop in the background, so nothing may wait for one.
    case 'appLeftForeground':
      return {
        schedule: {
          adoptLastKnownFix: advanceStep('adoptLastKnownFix'),
          resolveCountry: needsCountry ? now : undefined,
          openDialer: advanceStep('openDialer'),
        },
      };

    // Steps that were running died with the process. The dialer never opens unasked after a restart.
    case 'appRestarted':
      return {
        schedule: {
          locate: isLocating(alert) ? now : undefined,
          resolveCountry: needsCountry ? now : undefined,
          synchronize: alert.hasAttemptedUpload && alert.refusal === null ? now : undefined,
          openDialer: undefined,
        },
      };
  }
}

/** The alert's transition function. It is pure: `alert-runner.ts` performs what it schedules. */
export function applyAlertEvent(alert: RunningAlert, event: AlertEvent, now: number): RunningAlert {
  const changes = computeChanges(alert, event, now);
  return { ...alert, ...changes, schedule: { ...alert.schedule, ...changes.schedule } };
}

/** The pending step that runs next, with the time left until it is due. */
export function findNextStep(
  alert: RunningAlert,
  { now, allowsComposer }: { now: number; allowsComposer: boolean },
): { step: AlertStep; delayMs: number } | undefined {
  const canOpenComposer = allowsComposer && needsComposer(alert);
  const pendingSteps = ALERT_STEPS.flatMap((step) => {
    const dueAt = alert.schedule[step];
    if (dueAt === undefined || (step === 'openComposer' && !canOpenComposer)) return [];
    return [{ step, delayMs: Math.max(0, dueAt - now) }];
  });
  const shortestDelayMs = Math.min(...pendingSteps.map(({ delayMs }) => delayMs));
  return pendingSteps.find(({ delayMs }) => delayMs === shortestDelayMs);
}
