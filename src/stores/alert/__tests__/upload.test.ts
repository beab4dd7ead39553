import { MINUTE_MS } from '@nearhand/domain/duration';

import { createCaller } from './create-caller';

async function createOfflineCaller() {
  const caller = await createCaller();
  await caller.phone.setOnline(false);
  await caller.raiseAlert();
  return caller;
}

async function createCallerWithLostResponse() {
  const caller = await createCaller();
  await caller.phone.setOnline(false);
  Object.assign(caller.device.behaviors, { request: 'succeed', response: 'fail' });
  await caller.raiseAlert();
  caller.device.behaviors.request = 'fail';
  return caller;
}

describe('a queued alert', () => {
  it('is uploaded with its delay when the connection returns', async () => {
    const caller = await createOfflineCaller();
    await caller.clock.advance(9 * MINUTE_MS + 1);
    expect(caller.getVolunteerStatus()).toBe('queued');

    await caller.phone.setOnline(true);

    expect(caller.listIncidentStatuses()).toEqual(['active']);
    expect(caller.listUploads().at(-1).body.delayMs).toBe(9 * MINUTE_MS + 1);
  });

  it('is uploaded after a restart', async () => {
    const caller = await createOfflineCaller();
    caller.device.behaviors.request = 'succeed';

    await caller.phone.launch();

    expect(caller.listIncidentStatuses()).toEqual(['active']);
  });

  it('is dropped after 10 minutes behind the dialer', async () => {
    const caller = await createOfflineCaller();
    await caller.phone.setForeground(false);
    await caller.clock.advance(10 * MINUTE_MS + 1);
    caller.device.behaviors.request = 'succeed';

    await caller.phone.setForeground(true);

    expect(caller.getVolunteerStatus()).toBe('abandoned');
    expect(caller.listIncidentStatuses()).toEqual([]);
  });

  it('is never uploaded after a cancel', async () => {
    const caller = await createOfflineCaller();
    await caller.endAlert();

    await caller.phone.setOnline(true);
    await caller.clock.advance(MINUTE_MS);

    expect(caller.listIncidentStatuses()).toEqual([]);
  });
});

describe('an upload whose response was lost', () => {
  it('makes no second incident when retried', async () => {
    const caller = await createCallerWithLostResponse();

    await caller.phone.setOnline(true);

    expect(caller.getAlert().uploadStatus).toBe('stored');
    expect(caller.listIncidentStatuses()).toEqual(['active']);
  });

  it('is found again after the upload window', async () => {
    const caller = await createCallerWithLostResponse();
    await caller.clock.advance(11 * MINUTE_MS);

    await caller.phone.setOnline(true);

    expect(caller.getAlert().uploadStatus).toBe('stored');
  });

  it('is cancelled on the server after a restart', async () => {
    const caller = await createCallerWithLostResponse();
    await caller.endAlert();
    await caller.phone.launch();

    await caller.phone.setOnline(true);

    expect(caller.listIncidentStatuses()).toEqual(['cancelled']);
  });

  it('is ended ahead of a new alert', async () => {
    const caller = await createCallerWithLostResponse();
    await caller.endAlert('close');
    await caller.raiseAlert();

    await caller.phone.setOnline(true);

    expect(caller.listIncidentStatuses()).toEqual(['closed', 'active']);
  });
});

it('leaves no active incident when a cancel overtakes the upload', async () => {
  const caller = await createCaller();
  caller.device.behaviors.request = 3000;
  await caller.raiseAlert();
  caller.device.behaviors.request = 'succeed';

  await caller.endAlert();
  await caller.clock.advance(MINUTE_MS);

  expect(caller.listIncidentStatuses()).not.toContain('active');
});

it('does not retry a refused upload', async () => {
  const caller = await createCaller();
  caller.server.suspendUser(caller.phone.runtime.session.getProfile().email);

  await caller.raiseAlert();
  await caller.clock.advance(MINUTE_MS);

  expect(caller.getAlert().refusal.code).toBe('account_suspended');
  expect(caller.listUploads()).toHaveLength(1);
});

it('keeps the alert when a 401 ends the session', async () => {
  const caller = await createCaller();
  caller.server.revokeSession(caller.device.token);

  await caller.raiseAlert();

  expect(caller.phone.runtime.session.getProfile()).toBeNull();
  expect(caller.getVolunteerStatus()).toBe('refused');
  expect(caller.device.dialedNumbers).toEqual(['112']);
});

describe('a stored incident', () => {
  it('is refreshed at once when someone accepts', async () => {
    const caller = await createCaller();
    await caller.raiseAlert();

    await caller.acceptAsVolunteer();

    expect(caller.getAlert().incident.acceptedCount).toBe(1);
  });

  it('is polled every 5 s', async () => {
    const caller = await createCaller();
    await caller.raiseAlert();
    caller.device.requests.length = 0;

    await caller.clock.advance(20_000);

    const expectedRequest = { method: 'GET', path: `/incidents/${caller.getAlert().id}` };
    expect(caller.device.requests).toMatchObject(Array(4).fill(expectedRequest));
  });

  it('is marked as stale while the phone is offline', async () => {
    const caller = await createCaller();
    await caller.raiseAlert();

    await caller.phone.setOnline(false);

    expect(caller.getAlert().isIncidentStale).toBe(true);
  });

  it('expires on an offline phone after 60 minutes', async () => {
    const caller = await createCaller({ clockOffsetMs: 15 * MINUTE_MS });
    await caller.raiseAlert();
    await caller.phone.setOnline(false);
    await caller.clock.advance(59 * MINUTE_MS);
    expect(caller.getAlert()).not.toBeNull();

    await caller.clock.advance(MINUTE_MS);

    expect(caller.phone.runtime.alert.state.getState()).toEqual({
      alert: null,
      unacknowledgedEnd: 'expired',
    });
  });
});

describe('a request that hangs on a dead connection', () => {
  it('is repeated at once when the phone changes its network', async () => {
    const caller = await createCaller();
    caller.device.behaviors.request = 'hang';
    await caller.raiseAlert();

    await caller.phone.setOnline(true);

    expect(caller.listIncidentStatuses()).toEqual(['active']);
  });

  it('is repeated at once on the return from the dialer', async () => {
    const caller = await createCaller();
    caller.device.behaviors.request = 'hang';
    await caller.raiseAlert();
    await caller.phone.setForeground(false);

    caller.device.behaviors.request = 'succeed';
    await caller.phone.setForeground(true);

    expect(caller.listIncidentStatuses()).toEqual(['active']);
  });

  it('does not mark the result of a later request as stale', async () => {
    const caller = await createCaller();
    await caller.raiseAlert();
    caller.device.behaviors.request = 'hang';
    await caller.clock.advance(6000);
    caller.device.behaviors.request = 'succeed';
    await caller.acceptAsVolunteer();

    await caller.clock.advance(9000);

    expect(caller.getAlert().isIncidentStale).toBe(false);
  });
});

it('uploads without the geocoder once the dialer has frozen its timeout', async () => {
  const openSea = { lat: 0, lon: 0 };
  const caller = await createCaller({
    position: openSea,
    behaviors: { currentFix: 1800, geocoder: 'hang' },
  });
  await caller.raiseAlert();
  await caller.clock.advance(1900);

  await caller.phone.setForeground(false);

  expect(caller.listIncidentStatuses()).toEqual(['active']);
});
