import type { Coordinates } from '@nearhand/domain/geo';

import { UsageError } from '../../usage-error';
import { assertNotProjected, assertNotSwapped, isValidPosition } from './check-positions';
import { type DeviceDetails, isUnavailable, readDeviceDetails } from './device-details';
import { quoteText } from './quote-text';
import { readCsv } from './read-csv';
import { readGeoJson } from './read-geojson';
import type { ColumnOptions } from './source-row';

const PROGRESS_INTERVAL_ROWS = 50_000;
const INVALID_POSITION_EXAMPLES_MAX = 3;
/** An object, a list of objects or a comment. A CSV header may start with a bracket too. */
const JSON_START_PATTERN = /^\s*(?:\{|\[\s*[{\]]|\/[/*])/;

export type Device = Coordinates & DeviceDetails;

export interface ParseOptions extends ColumnOptions {
  /** Skips the check for swapped latitude and longitude. */
  keepOrder?: boolean;
  onProgress?: (message: string) => void;
}

export interface ParsedAeds {
  devices: Device[];
  unavailableCount: number;
  invalidPositionCount: number;
  /** The first rows without a valid position, such as `line 7 has "n/a"`. */
  invalidPositionExamples: string[];
}

export function describeSkippedRows(parsed: ParsedAeds): string {
  const { invalidPositionCount, invalidPositionExamples, unavailableCount } = parsed;
  const examples = invalidPositionCount === 0 ? '' : ` (${invalidPositionExamples.join(', ')})`;
  return (
    `Skipped ${invalidPositionCount} with no valid position in decimal degrees${examples} ` +
    `and ${unavailableCount} private, no-access or disused.`
  );
}

/** Reads GeoJSON or CSV, told apart by content. Throws `UsageError` if `text` is refused. */
export function parseAeds(text: string, options: ParseOptions = {}): ParsedAeds {
  if (text.trim() === '') throw new UsageError('The file is empty.');

  const numericPositions: Coordinates[] = [];
  const parsed: ParsedAeds = {
    devices: [],
    unavailableCount: 0,
    invalidPositionCount: 0,
    invalidPositionExamples: [],
  };
  let rowCount = 0;

  const readRows = JSON_START_PATTERN.test(text) ? readGeoJson : readCsv;
  readRows(text, options, ({ label, position, positionText, fields }) => {
    rowCount += 1;
    if (rowCount % PROGRESS_INTERVAL_ROWS === 0) options.onProgress?.(`Read ${rowCount} rows`);
    if (position) numericPositions.push(position);

    if (!position || !isValidPosition(position)) {
      parsed.invalidPositionCount += 1;
      if (parsed.invalidPositionCount <= INVALID_POSITION_EXAMPLES_MAX) {
        const value = positionText === '' ? 'none' : quoteText(positionText);
        parsed.invalidPositionExamples.push(`${label} has ${value}`);
      }
    } else if (isUnavailable(fields)) {
      parsed.unavailableCount += 1;
    } else {
      parsed.devices.push({ ...position, ...readDeviceDetails(fields, options.name) });
    }
  });

  assertNotProjected(numericPositions);
  if (!options.keepOrder) assertNotSwapped(numericPositions);
  if (parsed.devices.length === 0) {
    const hint =
      parsed.invalidPositionCount === 0
        ? ''
        : '\nIf the positions are in other columns, name them with --lat COLUMN --lon COLUMN.';
    throw new UsageError(`The file has no usable row. ${describeSkippedRows(parsed)}${hint}`);
  }
  return parsed;
}
