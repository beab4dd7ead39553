import { HOUR_MS, MINUTE_MS } from '@nearhand/domain/duration';
import { BERLIN, VIENNA } from '@test/fixtures/positions';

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
