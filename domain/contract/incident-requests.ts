import { z } from 'zod';

import { UPLOAD_MAX_DELAY_MS, USABLE_FIX_MAX_AGE_MS } from '../limits';
import { countrySchema, idSchema, latitudeSchema, longitudeSchema, noteSchema } from './fields';
import { composerResultSchema } from './statuses';

/** Half the Earth's circumference: no position is further off. */
const ACCURACY_MAX_M = 20_000_000;

export const newIncidentSchema = z.object({
  /** Made on the phone, so that a retried upload creates no second incident. */
  id: idSchema,
  isTest: z.boolean(),
  lat: latitudeSchema,
  lon: longitudeSchema,
  accuracyM: z.number().min(0).max(ACCURACY_MAX_M).nullable(),
  /** Picks the call and text numbers, not the audience. */
  country: countrySchema.nullable(),
  /** Time from the hold to this upload attempt. */
  delayMs: z.number().min(0).max(UPLOAD_MAX_DELAY_MS).overwrite(Math.round).default(0),
  /** Age of the fix when the alert adopted it. */
  fixAgeMs: z.number().min(0).max(USABLE_FIX_MAX_AGE_MS).overwrite(Math.round).default(0),
});
export type NewIncident = z.infer<typeof newIncidentSchema>;

/** An empty `note` erases the note. */
export const notePatchSchema = z.object({ note: noteSchema.nullable() });

/** Without `result`, the server retries the gateway. */
export const messageRequestSchema = z.object({ result: composerResultSchema.optional() });

const acceptRequestSchema = z
  .object({
    action: z.literal('accept'),
    lat: latitudeSchema.optional(),
    lon: longitudeSchema.optional(),
  })
  .refine(({ lat, lon }) => (lat === undefined) === (lon === undefined), {
    error: 'lat and lon must be given together',
  });

export const respondRequestSchema = z.discriminatedUnion('action', [
  acceptRequestSchema,
  z.object({ action: z.enum(['decline', 'withdraw', 'arrived']) }),
]);
export type RespondRequest = z.infer<typeof respondRequestSchema>;
