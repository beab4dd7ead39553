import { SECOND_MS } from '@nearhand/domain/duration';

import { createEmitter } from '@/lib/emitter';

import { PUSH_DELAY_SECONDS, type PushMode } from '../../protocol';
import { createPushSender } from '../push-sender';

const PAYLOAD = { kind: 'changed', incidentId: '3f0c1c0e-5a0b-4c55-9d53-0d7e4f6b2a11' } as const;

/** Resolves with the listener of the volunteer's phone. */
async function sendPush(mode: PushMode, endpoint = 'volunteer') {
  const sender = createPushSender(createEmitter());
  const listener = jest.fn();
  sender.subscribe('volunteer', listener);
  sender.mode = mode;
  await sender.send(endpoint, PAYLOAD);
  return listener;
}

beforeEach(() => jest.useFakeTimers());

test('a push reaches its endpoint at once', async () => {
  expect(await sendPush('deliver')).toHaveBeenCalledWith(PAYLOAD);
});

test('a push reaches no other endpoint', async () => {
  expect(await sendPush('deliver', 'caller')).not.toHaveBeenCalled();
});

test('a delayed push arrives after the delay', async () => {
  const listener = await sendPush('delay');
  jest.advanceTimersByTime(PUSH_DELAY_SECONDS * SECOND_MS - 1);
  expect(listener).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect(listener).toHaveBeenCalledWith(PAYLOAD);
});

test('a dropped push never arrives', async () => {
  const listener = await sendPush('drop');
  jest.runAllTimers();
  expect(listener).not.toHaveBeenCalled();
});
