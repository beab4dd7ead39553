import { z } from 'zod';

import { UsageError } from '../../usage-error';
import { parseGeometry } from './parse-position';
import { createColumnError, createOptionReader, findUnmatchedOption } from './position-columns';
import { type ColumnOptions, type SourceRow, toColumnKey } from './source-row';

const objectSchema = z.record(z.string(), z.unknown()).catch({});
const anyFeatureSchema = z.looseObject({ type: z.literal('Feature') });
const featureListSchema = z.union([
  z.object({ features: z.array(z.unknown()) }).transform(({ features }) => features),
  z.array(anyFeatureSchema),
  anyFeatureSchema.transform((feature) => [feature]),
]);
const featureSchema = z
  .object({ geometry: objectSchema, properties: objectSchema })
  .catch({ geometry: {}, properties: {} });

function parseFeatures(text: string): unknown[] {
  let document: unknown;
  try {
    document = JSON.parse(text);
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
    throw new UsageError(`The file is not valid JSON. ${error.message}`);
  }
  const { data: features } = featureListSchema.safeParse(document);
  if (features) return features;
  throw new UsageError(
    'The file is JSON but not GeoJSON: it has no "features" list. Export it as GeoJSON or CSV.',
  );
}

/** Includes OpenStreetMap tags that osmtogeojson nests in `tags` and GDAL packs in `other_tags`. */
function listProperties(properties: Record<string, unknown>): [string, unknown][] {
  const { tags = {}, other_tags: packedTags } = properties;
  const entries = [...Object.entries(properties), ...Object.entries(objectSchema.parse(tags))];
  if (typeof packedTags === 'string') {
    for (const [, name = '', value = ''] of packedTags.matchAll(
      /"([^"]+)"=>"((?:[^"\\]|\\.)*)"/g,
    )) {
      entries.push([name, value.replace(/\\(.)/g, '$1')]);
    }
  }
  return entries.filter(([, value]) => typeof value !== 'object');
}

/** Calls `onRow` for every feature. `options.lat` and `options.lon` override the geometry. */
export function readGeoJson(
  text: string,
  options: ColumnOptions,
  onRow: (row: SourceRow) => void,
): void {
  const readOptionPosition = createOptionReader(options);
  const keysByPropertyName = new Map<string, string>();

  parseFeatures(text).forEach((feature, index) => {
    const { geometry, properties } = featureSchema.parse(feature);
    const fields = new Map<string, string>();
    for (const [name, value] of listProperties(properties)) {
      const key = keysByPropertyName.get(name) ?? toColumnKey(name);
      keysByPropertyName.set(name, key);
      fields.set(key, String(value));
    }
    const position = readOptionPosition?.(fields) ?? {
      position: parseGeometry(geometry),
      positionText: JSON.stringify(geometry.coordinates) ?? '',
    };
    onRow({ label: `feature ${index + 1}`, fields, ...position });
  });

  const propertyNames = [...keysByPropertyName.keys()];
  if (findUnmatchedOption(propertyNames, options) !== undefined) {
    throw createColumnError(propertyNames, options);
  }
}
