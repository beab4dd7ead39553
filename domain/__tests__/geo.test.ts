import {
  computeBearing,
  computeDestination,
  computeDistanceM,
  formatCoordinates,
  roundCoordinates,
} from '../geo';

const BERLIN = { lat: 52.52, lon: 13.405 };

describe('computeDistanceM', () => {
  it('gives 111,195 m for one degree of latitude', () => {
    expect(computeDistanceM({ lat: 0, lon: 0 }, { lat: 1, lon: 0 })).toBeCloseTo(111_195, 0);
  });

  it('crosses the 180th meridian by the shorter arc', () => {
    const distanceM = computeDistanceM({ lat: 0, lon: 179.995 }, { lat: 0, lon: -179.995 });
    expect(distanceM).toBeCloseTo(1112, 0);
  });

  it('gives half the circumference for antipodal points', () => {
    expect(computeDistanceM(BERLIN, { lat: -52.52, lon: -166.595 })).toBeCloseTo(20_015_087, -1);
  });
});

describe('computeDestination', () => {
  it('inverts distance and bearing', () => {
    const destination = computeDestination(BERLIN, 1000, 70);
    expect(computeDistanceM(BERLIN, destination)).toBeCloseTo(1000);
    expect(computeBearing(BERLIN, destination)).toBeCloseTo(70);
  });

  it('wraps the longitude at the 180th meridian', () => {
    expect(computeDestination({ lat: 0, lon: 180 }, 1112, 90).lon).toBeCloseTo(-179.99);
  });
});

it('rounds coordinates to 3 decimals', () => {
  expect(roundCoordinates({ lat: 52.52049, lon: -13.40551 })).toEqual({ lat: 52.52, lon: -13.406 });
});

it('formats coordinates without a negative zero', () => {
  expect(formatCoordinates({ lat: 52.52, lon: -0.000001 })).toBe('52.52000, 0.00000');
});
