import { API_ERRORS } from '@nearhand/domain/contract/errors';
import { EMERGENCY_NUMBERS } from '@nearhand/domain/emergency-numbers';
import { LANGUAGES } from '@nearhand/domain/languages';

import english from '../en.json';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
/** These Arabic plural forms each stand for one number, which the wording itself expresses. */
const ARABIC_EXACT_FORM = /_(zero|one|two)$/;

function flattenTexts(node, prefix = '') {
  const entries = Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : Object.entries(flattenTexts(value, `${prefix}${name}.`)),
  );
  return Object.fromEntries(entries);
}

const listPlaceholders = (text) => [...new Set(text.match(/(?<=\{\{)\w+/g))].sort();
const listFigures = (text) => [...new Set(text.match(/\d+/g))].sort();

describe.each(LANGUAGES)('%s', (language) => {
  describe.each([
    ['the app', '..'],
    ['the system prompts', '../native'],
  ])('for %s', (_description, directory) => {
    const sourceTexts = flattenTexts(require(`${directory}/en.json`));
    const texts = flattenTexts(require(`${directory}/${language}.json`));

    it("has the English keys, with the language's plural forms", () => {
      const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
      const expectedKeys = Object.keys(sourceTexts).flatMap((key) =>
        pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
      );

      expect(Object.keys(texts).sort()).toEqual([...new Set(expectedKeys)].sort());
    });

    it('has the English placeholders', () => {
      const mismatchedKeys = Object.keys(texts).filter((key) => {
        const mayOmitCount = language === 'ar' && ARABIC_EXACT_FORM.test(key);
        const text = mayOmitCount ? `{{count}} ${texts[key]}` : texts[key];
        const sourceText = sourceTexts[key.replace(PLURAL_SUFFIX, '_other')];
        return listPlaceholders(text).join() !== listPlaceholders(sourceText).join();
      });

      expect(mismatchedKeys).toEqual([]);
    });

    it('has no empty text', () => {
      expect(Object.keys(texts).filter((key) => texts[key].trim() === '')).toEqual([]);
    });
  });

  it('keeps every figure of the first-aid steps', () => {
    const sourceSteps = flattenTexts(english.firstAid.steps);
    const steps = flattenTexts(require(`../${language}.json`).firstAid.steps);

    const mismatchedKeys = Object.keys(sourceSteps).filter(
      (key) => listFigures(steps[key]).join() !== listFigures(sourceSteps[key]).join(),
    );

    expect(mismatchedKeys).toEqual([]);
  });
});

it('words every error code', () => {
  expect(Object.keys(english.errors)).toEqual(expect.arrayContaining(Object.keys(API_ERRORS)));
});

it('names every country that has an emergency number', () => {
  expect(Object.keys(english.countries)).toEqual(EMERGENCY_NUMBERS.map(({ country }) => country));
});
