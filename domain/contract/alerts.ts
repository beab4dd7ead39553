import { z } from 'zod';

import { idSchema, latitudeSchema, longitudeSchema, timestampSchema } from './fields';
import { endedStatusSchema } from './statuses';

// Android delivers every push value as a string, "false" included.
const pushNumberSchema = z.union([z.number(), z.string().trim().min(1).transform(Number)]);
const pushBooleanSchema = z.union([z.boolean(), z.stringbool()]);

/** `lat` and `lon` are rounded to 3 decimals, because an alert goes to a whole country. */
export const alertDataSchema = z.object({
  incidentId: idSchema,
  lat: pushNumberSchema.pipe(latitudeSchema),
  lon: pushNumberSchema.pipe(longitudeSchema),
  isTest: pushBooleanSchema,
  createdAt: timestampSchema,
  raisedAt: timestampSchema,
});
export type AlertData = z.infer<typeof alertDataSchema>;

export const pushPayloadSchema = z.discriminatedUnion('kind', [
  alertDataSchema.extend({ kind: z.literal('alert') }),
  z.object({ kind: z.literal('ended'), incidentId: idSchema, status: endedStatusSchema }),
  z.object({ kind: z.literal('changed'), incidentId: idSchema }),
]);
export type PushPayload = z.infer<typeof pushPayloadSchema>;

/** On the stream, `kind` is the event's name and the other fields are its data. */
export const serverEventSchema = z.discriminatedUnion('kind', [
  ...pushPayloadSchema.options,
  z.object({ kind: z.literal('snapshot'), now: timestampSchema, alerts: z.array(alertDataSchema) }),
]);
export type ServerEvent = z.infer<typeof serverEventSchema>;
