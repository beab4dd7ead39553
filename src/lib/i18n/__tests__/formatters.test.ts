import { createI18n, loadTranslation } from '../create-i18n';
import { describeError } from '../describe-error';
import { createFormatters, formatElapsedTime } from '../formatters';

async function loadFormatters(languageTag) {
  const [language] = languageTag.split('-');
  const i18n = createI18n();
  await loadTranslation(i18n, language);
  return createFormatters(i18n.getFixedT(language), languageTag);
}

it.each([
  ['en-GB', 'formatDistance', 12.4, '12 m'],
  ['en-GB', 'formatDistance', 996, '1 km'],
  ['en-GB', 'formatDistance', 1240, '1.2 km'],
  ['de-DE', 'formatDistance', 1240, '1,2 km'],
  ['en-GB', 'formatAge', 59_000, 'just now'],
  ['de-DE', 'formatAge', 7_200_000, 'vor 2 Stunden'],
  ['en-US', 'formatDate', new Date(2027, 0, 8).getTime(), 'Jan 8, 2027'],
  ['en-GB', 'formatDate', new Date(2027, 0, 8).getTime(), '8 Jan 2027'],
  ['de-DE', 'formatCountry', 'AT', 'Österreich'],
  ['en-GB', 'formatEmail', 'a.b@example.org', 'a\u200B.b\u200B@example\u200B.org'],
  ['en-GB', 'formatWrappablePhoneNumber', '+447700900123', '+447700\u200B900123'],
  ['en-GB', 'formatWrappablePhoneNumber', '112', '112'],
  ['ar-EG', 'formatNumber', 1.5, '1.5'],
  ['ar-EG', 'formatLeftToRight', '+4930', '\u2066+4930\u2069'],
])('%s %s(%j) gives %s', async (languageTag, formatterName, value, expected) => {
  expect((await loadFormatters(languageTag))[formatterName](value)).toBe(expected);
});

it.each([
  [-500, '0:00'],
  [65_900, '1:05'],
])('formats an elapsed time of %d ms as %s', (elapsedMs, expected) => {
  expect(formatElapsedTime(elapsedMs)).toBe(expected);
});

it.each([
  [{ code: 'incident_ended', message: 'Ignored.' }, 'This alert has ended.'],
  [{ code: 'added_later', message: 'From the server.' }, 'From the server.'],
  [new TypeError('x is undefined'), 'Something went wrong. Try again.'],
])('describes the error %j', (error, expected) => {
  expect(describeError(createI18n().t, error)).toBe(expected);
});
