import { STREAM_HEARTBEAT_INTERVAL_MS } from '@nearhand/domain/limits';
import { createFakeClock } from '@test/fakes/clock';
import { createFakeServer } from '@test/fakes/server/fake-server';

// What the fake does in place of the network and of real timers, which the shared suite cannot see.

async function openStream() {
  const clock = createFakeClock();
  const server = createFakeServer({ clock });
  const controller = new AbortController();
  const { body } = await server.fetch(`${server.url}/alerts`, {
    headers: { authorization: `Bearer ${server.createUser().token}` },
    signal: controller.signal,
  });
  const reader = body?.pipeThrough(new TextDecoderStream()).getReader();
  const readFrame = async () => (await reader?.read())?.value;
  expect(await readFrame()).toMatch(/^event: snapshot/);
  return { clock, server, controller, readFrame };
}

test('a stream gets a heartbeat in every interval of the clock', async () => {
  const { clock, readFrame } = await openStream();
  await clock.advance(2 * STREAM_HEARTBEAT_INTERVAL_MS);
  expect([await readFrame(), await readFrame()]).toEqual([': heartbeat\n\n', ': heartbeat\n\n']);
});

test('aborting a stream releases it', async () => {
  const { server, controller, readFrame } = await openStream();
  controller.abort();
  await expect(readFrame()).rejects.toMatchObject({ name: 'AbortError' });
  expect(server.countOpenStreams()).toBe(0);
});

test('closeStreams ends a stream', async () => {
  const { server, readFrame } = await openStream();
  server.closeStreams();
  expect(await readFrame()).toBeUndefined();
});

test('a request with an aborted signal has no effect', async () => {
  const server = createFakeServer({ clock: createFakeClock() });
  const response = server.fetch(`${server.url}/auth/code`, {
    method: 'POST',
    body: JSON.stringify({ email: 'user@example.org' }),
    signal: AbortSignal.abort(),
  });
  await expect(response).rejects.toMatchObject({ name: 'AbortError' });
  expect(server.mails).toEqual([]);
});
