import { computeDistanceM, type Coordinates } from '@nearhand/domain/geo';
import { removeInvisibleMarks } from '@nearhand/domain/normalize-text';
import { z } from 'zod';

/** A line or an area locates a device only if no vertex is further than this from its centre. */
const SHAPE_MAX_RADIUS_M = 100;

const DEGREES_PATTERN = /^([+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?) ?°? ?([NSEW])?$/i;
const WKT_POINT_PATTERN = /^(?:SRID=\d+;)?POINT ?Z? ?\( ?(\S+) ([^\s)]+)/i;

const degreesSchema = z.union([z.number(), z.string().transform(parseDegrees).pipe(z.number())]);
const vertexSchema = z.tuple([degreesSchema, degreesSchema], z.unknown());
const geometrySchema = z.object({
  coordinates: z.union([
    vertexSchema.transform((vertex) => [vertex]),
    z.array(vertexSchema),
    z.array(z.array(vertexSchema)).transform((rings) => rings.flat()),
  ]),
});

function normalizeNumberText(text: string): string {
  return removeInvisibleMarks(text.normalize('NFKC'))
    .replace(/[\p{Pd}\u2212]/gu, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Reads decimal degrees with a point or a comma, an optional `°` and an optional hemisphere. */
function parseDegrees(text: string): number | null {
  const match = DEGREES_PATTERN.exec(normalizeNumberText(text).replace(',', '.'));
  if (!match) return null;
  const [, digits, hemisphere = ''] = match;
  return /[SW]/i.test(hemisphere) ? -Math.abs(Number(digits)) : Number(digits);
}

export function parseCoordinates(latText = '', lonText = ''): Coordinates | null {
  const lat = parseDegrees(latText);
  const lon = parseDegrees(lonText);
  return lat === null || lon === null ? null : { lat, lon };
}

/** The position of a GeoJSON point, or the centre of a small shape such as a building. */
export function parseGeometry(geometry: unknown): Coordinates | null {
  const { coordinates = [] } = geometrySchema.safeParse(geometry).data ?? {};
  const vertices = coordinates.map(([lon, lat]) => ({ lat, lon }));
  if (vertices.length <= 1) return vertices[0] ?? null;

  const center = {
    lat: vertices.reduce((sum, { lat }) => sum + lat, 0) / vertices.length,
    lon: vertices.reduce((sum, { lon }) => sum + lon, 0) / vertices.length,
  };
  const isSmall = vertices.every(
    (vertex) => computeDistanceM(center, vertex) <= SHAPE_MAX_RADIUS_M,
  );
  return isSmall ? center : null;
}

function parseGeometryText(text: string): Coordinates | null {
  try {
    return parseGeometry(JSON.parse(text));
  } catch {
    return null;
  }
}

/**
 * Reads a cell that holds a whole position. GeoJSON and WKT define their own axis order;
 * `firstAxis` gives that of a bare pair of numbers.
 */
export function parsePositionCell(cell: string, firstAxis: keyof Coordinates): Coordinates | null {
  const text = normalizeNumberText(cell);
  if (text.startsWith('{')) return parseGeometryText(text);

  const wktMatch = WKT_POINT_PATTERN.exec(text);
  if (wktMatch) return parseCoordinates(wktMatch[2], wktMatch[1]);

  const pair = text.replace(/^[([] ?| ?[)\]]$/g, '');
  // A bare comma separates only when nothing else does, because it may be a decimal comma.
  const [first, second, ...rest] = pair.split(/[ ;]/.test(pair) ? / ?; ?| ?, | / : ',');
  if (rest.length > 0) return null;
  return firstAxis === 'lat' ? parseCoordinates(first, second) : parseCoordinates(second, first);
}
