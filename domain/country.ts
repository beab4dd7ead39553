import { iso1A2Codes } from '@rapideditor/country-coder';

import { findEmergencyNumber } from './emergency-numbers';
import { computeDestination, type Coordinates } from './geo';

// Ascending, so that a nearer country is listed first. The bundled borders are generalised and
// put some border towns on the wrong side; 2 km covers that error.
const SAMPLE_DISTANCES_M = [250, 500, 1000, 1500, 2000];
const SAMPLE_BEARINGS = Array.from({ length: 24 }, (_, index) => index * 15);

const hasEmergencyNumber = (code: string): boolean => findEmergencyNumber(code) !== undefined;

/** The smallest area at the position that has its own emergency number, so Ceuta gives ES. */
function findCountryAt({ lat, lon }: Coordinates): string | undefined {
  return iso1A2Codes([lon, lat]).find(hasEmergencyNumber);
}

function countCountriesInBoundingBox(positions: Coordinates[]): number {
  const lons = positions.map(({ lon }) => lon);
  const lats = positions.map(({ lat }) => lat);
  return iso1A2Codes([
    Math.min(...lons),
    Math.min(...lats),
    Math.max(...lons),
    Math.max(...lats),
  ]).filter(hasEmergencyNumber).length;
}

/** The ISO codes at `position` and within 2 km, the likeliest first. Empty on the open sea. */
export function countriesNear(position: Coordinates): string[] {
  const samples = SAMPLE_DISTANCES_M.flatMap((distanceM) =>
    SAMPLE_BEARINGS.map((bearing) => computeDestination(position, distanceM, bearing)),
  );
  const ownCountry = findCountryAt(position);
  // Away from a border, one lookup replaces those of all samples.
  if (ownCountry !== undefined && countCountriesInBoundingBox(samples) === 1) return [ownCountry];

  const codes = [ownCountry, ...samples.map(findCountryAt)].filter((code) => code !== undefined);
  return [...new Set(codes)];
}
