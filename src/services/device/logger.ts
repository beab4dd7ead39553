import { z } from 'zod';

import type { Logger } from '@/services/logger';

/** An allowlist. Messages and other properties can quote a position, a token or an address. */
const loggedErrorSchema = z.object({
  name: z.string().optional(),
  code: z.union([z.string(), z.number()]).optional(),
  status: z.number().nullish(),
});

export const logger: Logger = {
  warn(event, error) {
    console.warn(JSON.stringify({ event, error: loggedErrorSchema.safeParse(error).data }));
  },
};
