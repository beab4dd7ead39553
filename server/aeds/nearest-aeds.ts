import type { Aed } from '@nearhand/domain/contract/incident-views';
import { computeDestination, computeDistanceM, type Coordinates } from '@nearhand/domain/geo';
import { AED_MAX_COUNT, AED_MAX_DISTANCE_M } from '@nearhand/domain/limits';
import { or, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../db/database';
import { aeds } from './tables';

/** The search radius in degrees of latitude. */
const LAT_MARGIN = computeDestination({ lat: 0, lon: 0 }, AED_MAX_DISTANCE_M, 0).lat;

/** The search radius in degrees of longitude, taken at the circle's poleward edge. */
function computeLonMargin(lat: number): number {
  const polewardLat = Math.min(90, Math.abs(lat) + LAT_MARGIN);
  return Math.min(180, LAT_MARGIN / Math.cos((polewardLat * Math.PI) / 180));
}

/** The expression must equal that of `aeds_position_index`, or PostgreSQL scans the table. */
function isInBoundingBox({ lat, lon }: Coordinates): SQL {
  const lonMargin = computeLonMargin(lat);
  const southWest = sql`point(${lon - lonMargin}, ${lat - LAT_MARGIN})`;
  const northEast = sql`point(${lon + lonMargin}, ${lat + LAT_MARGIN})`;
  return sql`point(${aeds.lon}, ${aeds.lat}) <@ box(${southWest}, ${northEast})`;
}

/** The `AED_MAX_COUNT` nearest devices within `AED_MAX_DISTANCE_M` of `position`, nearest first. */
export async function findNearestAeds(database: Database, position: Coordinates): Promise<Aed[]> {
  // The same position one turn further east or west covers the far side of the 180th meridian.
  const wrappedPosition = {
    lat: position.lat,
    lon: position.lon + (position.lon < 0 ? 360 : -360),
  };
  const candidates = await database
    .select()
    .from(aeds)
    .where(or(isInBoundingBox(position), isInBoundingBox(wrappedPosition)));

  return candidates
    .map((row) => ({ ...row, distanceM: computeDistanceM(position, row) }))
    .filter(({ distanceM }) => distanceM <= AED_MAX_DISTANCE_M)
    .sort((first, second) => first.distanceM - second.distanceM || first.id - second.id)
    .slice(0, AED_MAX_COUNT)
    .map(({ id, distanceM, importedAt, ...details }) => ({
      ...details,
      distanceM: Math.round(distanceM),
      importedAt: importedAt.toISOString(),
    }));
}
