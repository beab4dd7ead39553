import { z } from 'zod';

import { ALERT_RADIUS_KM } from '../limits';
import { countrySchema, firstNameSchema, pushEndpointSchema } from './fields';
import { testNumberSchema } from './test-number';

// Separate from profile.ts, so that reading a profile does not load the phone number metadata.
export const profilePatchSchema = z
  .strictObject({
    firstName: firstNameSchema,
    isResponder: z.boolean(),
    responderCountry: countrySchema.nullable(),
    alertRadiusKm: z.int().min(ALERT_RADIUS_KM.min).max(ALERT_RADIUS_KM.max),
    testNumber: testNumberSchema.nullable(),
    countryOverride: countrySchema.nullable(),
    pushEndpoint: pushEndpointSchema.nullable(),
  })
  .partial();
export type ProfilePatch = z.infer<typeof profilePatchSchema>;
