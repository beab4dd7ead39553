import { z } from 'zod';

export const incidentStatusSchema = z.enum(['active', 'cancelled', 'closed', 'expired']);
export type IncidentStatus = z.infer<typeof incidentStatusSchema>;

export const endedStatusSchema = incidentStatusSchema.exclude(['active']);
export type EndedStatus = z.infer<typeof endedStatusSchema>;

export const responseStatusSchema = z.enum([
  'offered',
  'accepted',
  'declined',
  'withdrawn',
  'arrived',
  'timedOut',
]);
export type ResponseStatus = z.infer<typeof responseStatusSchema>;

/** `sent` means handed over to the gateway or the messages app, not received. */
export const smsStatusSchema = z.enum(['pending', 'sent', 'failed']);
export type SmsStatus = z.infer<typeof smsStatusSchema>;

/** `none`: the number is not known to take texts, so nothing is sent unasked. */
export const smsRouteSchema = z.enum(['gateway', 'composer', 'none']);
export type SmsRoute = z.infer<typeof smsRouteSchema>;

export const composerResultSchema = z.enum(['sent', 'cancelled', 'unknown']);
export type ComposerResult = z.infer<typeof composerResultSchema>;
