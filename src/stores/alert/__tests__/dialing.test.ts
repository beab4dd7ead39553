import { TOKYO, VIENNA } from '@test/fixtures/positions';

import { listCallNumbers } from '../call-numbers';
import { createCaller } from './create-caller';

const KONSTANZ = { lat: 47.66033, lon: 9.17582 };
const OPEN_SEA = { lat: 0, lon: 0 };

describe('the time of the call', () => {
  it.each([
    ['the server answers', {}, 0],
    ['the server answers after 300 ms', { response: 300 }, 300],
    ['the phone is offline', { request: 'fail' }, 0],
    ['the server hangs', { request: 'hang' }, 500],
    ['the fix takes 700 ms', { currentFix: 700 }, 700],
    ['the fix comes late and the server hangs', { currentFix: 1800, request: 'hang' }, 1900],
    ['both position calls fail', { currentFix: 'fail', lastKnownFix: 'fail' }, 0],
    ['both position calls hang', { currentFix: 'hang', lastKnownFix: 'hang' }, 1900],
    ['the borders never load', { borders: 'hang' }, 1000],
  ])('when %s', async (_situation, behaviors, expectedDelayMs) => {
    const dialTimes = [];
    const dialer = { open: async () => void dialTimes.push(caller.clock.now()) };
    const caller = await createCaller({ services: { dialer } });
    Object.assign(caller.device.behaviors, behaviors);

    await caller.raiseAlert();
    await caller.clock.advance(30_000);

    expect(dialTimes).toEqual([caller.getAlert().raisedAt + expectedDelayMs]);
  });

  it('is immediate without location permission', async () => {
    const caller = await createCaller({ behaviors: { lastKnownFix: 'hang' } });
    caller.device.locationAccess.foreground = 'denied';

    await caller.raiseAlert();

    expect(caller.device.dialedNumbers).toEqual(['112']);
  });

  it('is immediate when the app leaves the foreground', async () => {
    const caller = await createCaller({ behaviors: { currentFix: 'hang' } });
    await caller.raiseAlert();

    await caller.phone.setForeground(false);

    expect(caller.device.dialedNumbers).toEqual(['112']);
  });

  it('is not delayed by failing storage', async () => {
    const caller = await createCaller();
    caller.device.isStorageFailing = true;

    await caller.raiseAlert();

    expect(caller.device.dialedNumbers).toEqual(['112']);
  });
});

describe('the number', () => {
  it.each([
    ['the override', { profile: { countryOverride: 'US' }, position: TOKYO }, '911'],
    ['the position', { position: TOKYO, region: 'US' }, '119'],
    ['the region without a position', { position: null, region: 'AU' }, '000'],
    ['the region on the open sea', { position: OPEN_SEA, region: 'GB' }, '999'],
    ['the geocoder at a border', { position: KONSTANZ, geocodedCountry: 'CH' }, '144'],
    [
      'the geocoder without borders',
      { behaviors: { borders: 'fail' }, geocodedCountry: 'NO' },
      '113',
    ],
    ['112 when nothing gives a country', { position: null, region: '419' }, '112'],
  ])('follows %s', async (_source, options, expectedNumber) => {
    const caller = await createCaller(options);

    await caller.raiseAlert();

    expect(caller.device.dialedNumbers).toEqual([expectedNumber]);
  });

  it('follows the IP lookup without a position or a region', async () => {
    const caller = await createCaller({ position: null, region: null });
    caller.server.setIpCountry('BR');
    await caller.phone.launch();

    await caller.raiseAlert();

    expect(caller.device.dialedNumbers).toEqual(['192']);
  });

  it('does not wait for a geocoder that hangs', async () => {
    const caller = await createCaller({ position: KONSTANZ, behaviors: { geocoder: 'hang' } });

    await caller.raiseAlert();
    await caller.clock.advance(500);

    expect(caller.device.dialedNumbers).toEqual(['112']);
  });

  it('is found without the geocoder away from a border', async () => {
    const caller = await createCaller({ position: VIENNA });

    await caller.raiseAlert();

    expect(caller.device.geocodedPositions).toEqual([]);
  });

  it('changes to the local one when a fix arrives after the call', async () => {
    const caller = await createCaller({ position: TOKYO, behaviors: { currentFix: 5000 } });
    await caller.raiseAlert();
    await caller.clock.advance(5000);

    await caller.phone.runtime.alert.openDialer();

    expect(caller.device.dialedNumbers).toEqual(['112', '119']);
  });
});

describe('further numbers', () => {
  it.each([
    ['a neighbour', { position: KONSTANZ }, { nearby: [{ country: 'CH', number: '144' }] }],
    [
      'the local number under an override',
      { position: VIENNA, profile: { countryOverride: 'US' } },
      { primary: '911', nearby: [{ country: 'AT', number: '144' }] },
    ],
    ['the alternatives of the table', { position: VIENNA }, { alternatives: ['112'] }],
    [
      '112 for a row of low confidence',
      { position: null, region: 'AF' },
      { alternatives: ['112'] },
    ],
  ])('include %s', async (_description, options, expected) => {
    const caller = await createCaller(options);

    await caller.raiseAlert();

    expect(listCallNumbers(caller.getAlert())).toMatchObject(expected);
  });
});

it('returns to the running alert on a second hold', async () => {
  const caller = await createCaller();
  await caller.raiseAlert();

  expect(await caller.raiseAlert()).toBe('alreadyRunning');
  expect(caller.device.dialedNumbers).toEqual(['112']);
});

it('restores the alert after a restart without dialling again', async () => {
  const caller = await createCaller();
  await caller.raiseAlert();
  const { id, raisedAt } = caller.getAlert();

  await caller.phone.launch();
  await caller.clock.advance(10_000);

  expect(caller.getAlert()).toMatchObject({ id, raisedAt });
  expect(caller.device.dialedNumbers).toEqual(['112']);
});
