import { HOUR_MS, MINUTE_MS } from '@nearhand/domain/duration';
import { BERLIN, offsetFromBerlin, VIENNA } from '@test/fixtures/positions';

import { createCaller } from './create-caller';

async function createIndoorCaller({ lastKnownAgeMs }) {
  const caller = await createCaller({ behaviors: { currentFix: 'hang' } });
  const timestamp = caller.clock.now() - lastKnownAgeMs;
  caller.device.lastKnownFix = { ...VIENNA, accuracyM: 30, timestamp };
  await caller.raiseAlert();
  return caller;
}

it('uploads at once with a fix that is 20 s old', async () => {
  const caller = await createIndoorCaller({ lastKnownAgeMs: 20_000 });

  expect(caller.listUploads()).toMatchObject([{ body: { ...VIENNA, fixAgeMs: 20_000 } }]);
});

it('takes an older fix after 10 s, with its age', async () => {
  const caller = await createIndoorCaller({ lastKnownAgeMs: 2 * MINUTE_MS });

  await caller.clock.advance(10_000);

  expect(caller.listUploads()).toMatchObject([{ body: { delayMs: 10_000, fixAgeMs: 130_000 } }]);
});

it('dials by an older fix before it takes that fix', async () => {
  const caller = await createIndoorCaller({ lastKnownAgeMs: 2 * MINUTE_MS });

  await caller.clock.advance(2000);

  expect(caller.device.dialedNumbers).toEqual(['144']);
});

it('takes an older fix the moment the app leaves the foreground', async () => {
  const caller = await createIndoorCaller({ lastKnownAgeMs: 2 * MINUTE_MS });
  await caller.clock.advance(2000);

  await caller.phone.setForeground(false);

  expect(caller.listUploads()).toMatchObject([{ body: { delayMs: 2000 } }]);
});

it('neither sends nor dials by a fix that is 6 hours old', async () => {
  const caller = await createIndoorCaller({ lastKnownAgeMs: 6 * HOUR_MS });

  await caller.clock.advance(MINUTE_MS);

  expect(caller.listUploads()).toEqual([]);
  expect(caller.device.dialedNumbers).toEqual(['112']);
});

it('does not send a kept fix once the permission is revoked', async () => {
  const caller = await createCaller();
  await caller.phone.runtime.position.refreshFix();
  caller.device.locationAccess.foreground = 'denied';
  await caller.phone.launch();

  await caller.raiseAlert();

  expect(caller.getAlert()).toMatchObject({ position: null, locationProblem: 'denied' });
});

it('alerts volunteers when a fix arrives within 10 minutes', async () => {
  const caller = await createCaller({ position: null });
  await caller.raiseAlert();
  await caller.clock.advance(9 * MINUTE_MS);
  expect(caller.getVolunteerStatus()).toBe('noPosition');

  caller.device.position = BERLIN;
  await caller.clock.advance(2000);

  expect(caller.listIncidentStatuses()).toEqual(['active']);
});

it('stops looking for a fix after 10 minutes', async () => {
  const caller = await createCaller({ position: null });
  await caller.raiseAlert();
  await caller.clock.advance(10 * MINUTE_MS);

  caller.device.position = BERLIN;
  await caller.clock.advance(MINUTE_MS);

  expect(caller.getVolunteerStatus()).toBe('abandoned');
  expect(caller.listUploads()).toEqual([]);
});

it('treats latitude and longitude 0 as a position', async () => {
  const caller = await createCaller({ position: { lat: 0, lon: 0 } });

  await caller.raiseAlert();

  expect(caller.getAlert().incident).toMatchObject({ lat: 0, lon: 0 });
});

describe('a provisional position', () => {
  it('is replaced by a current fix that arrives after the upload', async () => {
    const caller = await createIndoorCaller({ lastKnownAgeMs: 9 * MINUTE_MS });
    await caller.clock.advance(10_000);

    caller.device.behaviors.currentFix = 'succeed';
    await caller.clock.advance(2000);

    expect(caller.getAlert()).toMatchObject({ position: BERLIN, incident: VIENNA });
  });

  it('is not followed by a second upload', async () => {
    const caller = await createIndoorCaller({ lastKnownAgeMs: 9 * MINUTE_MS });
    await caller.clock.advance(10_000);

    caller.device.behaviors.currentFix = 'succeed';
    await caller.clock.advance(MINUTE_MS);

    expect(caller.listUploads()).toHaveLength(1);
  });

  it('is replaced by a precise fix before a queued upload', async () => {
    const caller = await createCaller({ position: { ...offsetFromBerlin(1500), accuracyM: 2000 } });
    await caller.phone.setOnline(false);
    await caller.raiseAlert();

    caller.device.position = BERLIN;
    await caller.clock.advance(2000);
    await caller.phone.setOnline(true);

    expect(caller.getAlert().incident).toMatchObject({ ...BERLIN, accuracyM: 10 });
  });

  it('is not replaced by a coarse fix', async () => {
    const caller = await createIndoorCaller({ lastKnownAgeMs: MINUTE_MS });
    await caller.clock.advance(10_000);

    caller.device.position = { ...BERLIN, accuracyM: 5000 };
    caller.device.behaviors.currentFix = 'succeed';
    await caller.clock.advance(MINUTE_MS);

    expect(caller.getAlert().position).toMatchObject(VIENNA);
  });
});

it('keeps a current and precise position when the phone moves', async () => {
  const caller = await createCaller();
  await caller.raiseAlert();

  caller.device.position = offsetFromBerlin(1000);
  await caller.phone.runtime.position.refreshFix();

  expect(caller.getAlert().position).toMatchObject(BERLIN);
});

describe('a fix that carries satellite time', () => {
  it('is current on a phone whose clock is 15 minutes fast', async () => {
    const caller = await createCaller({ clockOffsetMs: 15 * MINUTE_MS, usesSatelliteTime: true });

    await caller.raiseAlert();

    expect(caller.listUploads()).toMatchObject([{ body: { ...BERLIN, fixAgeMs: 0 } }]);
  });

  it('is not sent when 30 minutes old on a phone whose clock is an hour slow', async () => {
    const caller = await createCaller({ clockOffsetMs: -HOUR_MS, position: null });
    const timestamp = caller.clock.now() - 30 * MINUTE_MS;
    caller.device.lastKnownFix = { ...VIENNA, accuracyM: 30, timestamp };

    await caller.raiseAlert();

    expect(caller.listUploads()).toEqual([]);
  });
});
