import { z } from 'zod';

import { emailSchema, signInCodeSchema } from './fields';
import { profileSchema } from './profile';

export const codeRequestSchema = z.object({
  email: emailSchema,
  /** BCP 47 tag for the mail. An unsupported language gives English. */
  language: z.string().max(35).optional(),
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const verifyRequestSchema = z.object({ email: emailSchema, code: signInCodeSchema });
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

export const sessionSchema = z.object({ token: z.string(), profile: profileSchema });
export type Session = z.infer<typeof sessionSchema>;
