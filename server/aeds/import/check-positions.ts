import { countriesNear } from '@nearhand/domain/country';
import type { Coordinates } from '@nearhand/domain/geo';

import { UsageError } from '../../usage-error';

const SAMPLE_SIZE = 100;
/** Degrees never exceed this, not even longitudes counted from 0 to 360. */
const DEGREES_MAX = 360;

/** Where positions in Europe fall when their latitude and longitude are swapped. */
const SWAPPED_EUROPE_COUNTRIES = ['DJ', 'ER', 'ET', 'KE', 'OM', 'SA', 'SC', 'SO', 'TZ', 'YE'];

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

/** Excludes 0, 0, which is what many programs write for a missing position. */
export function isValidPosition({ lat, lon }: Coordinates): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
}

function samplePositions(positions: Coordinates[]): Coordinates[] {
  const step = Math.ceil(positions.length / SAMPLE_SIZE);
  return positions.filter((_, index) => index % step === 0);
}

function holdsForMost(
  positions: Coordinates[],
  predicate: (position: Coordinates) => boolean,
): boolean {
  return positions.filter(predicate).length > positions.length / 2;
}

function findCountry(position: Coordinates): string | undefined {
  return isValidPosition(position) ? countriesNear(position)[0] : undefined;
}

function isPlausible(position: Coordinates): boolean {
  const country = findCountry(position);
  return country !== undefined && !SWAPPED_EUROPE_COUNTRIES.includes(country);
}

function isProjected({ lat, lon }: Coordinates): boolean {
  return Math.max(Math.abs(lat), Math.abs(lon)) > DEGREES_MAX;
}

/** Names the countries of a sample of `positions`, for the operator to check. */
export function describeCountries(positions: Coordinates[]): string {
  const countries = samplePositions(positions)
    .map(findCountry)
    .filter((country) => country !== undefined);
  const names = [...new Set(countries)].map((country) => countryNames.of(country));
  return names.sort().join(', ') || 'no country';
}

export function assertNotProjected(positions: Coordinates[]): void {
  const example = positions.find(isProjected);
  if (!example || !holdsForMost(positions, isProjected)) return;
  throw new UsageError(
    `The positions are not degrees: x ${example.lon}, y ${example.lat} looks like projected ` +
      'metres. Export the file in WGS 84 (EPSG:4326), or name its latitude and longitude ' +
      'columns with --lat COLUMN --lon COLUMN.',
  );
}

export function assertNotSwapped(positions: Coordinates[]): void {
  const sample = samplePositions(positions);
  const swappedSample = sample.map(({ lat, lon }) => ({ lat: lon, lon: lat }));
  if (holdsForMost(sample, isPlausible) || !holdsForMost(swappedSample, isPlausible)) return;
  throw new UsageError(
    `Latitude and longitude look swapped: the positions lie in ${describeCountries(sample)} ` +
      `as read, and in ${describeCountries(swappedSample)} the other way round.\n` +
      'Name the columns with --lat COLUMN --lon COLUMN, or with --lon COLUMN alone if one column ' +
      'holds "longitude, latitude". A GeoJSON geometry must have the longitude first. ' +
      'If the positions are right as read, pass --keep-order.',
  );
}
