import borderLocations from '@test/fixtures/border-locations.json';

import { countriesNear } from '../country';

describe('countriesNear', () => {
  it.each(borderLocations)('includes $country for $name', ({ lat, lon, country }) => {
    expect(countriesNear({ lat, lon })).toContain(country);
  });

  it.each([
    ['an inland city', 52.52, 13.405, ['DE']],
    ['latitude 0', 0, 37, ['KE']],
    ['longitude 0', 51.4779, 0, ['GB']],
    ['longitude +180', -16.8, 180, ['FJ']],
    ['longitude -180', -16.8, -180, ['FJ']],
    ['central Nicosia', 35.17531, 33.3642, ['CY']],
    ['a territory with its own number', -22.27407, 166.44884, ['NC']],
    ['the open sea', 0, 0, []],
    ['the North Pole', 90, 0, []],
  ])('resolves %s', (_description, lat, lon, expected) => {
    expect(countriesNear({ lat, lon })).toEqual(expected);
  });

  it('lists the country at the position before its neighbour', () => {
    expect(countriesNear({ lat: 47.66033, lon: 9.17582 })).toEqual(['DE', 'CH']);
  });
});
