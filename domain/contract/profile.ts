import { z } from 'zod';

import { idSchema, timestampSchema } from './fields';

export const profileSchema = z.object({
  id: idSchema,
  email: z.string(),
  firstName: z.string().nullable(),
  isResponder: z.boolean(),
  responderCountry: z.string().nullable(),
  alertRadiusKm: z.int(),
  testNumber: z.string().nullable(),
  countryOverride: z.string().nullable(),
  pushEndpoint: z.string().nullable(),
  /** A suspended user can call, but their alerts reach no responders. */
  isSuspended: z.boolean(),
  createdAt: timestampSchema,
  /** Which gateways this server has. */
  gateways: z.object({ push: z.boolean(), sms: z.boolean() }),
});
export type Profile = z.infer<typeof profileSchema>;

export const ipCountrySchema = z.object({ country: z.string().nullable() });
export type IpCountry = z.infer<typeof ipCountrySchema>;
