import { sql } from 'drizzle-orm';
import { bigint, doublePrecision, index, pgTable, text } from 'drizzle-orm/pg-core';

import { timestamptz } from '../db/columns';

export const aeds = pgTable(
  'aeds',
  {
    id: bigint('id', { mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    /** The operator's name for the data set. An import replaces all rows of its source. */
    source: text('source').notNull(),
    name: text('name'),
    lat: doublePrecision('lat').notNull(),
    lon: doublePrecision('lon').notNull(),
    locationDescription: text('location_description'),
    openingHours: text('opening_hours'),
    importedAt: timestamptz('imported_at').notNull(),
  },
  (table) => [index('aeds_position_index').using('gist', sql`point(${table.lon}, ${table.lat})`)],
);
