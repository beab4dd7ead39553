import { type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { aeds } from '../tables';
import type { Device } from './parse-aeds';

const BATCH_SIZE = 25_000;

interface SourceImport {
  source: string;
  devices: Device[];
  importedAt: Date;
  onProgress?: (message: string) => void;
}

/** Sends one array per column, since a VALUES list is limited to 65,535 parameters. */
function buildInsert(batch: Device[], { source, importedAt }: SourceImport): SQL {
  const toArray = (field: keyof Device): unknown => sql.param(batch.map((device) => device[field]));
  return sql`
    insert into ${aeds} (source, imported_at, lat, lon, name, location_description, opening_hours)
    select ${source}, ${importedAt}, * from unnest(
      ${toArray('lat')}::float8[], ${toArray('lon')}::float8[], ${toArray('name')}::text[],
      ${toArray('locationDescription')}::text[], ${toArray('openingHours')}::text[]
    )`;
}

/** Replaces the rows of `source`, matched in any letter case, in one transaction. */
export async function replaceSource(database: Database, sourceImport: SourceImport): Promise<void> {
  const { source, devices, onProgress } = sourceImport;
  await database.transaction(async (transaction) => {
    // This mode makes a concurrent import wait, and lets readers see the earlier rows meanwhile.
    await transaction.execute(sql`lock table ${aeds} in share row exclusive mode`);
    await transaction.delete(aeds).where(sql`lower(${aeds.source}) = lower(${source})`);
    for (let offset = 0; offset < devices.length; offset += BATCH_SIZE) {
      const batch = devices.slice(offset, offset + BATCH_SIZE);
      await transaction.execute(buildInsert(batch, sourceImport));
      onProgress?.(`Wrote ${offset + batch.length} of ${devices.length} rows`);
    }
    await transaction.execute(sql`analyze ${aeds}`);
  });
}
