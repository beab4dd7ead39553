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

function loadTranslations(language: Language) {
  return JSON.parse(readFileSync(path.join(TRANSLATIONS_DIRECTORY, `${language}.json`), 'utf8'));
}

function listTexts(node: string | object): string[] {
  return typeof node === 'string' ? [node] : Object.values(node).flatMap(listTexts);
}

/** The parts of a language's texts between which a line may wrap. */
export function listUnbreakableSegments(language: Language): string[] {
  const segments = listTexts(loadTranslations(language)).flatMap((text) =>
    text.replaceAll('\u00AD', '-').split(/\{\{.*?\}\}|[ \n\u200B]|(?<=[-–])/),
  );
  return [...new Set(segments)];
}

/** Returns a function that gives the pattern for a text that starts with a key's translation. */
export function loadTextPatterns(language: Language): (key: string) => RegExp {
  const translations = loadTranslations(language);
  return (key) => {
    const translation = key.split('.').reduce((group, name) => group?.[name], translations);
    if (typeof translation !== 'string') throw new Error(`${language}.json has no key ${key}`);
    return buildPattern(translation);
  };
}
