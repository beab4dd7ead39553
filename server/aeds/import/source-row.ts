import type { Coordinates } from '@nearhand/domain/geo';

/** The column names given with `--lat`, `--lon` and `--name`. */
export interface ColumnOptions {
  lat?: string;
  lon?: string;
  name?: string;
}

/** Text values by `toColumnKey` of their column or property name. */
export type Fields = ReadonlyMap<string, string>;

/** A CSV row or a GeoJSON feature. */
export interface SourceRow {
  /** Locates the row in messages, such as `line 12` or `feature 3`. */
  label: string;
  /** Null if missing or not numeric. The range is not checked yet. */
  position: Coordinates | null;
  /** The position as the file has it, for messages. */
  positionText: string;
  fields: Fields;
}

/** Reduces a column name to lower-case letters and digits, so `## Geo Point` gives `geopoint`. */
export function toColumnKey(columnName: string): string {
  return columnName
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** The keys of a comma-separated list of column names. */
export function toColumnKeys(columnNames: string): string[] {
  return columnNames.split(',').map(toColumnKey);
}
