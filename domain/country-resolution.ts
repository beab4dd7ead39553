import { findEmergencyNumber } from './emergency-numbers';

/** In order of precedence. */
export const COUNTRY_SOURCES = ['override', 'position', 'region', 'ip'] as const;
export type CountrySource = (typeof COUNTRY_SOURCES)[number];

export interface CountryResolution {
  /** The country whose ambulance number is dialled. Null if no source gives one. */
  country: string | null;
  source: CountrySource | null;
  /** The countries at the position and within 2 km, the likeliest first. */
  nearbyCountries: string[];
}

export function resolveCountry(candidates: {
  override: string | null;
  nearbyCountries: string[];
  region: string | null;
  ip: string | null;
}): CountryResolution {
  const { nearbyCountries } = candidates;
  const countryBySource = { ...candidates, position: nearbyCountries[0] ?? null };
  // A device region can be an area such as "419", which has no emergency number.
  const source = COUNTRY_SOURCES.find((name) => findEmergencyNumber(countryBySource[name]));
  return source === undefined
    ? { country: null, source: null, nearbyCountries }
    : { country: countryBySource[source], source, nearbyCountries };
}
