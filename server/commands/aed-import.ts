import path from 'node:path';
import { parseArgs } from 'node:util';

import { describeCountries } from '../aeds/import/check-positions';
import { describeSkippedRows } from '../aeds/import/parse-aeds';
import { type AedImportOptions, importAeds } from '../aeds/import-aeds';
import { describeCause, exitWithError, UsageError } from '../usage-error';
import { runCommand } from './run-command';

const USAGE =
  'Usage: npm run aed:import -- FILE --source NAME\n' +
  '         [--lat COLUMN] [--lon COLUMN] [--name COLUMN] [--encoding NAME] [--keep-order]';

const FLAGS = {
  source: { type: 'string' },
  lat: { type: 'string' },
  lon: { type: 'string' },
  name: { type: 'string' },
  encoding: { type: 'string' },
  'keep-order': { type: 'boolean' },
} as const;

function parseArguments(args: string[]): AedImportOptions {
  try {
    const { positionals, values } = parseArgs({ args, options: FLAGS, allowPositionals: true });
    const { source, 'keep-order': keepOrder, ...fileOptions } = values;
    const [file, extraArgument] = positionals;
    if (file === undefined) throw new Error('FILE is required.');
    if (source === undefined) throw new Error('--source is required.');
    if (extraArgument !== undefined) {
      throw new Error(`Unexpected argument "${extraArgument}". Quote a value that has spaces.`);
    }
    // npm runs scripts in the package root, and keeps the caller's directory in INIT_CWD.
    const filePath = path.resolve(process.env.INIT_CWD ?? '.', file);
    return { ...fileOptions, path: filePath, source, keepOrder };
  } catch (error) {
    throw new UsageError(`${describeCause(error)}\n${USAGE}`);
  }
}

async function main(args: string[]): Promise<void> {
  const options = parseArguments(args);
  await runCommand(async (database) => {
    const result = await importAeds(database, { ...options, onProgress: console.log });
    const { devices } = result;
    console.log(`Defibrillators imported: ${devices.length}, in ${describeCountries(devices)}.`);
    console.log(describeSkippedRows(result));
  });
}

main(process.argv.slice(2)).catch(exitWithError);
