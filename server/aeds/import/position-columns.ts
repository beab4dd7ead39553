import type { Coordinates } from '@nearhand/domain/geo';

import { UsageError } from '../../usage-error';
import { parseCoordinates, parsePositionCell } from './parse-position';
import { quoteText } from './quote-text';
import {
  type ColumnOptions,
  type Fields,
  type SourceRow,
  toColumnKey,
  toColumnKeys,
} from './source-row';

export type PositionReader = (fields: Fields) => Pick<SourceRow, 'position' | 'positionText'>;

const LISTED_COLUMNS_MAX = 60;

const LAT_KEYS = toColumnKeys(
  `lat, latitude, latitud, latitudine, Breite, Breitengrad, breedtegraad, c_lat_coor1,
   szerokość geograficzna`,
);
const LON_KEYS = toColumnKeys(
  `lon, lng, long, longitude, longitud, longitudine, Länge, Laenge, Längengrad, Laengengrad,
   lengtegraad, c_long_coor1, długość geograficzna`,
);
const Y_KEYS = toColumnKeys('y, point_y, coord_y, y_coord, y_coordinate');
const X_KEYS = toColumnKeys('x, point_x, coord_x, x_coord, x_coordinate');
const LON_FIRST_KEYS = toColumnKeys('lon_lat, lng_lat, long_lat, longitude_latitude, xy');
/** Geometry columns come first, because their formats leave no doubt about the axis order. */
const LAT_FIRST_KEYS = toColumnKeys(
  `geometry, geom, the_geom, WKT, geo_point, geo_point_2d, geo_shape, lat_lon, lat_lng, lat_long,
   latitude_longitude, coordinates, coordinate, coords, coordonnées, coordenadas, Koordinaten,
   geolocation, géolocalisation, GPS, position`,
);

/** Matches `lat` in keys such as those of `geo_lat`, `Lat (WGS84)` and `lat [deg]`. */
function findKey(keys: string[], knownKeys: string[]): string | undefined {
  const bareKeys = keys.map((key) => key.replace(/^(geo|gps|wgs84)|(wgs84|deg|degrees|dd)$/g, ''));
  return knownKeys
    .map((knownKey) => (keys.includes(knownKey) ? knownKey : keys[bareKeys.indexOf(knownKey)]))
    .find((key) => key !== undefined);
}

function createPairReader(latKey?: string, lonKey?: string): PositionReader | undefined {
  if (latKey === undefined || lonKey === undefined) return undefined;
  return (fields) => {
    const cells = [fields.get(latKey), fields.get(lonKey)];
    return { position: parseCoordinates(...cells), positionText: cells.join(' ').trim() };
  };
}

function createCellReader(
  key: string | undefined,
  firstAxis: keyof Coordinates,
): PositionReader | undefined {
  if (key === undefined) return undefined;
  return (fields) => {
    const positionText = fields.get(key) ?? '';
    return { position: parsePositionCell(positionText, firstAxis), positionText };
  };
}

/** The first option that names none of `columnNames`, as its flag and value. */
export function findUnmatchedOption(
  columnNames: string[],
  options: ColumnOptions,
): string | undefined {
  const keys = columnNames.map(toColumnKey);
  for (const flag of ['lat', 'lon', 'name'] as const) {
    const columnName = options[flag];
    if (columnName !== undefined && !keys.includes(toColumnKey(columnName))) {
      return `--${flag} ${quoteText(columnName)}`;
    }
  }
  return undefined;
}

/** A flag given alone names a column with both numbers, and says which of them comes first. */
export function createOptionReader({ lat, lon }: ColumnOptions): PositionReader | undefined {
  const latKey = lat === undefined ? undefined : toColumnKey(lat);
  const lonKey = lon === undefined || lon === lat ? undefined : toColumnKey(lon);
  return (
    createPairReader(latKey, lonKey) ??
    createCellReader(latKey, 'lat') ??
    createCellReader(lonKey, 'lon')
  );
}

/** Undefined if `columnNames` holds no usual position column. */
export function detectPositionReader(columnNames: string[]): PositionReader | undefined {
  const keys = columnNames.map(toColumnKey);
  return (
    createPairReader(findKey(keys, LAT_KEYS), findKey(keys, LON_KEYS)) ??
    createCellReader(findKey(keys, LON_FIRST_KEYS), 'lon') ??
    createCellReader(findKey(keys, LAT_FIRST_KEYS), 'lat') ??
    // Last, because x and y are often projected metres beside another column in degrees.
    createPairReader(findKey(keys, Y_KEYS), findKey(keys, X_KEYS))
  );
}

export function createColumnError(columnNames: string[], options: ColumnOptions): UsageError {
  const listed = columnNames.slice(0, LISTED_COLUMNS_MAX).map(quoteText).join(', ') || 'none';
  const unmatchedOption = findUnmatchedOption(columnNames, options);
  if (unmatchedOption !== undefined) {
    return new UsageError(`${unmatchedOption} names no column. Columns found: ${listed}.`);
  }
  return new UsageError(
    `No position columns were recognised. Columns found: ${listed}.\n` +
      'Name them with --lat COLUMN --lon COLUMN. If one column holds both numbers, give only ' +
      'the flag of the number that comes first.',
  );
}
