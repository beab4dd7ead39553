import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { runExpoCommand } from './expo-cli';

const PLATFORMS = ['ios', 'android', 'web'] as const;
const MAX_INITIAL_WEB_BYTES = 550_000;

const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|bench|scripts|server)\/|\/__tests__\//;
const NATIVE_ONLY_SOURCE_PATTERN =
  /\/node_modules\/(@rnmapbox|@react-native-community\/netinfo|expo-(audio|location|notifications|secure-store|sms|task-manager)|react-native-mmkv)\//;
const WEB_ONLY_SOURCE_PATTERN = /\/node_modules\/mapbox-gl\/|^\/src\/.*\.web\.tsx?$/;

/** The paths of all bundled modules, each with a leading slash for the repository's root. */
function listSources(bundleDirectory: string): string[] {
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const sourceMap = readFileSync(path.join(bundleDirectory, fileName), 'utf8');
      return (JSON.parse(sourceMap) as { sources: string[] }).sources;
    });
}

function checkSources(outputDirectory: string, platform: (typeof PLATFORMS)[number]): void {
  const sources = listSources(path.join(outputDirectory, '_expo/static/js', platform));
  const findSources = (pattern: RegExp): string[] =>
    sources.filter((source) => pattern.test(source));

  // Also proves that the paths have the form which the patterns assume.
  assert(sources.includes('/index.ts'), `The ${platform} source maps do not list /index.ts.`);
  assert.deepEqual(findSources(DEVELOPMENT_SOURCE_PATTERN), []);
  assert.deepEqual(
    findSources(platform === 'web' ? NATIVE_ONLY_SOURCE_PATTERN : WEB_ONLY_SOURCE_PATTERN),
    [],
  );
  console.log(`${platform} bundle: ${sources.length} modules, none of them development code`);
}

function checkInitialWebSize(outputDirectory: string): void {
  const html = readFileSync(path.join(outputDirectory, 'index.html'), 'utf8');
  const scriptPaths = html.match(/(?<=<script src=")[^"]+/g);
  assert(scriptPaths !== null, 'index.html references no script.');

  const byteCount = scriptPaths
    .map((scriptPath) => gzipSync(readFileSync(path.join(outputDirectory, scriptPath))).length)
    .reduce((sum, length) => sum + length);
  console.log(`web bundle: ${Math.round(byteCount / 1000)} kB of gzipped JavaScript at start-up`);
  assert(byteCount <= MAX_INITIAL_WEB_BYTES, `${byteCount} bytes exceed ${MAX_INITIAL_WEB_BYTES}.`);
}

export function checkBundles(outputDirectory: string): void {
  // Hermes's bytecode compiler has no build for Linux on Arm.
  runExpoCommand('expo', [
    'export',
    '--source-maps',
    '--no-bytecode',
    '--output-dir',
    outputDirectory,
  ]);
  for (const platform of PLATFORMS) checkSources(outputDirectory, platform);
  checkInitialWebSize(outputDirectory);
}
