import { searchCountries } from '../country-search';

const OPTIONS = [
  { country: 'BD', name: 'Bangladesh' },
  { country: 'CI', name: 'Côte d’Ivoire' },
  { country: 'DK', name: 'Denmark' },
  { country: 'DE', name: 'Germany' },
  { country: 'GR', name: 'Ελλάδα' },
  { country: 'UA', name: 'Ukraine' },
  { country: 'GB', name: 'United Kingdom' },
];

const searchCodes = (query: string) =>
  searchCountries(OPTIONS, query).map(({ country }) => country);

it('lists every country for a blank query', () => {
  expect(searchCountries(OPTIONS, ' ')).toEqual(OPTIONS);
});

it.each([
  [" COTE D'ivoire ", 'CI'],
  ['ελλαδα', 'GR'],
])('ignores case, accents and punctuation in %j', (query, expectedCountry) => {
  expect(searchCodes(query)).toEqual([expectedCountry]);
});

it('ranks the ISO code before a prefix, and a prefix before a substring', () => {
  expect(searchCodes('de')).toEqual(['DE', 'DK', 'BD']);
});

it('matches a common abbreviation like the ISO code', () => {
  expect(searchCodes('uk')).toEqual(['GB', 'UA']);
});
