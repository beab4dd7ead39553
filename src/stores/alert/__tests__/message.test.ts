import { MINUTE_MS } from '@nearhand/domain/duration';
import { TOKYO, VIENNA } from '@test/fixtures/positions';

import { createCaller } from './create-caller';

const WITHOUT_GATEWAY = { gateways: { push: false, sms: false } };

it('is sent by the gateway, without the composer', async () => {
  const caller = await createCaller();

  await caller.raiseAlert();
  await caller.clock.advance(MINUTE_MS);

  expect(caller.getMessageStatus()).toBe('sent');
  expect(caller.device.composedMessages).toEqual([]);
});

it('is not sent unasked where the number takes no texts', async () => {
  const caller = await createCaller({ ...WITHOUT_GATEWAY, position: TOKYO });

  await caller.raiseAlert();
  await caller.clock.advance(MINUTE_MS);

  expect(caller.getMessageStatus()).toBe('unsupported');
  expect(caller.device.composedMessages).toEqual([]);
});

it('is sent when a retry of the gateway succeeds', async () => {
  const caller = await createCaller();
  caller.server.setSmsGatewayFailing(true);
  await caller.raiseAlert();
  expect(caller.getMessageStatus()).toBe('failed');
  caller.server.setSmsGatewayFailing(false);

  await caller.phone.runtime.alert.retryMessage();
  await caller.clock.advance(0);

  expect(caller.getMessageStatus()).toBe('sent');
});

describe('the composer', () => {
  it("opens once, to the country's text number, if the app never left", async () => {
    const caller = await createCaller({
      ...WITHOUT_GATEWAY,
      position: VIENNA,
      composerResult: 'cancelled',
    });

    await caller.raiseAlert();
    await caller.clock.advance(MINUTE_MS);

    expect(caller.device.composedMessages).toEqual([
      { to: '0800133133', body: expect.stringContaining('48.20820, 16.37380') },
    ]);
  });

  it('waits until the app is back in the foreground', async () => {
    const caller = await createCaller(WITHOUT_GATEWAY);
    await caller.raiseAlert();
    await caller.phone.setForeground(false);
    await caller.clock.advance(MINUTE_MS);
    expect(caller.device.composedMessages).toEqual([]);

    await caller.phone.setForeground(true);

    expect(caller.device.composedMessages).toHaveLength(1);
  });

  it('opens when the gateway fails', async () => {
    const caller = await createCaller();
    caller.server.setSmsGatewayFailing(true);

    await caller.raiseAlert();
    await caller.clock.advance(2000);

    expect(caller.device.composedMessages).toHaveLength(1);
  });

  it('says "location unavailable" without a fix', async () => {
    const caller = await createCaller({ position: null });

    await caller.raiseAlert();
    await caller.clock.advance(2000);

    expect(caller.device.composedMessages[0].body).toContain('location unavailable');
    expect(caller.getMessageStatus()).toBe('sentWithoutPosition');
  });

  it.each([
    [{ composerResult: 'sent' }, 'sent'],
    [{ composerResult: 'unknown' }, 'opened'],
    [{ composerResult: 'cancelled' }, 'notSent'],
    [{ behaviors: { composer: 'fail' } }, 'failed'],
  ])('with %j gives the status %s', async (options, expectedStatus) => {
    const caller = await createCaller({ ...WITHOUT_GATEWAY, ...options });

    await caller.raiseAlert();
    await caller.clock.advance(2000);

    expect(caller.getMessageStatus()).toBe(expectedStatus);
  });

  it('reports a sent message to the server', async () => {
    const caller = await createCaller(WITHOUT_GATEWAY);

    await caller.raiseAlert();
    await caller.clock.advance(5000);

    expect(caller.server.getIncidents()).toMatchObject([{ smsStatus: 'sent' }]);
  });

  it('reports a message that was sent offline once the incident is stored', async () => {
    const caller = await createCaller(WITHOUT_GATEWAY);
    await caller.phone.setOnline(false);
    await caller.raiseAlert();
    await caller.clock.advance(2000);

    await caller.phone.setOnline(true);
    await caller.clock.advance(5000);

    expect(caller.server.getIncidents()).toMatchObject([{ smsStatus: 'sent' }]);
  });

  it('can be opened again after its promise was stranded', async () => {
    const caller = await createCaller({ ...WITHOUT_GATEWAY, behaviors: { composer: 'hang' } });
    await caller.raiseAlert();
    await caller.clock.advance(MINUTE_MS);

    void caller.phone.runtime.alert.openComposer();

    expect(caller.device.composedMessages).toHaveLength(2);
  });
});
