import { z } from 'zod';

import { idSchema, timestampSchema } from './fields';
import { incidentStatusSchema, responseStatusSchema } from './statuses';

const historyEntrySchema = z.object({
  /** The incident's id. */
  id: idSchema,
  role: z.enum(['reporter', 'responder']),
  isTest: z.boolean(),
  status: incidentStatusSchema,
  /** The user's own response; null for the reporter. */
  responseStatus: responseStatusSchema.nullable(),
  /** Null for a responder. */
  acceptedCount: z.int().nullable(),
  createdAt: timestampSchema,
  purgeAt: timestampSchema,
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

export const historySchema = z.object({ entries: z.array(historyEntrySchema) });
export type History = z.infer<typeof historySchema>;
