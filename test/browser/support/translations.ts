import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Language } from '@nearhand/domain/languages';

const TRANSLATIONS_DIRECTORY = path.join(__dirname, '../../../src/translations');

/** Playwright drops soft hyphens and zero-width spaces from a name, and replaces no-break spaces. */
function buildPattern(translation: string): RegExp {
  const source = translation
    .replace(/[.*+?^$()|[\]\\]/g, '\\$&')
    .replace(/\{\{.*?\}\}/g, '.*')
    .replace(/[\u00AD\u200B]/g, '$&?')
    .replace(/\s/g, '\\s');
  return new RegExp(`^${source}`);
}

/** Returns a function that gives the pattern for a text that starts with a key's translation. */
export function loadTextPatterns(language: Language): (key: string) => RegExp {
  const filePath = path.join(TRANSLATIONS_DIRECTORY, `${language}.json`);
  const translations = JSON.parse(readFileSync(filePath, 'utf8'));
  return (key) => {
    const translation = key.split('.').reduce((group, name) => group?.[name], translations);
    if (typeof translation !== 'string') throw new Error(`${language}.json has no key ${key}`);
    return buildPattern(translation);
  };
}
