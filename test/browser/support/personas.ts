import type { ProfilePatch } from '@nearhand/domain/contract/profile-patch';
import { computeDestination, type Coordinates } from '@nearhand/domain/geo';

import type { PhoneOptions } from './phone';

export interface Persona extends PhoneOptions {
  profile: ProfilePatch & { firstName: string };
}

/** In Berlin, among the sample defibrillators. */
export const SCENE: Coordinates = { lat: 52.52, lon: 13.405 };
export const SCENE_TEXT = '52.52000, 13.40500';

/** Reserved for fiction. */
export const TEST_NUMBER = '+493023125042';

/** Stays in Germany for more than 500 km. */
const SOUTH_WEST_BEARING = 225;

export const CALLER: Persona = { position: SCENE, profile: { firstName: 'Caller' } };

export function buildVolunteer(distanceM: number, firstName = 'Volunteer'): Persona {
  return {
    position: computeDestination(SCENE, distanceM, SOUTH_WEST_BEARING),
    profile: { firstName, isResponder: true, responderCountry: 'DE', alertRadiusKm: 3 },
  };
}
