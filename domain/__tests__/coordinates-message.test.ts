import { buildCoordinatesMessage } from '../coordinates-message';

const position = { lat: 52.52, lon: 13.405, accuracyM: 11.2, fixAgeMs: 0 };

it('holds the coordinates, the accuracy and a map link', () => {
  expect(buildCoordinatesMessage({ isTest: false, position })).toBe(
    'EMERGENCY, ambulance needed. Position: 52.52000, 13.40500 (accuracy 12 m) ' +
      'https://osm.org/?mlat=52.52000&mlon=13.40500',
  );
});

it('starts with TEST for a test alarm', () => {
  expect(buildCoordinatesMessage({ isTest: true, position })).toMatch(/^TEST/);
});

it('says "location unavailable" without a position', () => {
  const message = buildCoordinatesMessage({ isTest: false, position: null });
  expect(message).toContain('location unavailable');
});

it('gives the age of a fix that is not current', () => {
  const stalePosition = { ...position, fixAgeMs: 170_000 };
  const message = buildCoordinatesMessage({ isTest: false, position: stalePosition });
  expect(message).toContain('3 min old');
});

it('fits one SMS segment with the longest values', () => {
  const longest = { lat: -89.12345, lon: -179.12345, accuracyM: 20_000_000, fixAgeMs: 600_000 };
  const message = buildCoordinatesMessage({ isTest: false, position: longest });
  expect(message.length).toBeLessThanOrEqual(160);
});
