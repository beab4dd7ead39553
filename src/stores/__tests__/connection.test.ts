import { MINUTE_MS } from '@nearhand/domain/duration';
import { createEnvironment } from '@test/fakes/environment';

import { computeReconnectDelayMs } from '@/lib/reconnect-delay';

async function createConnectedPhone(options = {}) {
  const environment = createEnvironment();
  const phone = await environment.createSignedInPhone(options);
  return {
    ...environment,
    phone,
    getStatus: () => phone.runtime.connection.state.getState().status,
  };
}

it('sends no request while the app is idle', async () => {
  const { phone, clock } = await createConnectedPhone();

  await clock.advance(10 * MINUTE_MS);

  expect(phone.device.requests).toEqual([]);
});

it('sends no request in a headless start', async () => {
  const { phone } = await createConnectedPhone({ region: null });

  await phone.launch({ isHeadless: true });

  expect(phone.device.requests).toEqual([]);
});

it('reconnects after the server closed the stream', async () => {
  const { clock, server, getStatus } = await createConnectedPhone();
  server.closeStreams();
  await clock.advance(0);
  expect(getStatus()).toBe('offline');

  await clock.advance(1000);

  expect(getStatus()).toBe('online');
});

it.each([
  [0, 250, 1000],
  [2, 1000, 4000],
  [50, 2500, 10_000],
])('spreads the reconnect after %d failures over %d to %d ms', (failureCount, minMs, maxMs) => {
  const delays = Array.from({ length: 100 }, () => computeReconnectDelayMs(failureCount));

  expect(delays.filter((delayMs) => delayMs < minMs || delayMs > maxMs)).toEqual([]);
  expect(new Set(delays).size).toBeGreaterThan(50);
});

it("remembers the server's time across a restart", async () => {
  const { phone, clock } = await createConnectedPhone({ clockOffsetMs: 15 * MINUTE_MS });

  await phone.launch({ isHeadless: true });

  expect(phone.runtime.connection.getServerTime()).toBe(clock.now());
});

it("registers the push gateway's endpoint with the server", async () => {
  const pushGateway = { register: async () => 'endpoint-1', onReceive: () => () => {} };

  const { server } = await createConnectedPhone({ services: { pushGateway } });

  expect(server.getUsers()).toMatchObject([{ pushEndpoint: 'endpoint-1' }]);
});
