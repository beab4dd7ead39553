import { BERLIN, VIENNA } from '@test/fixtures/positions';

import { buildRouteLine, computeBounds } from '../map-scene';

const WEST_OF_ANTIMERIDIAN = { lat: -17, lon: 179.5 };
const EAST_OF_ANTIMERIDIAN = { lat: -16, lon: -179.5 };

it('bounds all markers, as [lon, lat]', () => {
  expect(computeBounds([{ position: BERLIN }, { position: VIENNA }])).toEqual({
    sw: [BERLIN.lon, VIENNA.lat],
    ne: [VIENNA.lon, BERLIN.lat],
  });
});

it('keeps the bounds narrow across the 180th meridian', () => {
  const markers = [{ position: WEST_OF_ANTIMERIDIAN }, { position: EAST_OF_ANTIMERIDIAN }];

  expect(computeBounds(markers)).toEqual({ sw: [179.5, -17], ne: [180.5, -16] });
});

it('draws the route the short way across the 180th meridian', () => {
  const route = { from: EAST_OF_ANTIMERIDIAN, to: WEST_OF_ANTIMERIDIAN };

  expect(buildRouteLine(route).coordinates).toEqual([
    [-179.5, -16],
    [-180.5, -17],
  ]);
});
