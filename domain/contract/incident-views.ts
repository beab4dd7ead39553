import { z } from 'zod';

import { TASKS } from '../tasks';
import { idSchema, latitudeSchema, longitudeSchema, timestampSchema } from './fields';
import {
  incidentStatusSchema,
  responseStatusSchema,
  smsRouteSchema,
  smsStatusSchema,
} from './statuses';

/** Null unless the response is `accepted` or `arrived`. */
const taskSchema = z.enum(TASKS).nullable();

const incidentSchema = z.object({
  id: idSchema,
  isTest: z.boolean(),
  status: incidentStatusSchema,
  accuracyM: z.number().nullable(),
  fixAgeMs: z.number(),
  note: z.string().nullable(),
  /** When the server stored the incident. */
  createdAt: timestampSchema,
  /** When the hold ended: `createdAt` less `delayMs`. */
  raisedAt: timestampSchema,
  expiresAt: timestampSchema,
});

const responderSummarySchema = z.object({
  firstName: z.string().nullable(),
  /** At acceptance; null if the responder sent no position. */
  distanceM: z.number().nullable(),
  status: responseStatusSchema,
  task: taskSchema,
  /** Time from `createdAt` to the first answer. */
  answeredAfterMs: z.number().nullable(),
  /** Time from `createdAt` to the arrival. */
  arrivedAfterMs: z.number().nullable(),
});
export type ResponderSummary = z.infer<typeof responderSummarySchema>;

export const reporterViewSchema = incidentSchema.extend({
  lat: latitudeSchema,
  lon: longitudeSchema,
  country: z.string().nullable(),
  dialedNumber: z.string(),
  smsStatus: smsStatusSchema,
  smsRoute: smsRouteSchema,
  purgeAt: timestampSchema,
  askedCount: z.int(),
  /** Includes those who have arrived. */
  acceptedCount: z.int(),
  /** A real incident lists those who accepted or arrived; a test lists every member. */
  responders: z.array(responderSummarySchema),
});
export type ReporterView = z.infer<typeof reporterViewSchema>;

const aedSchema = z.object({
  name: z.string().nullable(),
  lat: latitudeSchema,
  lon: longitudeSchema,
  /** From the scene. */
  distanceM: z.number(),
  locationDescription: z.string().nullable(),
  openingHours: z.string().nullable(),
  source: z.string(),
  importedAt: timestampSchema,
});
export type Aed = z.infer<typeof aedSchema>;

/** Once the incident has ended, the position, name and note are null and `aeds` is empty. */
export const acceptorViewSchema = incidentSchema.extend({
  lat: latitudeSchema.nullable(),
  lon: longitudeSchema.nullable(),
  reporterFirstName: z.string().nullable(),
  response: z.object({ status: responseStatusSchema, task: taskSchema }),
  aeds: z.array(aedSchema),
  hasReportedFalseAlarm: z.boolean(),
});
export type AcceptorView = z.infer<typeof acceptorViewSchema>;
