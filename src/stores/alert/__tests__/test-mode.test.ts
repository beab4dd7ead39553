import { HOUR_MS, MINUTE_MS } from '@nearhand/domain/duration';
import { VIENNA } from '@test/fixtures/positions';

import { createCaller, TEST_NUMBER } from './create-caller';

async function createTester() {
  const caller = await createCaller({ position: VIENNA, profile: { testNumber: TEST_NUMBER } });
  caller.phone.runtime.mode.switchMode('test');
  return { ...caller, getModeState: () => caller.phone.runtime.mode.state.getState() };
}

it('blocks a test alarm without a test number', async () => {
  const caller = await createCaller();

  expect(await caller.raiseAlert({ isTest: true })).toBe('testNumberMissing');
  expect(caller.device).toMatchObject({ dialedNumbers: [], requests: [] });
});

it('calls the test number even when another number is requested', async () => {
  const tester = await createTester();
  await tester.raiseAlert({ isTest: true });

  await tester.phone.runtime.alert.openDialer('144');

  expect(tester.device.dialedNumbers).toEqual([TEST_NUMBER, TEST_NUMBER]);
});

it('keeps the test number after the session expired and the app restarted', async () => {
  const tester = await createTester();
  tester.server.revokeSession(tester.device.token);
  await tester.raiseAlert({ isTest: true });
  await tester.phone.launch();

  await tester.phone.runtime.alert.openDialer();
  await tester.phone.runtime.alert.retryMessage();

  expect(tester.device.dialedNumbers).toEqual([TEST_NUMBER, TEST_NUMBER]);
  expect(tester.device.composedMessages).toEqual([
    { to: TEST_NUMBER, body: expect.stringMatching(/^TEST/) },
  ]);
});

it('ends a test alarm when switching to Real', async () => {
  const tester = await createTester();
  await tester.raiseAlert({ isTest: true });

  tester.phone.runtime.mode.switchMode('real');
  await tester.clock.advance(0);

  expect(tester.listIncidentStatuses()).toEqual(['cancelled']);
});

it('replaces a test alarm with a real alert', async () => {
  const tester = await createTester();
  await tester.raiseAlert({ isTest: true });

  await tester.raiseAlert({ isTest: false });

  expect(tester.device.dialedNumbers).toEqual([TEST_NUMBER, '144']);
  expect(tester.listIncidentStatuses()).toEqual(['cancelled', 'active']);
});

it('locks the switch during a real alert', async () => {
  const caller = await createCaller();
  await caller.raiseAlert();

  caller.phone.runtime.mode.switchMode('test');

  expect(caller.phone.runtime.mode.state.getState().mode).toBe('real');
});

describe('the question about the mode', () => {
  it.each([
    [59 * MINUTE_MS, false],
    [HOUR_MS, true],
  ])('after %d ms in the background is asked: %s', async (absenceMs, expected) => {
    const tester = await createTester();
    await tester.phone.setForeground(false);
    await tester.clock.advance(absenceMs);

    await tester.phone.setForeground(true);

    expect(tester.getModeState().needsConfirmation).toBe(expected);
  });

  it('is asked at every start until it is answered', async () => {
    const tester = await createTester();
    tester.phone.kill();
    await tester.clock.advance(HOUR_MS);

    await tester.phone.launch();
    await tester.phone.launch();

    expect(tester.getModeState().needsConfirmation).toBe(true);
  });

  it('is not postponed by a headless start', async () => {
    const tester = await createTester();
    tester.phone.kill();
    await tester.clock.advance(HOUR_MS);

    await tester.phone.launch({ isHeadless: true });
    await tester.phone.setForeground(true);

    expect(tester.getModeState().needsConfirmation).toBe(true);
  });
});

it('leaves no notice about needing help when a test alarm expires', async () => {
  const caller = await createCaller({ profile: { testNumber: TEST_NUMBER } });
  await caller.raiseAlert({ isTest: true });
  caller.phone.kill();
  await caller.clock.advance(HOUR_MS);

  await caller.phone.launch();

  expect(caller.phone.runtime.alert.state.getState()).toEqual({
    alert: null,
    unacknowledgedEnd: null,
  });
});
