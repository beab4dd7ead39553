import { LANGUAGES } from '@nearhand/domain/languages';

import translations from '../mail-translations.json';

const listPlaceholders = (texts: Record<string, string>) =>
  Object.entries(texts).map(([key, text]) => [key, text.match(/{{.*?}}/g)]);

it("has exactly the app's languages", () => {
  expect(Object.keys(translations)).toEqual(LANGUAGES);
});

it.each(LANGUAGES)('%s has the keys and placeholders of English', (language) => {
  expect(listPlaceholders(translations[language])).toEqual(listPlaceholders(translations.en));
});
