import { createFakeClock } from '@test/fakes/clock';

import { type ApiDriver, createApiDriver } from './api-driver';
import type { Backend } from './backend';
import { startFakeBackend } from './fake-backend';
import { startRealBackend } from './real-backend';

/** Runs the tests of `defineTests` against the in-memory fake and against the real server. */
export function describeContract(
  title: string,
  defineTests: (api: ApiDriver) => void,
  gateways = { push: true, sms: true },
): void {
  describe.each([
    ['fake server', startFakeBackend],
    ['real server', startRealBackend],
  ])(`${title} (%s)`, (_, startBackend) => {
    const clock = createFakeClock();
    // Tests are defined before any hook runs, so they get an object that `beforeEach` fills.
    const api = {} as ApiDriver;
    let backend: Backend;
    let streamController: AbortController;

    beforeAll(async () => {
      backend = await startBackend(clock, gateways);
    });
    beforeEach(() => {
      streamController = new AbortController();
      Object.assign(api, createApiDriver(backend, clock, streamController.signal));
    });
    afterEach(async () => {
      streamController.abort();
      await backend.reset();
    });
    afterAll(() => backend.close());

    defineTests(api);
  });
}

/** The expected value for an error response, for use with `toMatchObject`. */
export function buildError(status: number, code: string) {
  return { status, body: { code, message: expect.any(String) } };
}
