import { execFile } from 'node:child_process';
import { mkdtemp, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { replaceSource } from '../import/replace-source';
import { type AedImportOptions, importAeds } from '../import-aeds';
import { aeds } from '../tables';
import { buildDevice, setUpDatabase } from './support';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');

const { getDatabase, getDatabaseUrl } = setUpDatabase();
let directory: string;
let filePath: string;

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'nearhand-aeds-'));
  filePath = path.join(directory, 'devices.csv');
});
afterAll(() => rm(directory, { recursive: true }));

const buildCsv = (...names: string[]) =>
  ['name,lat,lon', ...names.map((name) => `${name},52.52,13.405`)].join('\n');

async function importContent(content: string | Buffer, options: Partial<AedImportOptions> = {}) {
  await writeFile(filePath, content);
  return importAeds(getDatabase(), { path: filePath, source: 'City', ...options });
}

async function listNames() {
  const rows = await getDatabase().select().from(aeds);
  return rows.map(({ name }) => name).sort();
}

function replaceCity(...names: string[]) {
  const devices = names.map((name) => buildDevice({ name }));
  return replaceSource(getDatabase(), { source: 'City', devices, importedAt: new Date() });
}

describe('replacing a source', () => {
  test('replaces the earlier rows of that source only', async () => {
    await importContent(buildCsv('Old'));
    await importContent(buildCsv('Other'), { source: 'County' });
    await importContent(buildCsv('New'));
    expect(await listNames()).toEqual(['New', 'Other']);
  });

  test('matches the source in any letter case and with stray spaces', async () => {
    await importContent(buildCsv('Old'));
    await importContent(buildCsv('New'), { source: ' city ' });
    expect(await listNames()).toEqual(['New']);
  });

  test('keeps the earlier rows when the file has no usable row', async () => {
    await importContent(buildCsv('Old'));
    await expect(importContent(buildCsv())).rejects.toThrow('no usable row');
    expect(await listNames()).toEqual(['Old']);
  });

  test('keeps the earlier rows when the database refuses a row', async () => {
    await replaceCity('Old');
    await expect(replaceCity('New', 'NUL \u0000')).rejects.toThrow();
    expect(await listNames()).toEqual(['Old']);
  });

  test('keeps the rows of only one of several concurrent imports', async () => {
    await Promise.all([replaceCity('First'), replaceCity('Second'), replaceCity('Third')]);
    expect(await listNames()).toHaveLength(1);
  });

  test('stores quotes, braces and backslashes as text', async () => {
    await replaceCity(`L'école "{A,B}" \\`);
    expect(await listNames()).toEqual([`L'école "{A,B}" \\`]);
  });

  test('refuses an empty source', async () => {
    await expect(importContent(buildCsv('Hall'), { source: ' ' })).rejects.toThrow('--source');
  });
});

describe('reading the file', () => {
  const windowsContent = Buffer.from(buildCsv('L\x92\xE9cole'), 'latin1');

  test('ignores a byte order mark', async () => {
    await importContent(`\uFEFF${buildCsv('L’école')}`);
    expect(await listNames()).toEqual(['L’école']);
  });

  test('names --encoding for a file that is not UTF-8', async () => {
    await expect(importContent(windowsContent)).rejects.toThrow('--encoding windows-1252');
  });

  test.each([
    ['windows-1252', windowsContent],
    ['latin1', windowsContent],
    ['utf-16le', Buffer.from(`\uFEFF${buildCsv('L’école')}`, 'utf16le')],
  ])('decodes %s', async (encoding, content) => {
    await importContent(content, { encoding });
    expect(await listNames()).toEqual(['L’école']);
  });

  test('refuses an unknown encoding', async () => {
    await expect(importContent('', { encoding: 'ansi' })).rejects.toThrow('"ansi" is unknown');
  });

  test('refuses a directory', async () => {
    await expect(importContent('', { path: directory })).rejects.toThrow('not a regular file');
  });

  test('refuses a file over 200 MB', async () => {
    await writeFile(filePath, buildCsv('Hall'));
    await truncate(filePath, 200 * 1024 * 1024 + 1);
    const result = importAeds(getDatabase(), { path: filePath, source: 'City' });
    await expect(result).rejects.toThrow('the limit is 200 MB');
  });
});

describe('npm run aed:import', () => {
  const runImport = (...args: string[]) =>
    promisify(execFile)(
      'npm',
      ['--prefix', PROJECT_DIRECTORY, 'run', '--silent', 'aed:import', '--', ...args],
      { cwd: directory, env: { ...process.env, DATABASE_URL: getDatabaseUrl() } },
    );

  test("imports a file relative to the caller's directory and reports the counts", async () => {
    await writeFile(filePath, 'lat,lon,access\n52.52,13.405,\n,,yes\n52.52,13.405,private');
    const { stdout } = await runImport('devices.csv', '--source', 'City');
    expect(stdout.trim().split('\n')).toEqual([
      'Wrote 1 of 1 rows',
      'Defibrillators imported: 1, in Germany.',
      'Skipped 1 with no valid position in decimal degrees (line 3 has none) and 1 private, no-access or disused.',
    ]);
  });

  test('exits with status 1 and one line for a missing file', async () => {
    await expect(runImport('missing.csv', '--source', 'City')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^There is no file \S+missing\.csv\.\n$/),
    });
  });

  test('prints the usage without --source', async () => {
    await expect(runImport('devices.csv')).rejects.toMatchObject({
      stderr: expect.stringMatching(/^--source is required\.\nUsage:/),
    });
  });
});
