export interface Coordinates {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_M = 6_371_000;

const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;
const toDegrees = (radians: number): number => (radians * 180) / Math.PI;

/** Great-circle distance by the haversine formula. */
export function computeDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  // Rounding can push the value above 1 for antipodal points, where asin is NaN.
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Initial bearing in degrees clockwise from north, in [0, 360). */
export function computeBearing(from: Coordinates, to: Coordinates): number {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const lonDelta = toRadians(to.lon - from.lon);
  const east = Math.sin(lonDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDelta);
  return (toDegrees(Math.atan2(east, north)) + 360) % 360;
}

/** The point `distanceM` from `origin` along `bearing`, with its longitude in [-180, 180). */
export function computeDestination(
  origin: Coordinates,
  distanceM: number,
  bearing: number,
): Coordinates {
  const arc = distanceM / EARTH_RADIUS_M;
  const heading = toRadians(bearing);
  const originLat = toRadians(origin.lat);
  const lat = Math.asin(
    Math.sin(originLat) * Math.cos(arc) + Math.cos(originLat) * Math.sin(arc) * Math.cos(heading),
  );
  const lonDelta = Math.atan2(
    Math.sin(heading) * Math.sin(arc) * Math.cos(originLat),
    Math.cos(arc) - Math.sin(originLat) * Math.sin(lat),
  );
  return { lat: toDegrees(lat), lon: ((origin.lon + toDegrees(lonDelta) + 540) % 360) - 180 };
}

/** Rounds to 3 decimals (about 100 m), the precision that is broadcast to a whole country. */
export function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(3)), lon: Number(lon.toFixed(3)) };
}

/** Uses a decimal point in every locale: a decimal comma is ambiguous in "lat, lon". */
export function formatDegrees(degrees: number): string {
  // The inner round trip prevents "-0.00000".
  return Number(degrees.toFixed(5)).toFixed(5);
}

export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${formatDegrees(lat)}, ${formatDegrees(lon)}`;
}
