import { EMERGENCY_NUMBERS, findEmergencyNumber, getAmbulanceNumber } from '../emergency-numbers';

it('lists 245 distinct countries', () => {
  expect(new Set(EMERGENCY_NUMBERS.map((row) => row.country)).size).toBe(245);
});

it.each([
  ['DE', '112'],
  ['AT', '144'],
  ['AU', '000'],
  ['JP', '119'],
  ['NA', '112'],
  ['NO', '113'],
  [null, '112'],
])('gives %s the ambulance number %s', (country, expected) => {
  expect(getAmbulanceNumber(country)).toBe(expected);
});

it.each([
  ['DE', '112'],
  ['FR', '114'],
  ['AT', '0800133133'],
  ['IT', null],
])('gives %s the text number %s', (country, expected) => {
  expect(findEmergencyNumber(country).smsNumber).toBe(expected);
});

it('has a text number exactly where texts are supported', () => {
  const inconsistentRows = EMERGENCY_NUMBERS.filter(
    (row) => row.smsSupported !== (row.smsNumber !== null),
  );
  expect(inconsistentRows).toEqual([]);
});
