import { normalizeFreeText } from '@nearhand/domain/normalize-text';

import type { Database } from '../db/database';
import { UsageError } from '../usage-error';
import { parseAeds, type ParsedAeds, type ParseOptions } from './import/parse-aeds';
import { readTextFile } from './import/read-text-file';
import { replaceSource } from './import/replace-source';

const SOURCE_MAX_LENGTH = 100;

export interface AedImportOptions extends ParseOptions {
  path: string;
  /** Shown to responders beside each device. */
  source: string;
  encoding?: string;
}

/** Replaces the devices of `options.source` with those of a file, as a whole or not at all. */
export async function importAeds(
  database: Database,
  options: AedImportOptions,
): Promise<ParsedAeds> {
  const { path, encoding, onProgress } = options;
  const source = normalizeFreeText(options.source);
  if (source === '' || source.length > SOURCE_MAX_LENGTH) {
    throw new UsageError(`--source must have 1 to ${SOURCE_MAX_LENGTH} characters.`);
  }
  const parsed = parseAeds(await readTextFile(path, encoding), options);
  const { devices } = parsed;
  await replaceSource(database, { source, devices, importedAt: new Date(), onProgress });
  return parsed;
}
