import { errorBodySchema } from '@nearhand/domain/contract/errors';
import { idSchema } from '@nearhand/domain/contract/fields';
import { reporterViewSchema } from '@nearhand/domain/contract/incident-views';
import { composerResultSchema } from '@nearhand/domain/contract/statuses';
import { COUNTRY_SOURCES } from '@nearhand/domain/country-resolution';
import { CURRENT_FIX_MAX_AGE_MS, PRECISE_FIX_MAX_ACCURACY_M } from '@nearhand/domain/limits';
import { z } from 'zod';

import { LOCATION_PROBLEMS } from '@/services/location';
import { fixSchema } from '@/stores/position';

/** What an alert does by itself. Steps that are due at the same time run in this order. */
export const ALERT_STEPS = [
  'expire',
  'abandonUpload',
  'locate',
  'adoptLastKnownFix',
  'resolveCountry',
  'synchronize',
  'openDialer',
  'openComposer',
] as const;
export type AlertStep = (typeof ALERT_STEPS)[number];

export const runningAlertSchema = z.object({
  id: idSchema,
  raisedAt: z.number(),
  /** Non-null exactly for a test alarm, which calls and texts no other number. */
  testNumber: z.string().nullable(),
  /** When each pending step is due. */
  schedule: z.partialRecord(z.enum(ALERT_STEPS), z.number().optional()),

  position: fixSchema.extend({ fixAgeMs: z.number() }).nullable(),
  /** Why there is no position, once the first search has ended. */
  locationProblem: z.enum(LOCATION_PROBLEMS).nullable(),
  countryResolution: z.object({
    country: z.string().nullable(),
    source: z.enum(COUNTRY_SOURCES).nullable(),
    nearbyCountries: z.array(z.string()),
  }),

  /** The latest opening of the dialer. */
  call: z.object({ number: z.string(), hasFailed: z.boolean() }).nullable(),
  /** The latest opening of the composer. */
  composer: z
    .object({ result: composerResultSchema.or(z.literal('failed')), hasPosition: z.boolean() })
    .nullable(),

  /** `queued`: an attempt failed and is retried. `abandoned`: the upload window has passed. */
  uploadStatus: z.enum(['pending', 'queued', 'stored', 'refused', 'abandoned']),
  /** After any attempt the server may hold the incident, even if no response arrived. */
  hasAttemptedUpload: z.boolean(),
  refusal: errorBodySchema.nullable(),
  incident: reporterViewSchema.nullable(),
  /** Whether the latest attempt to refresh `incident` failed. */
  isIncidentStale: z.boolean(),
});
export type RunningAlert = z.infer<typeof runningAlertSchema>;
export type AlertPosition = NonNullable<RunningAlert['position']>;

export function isTestAlarm(alert: RunningAlert): boolean {
  return alert.testNumber !== null;
}

/** An old or coarse position serves until the phone finds a current and precise one. */
export function isFinalPosition(position: AlertPosition | null): boolean {
  return (
    position !== null &&
    position.fixAgeMs <= CURRENT_FIX_MAX_AGE_MS &&
    (position.accuracyM ?? 0) <= PRECISE_FIX_MAX_ACCURACY_M
  );
}

/** The search lasts until the position is final or the upload window has ended. */
export function isLocating({ position, schedule }: RunningAlert): boolean {
  return !isFinalPosition(position) && schedule.abandonUpload !== undefined;
}

/** The server answers with another id when the user already has an active incident. */
export function getIncidentId(alert: RunningAlert): string {
  return alert.incident?.id ?? alert.id;
}
