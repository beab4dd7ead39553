import { createFakeClock } from '@test/fakes/clock';

import { createApi } from '../api';
import { isRefusal } from '../api-error';

function createApiWith(fetch) {
  const clock = createFakeClock();
  const credentials = { getToken: async () => 'token', reportRejectedToken: jest.fn() };
  const network = { apiUrl: 'https://api.example.org', fetch };
  return { clock, credentials, api: createApi({ clock, credentials, network }) };
}

const respondWith = (status, body) => async () => new Response(body, { status });
const buildErrorBody = (code) => JSON.stringify({ code, message: 'Message.' });

it('gives up on a request after 10 s and aborts it', async () => {
  const fetch = jest.fn(() => new Promise(() => {}));
  const { api, clock } = createApiWith(fetch);
  const result = api.history.listEntries().catch((error) => error);

  await clock.advance(10_000);

  expect(await result).toMatchObject({ code: 'unreachable' });
  expect(fetch.mock.calls[0][1].signal.aborted).toBe(true);
});

it.each([
  ['a 4xx', 409, buildErrorBody('incident_active'), 'incident_active', true],
  ['a 5xx', 503, buildErrorBody('database_unavailable'), 'database_unavailable', false],
  ["a proxy's error page", 403, '<html>', 'unreachable', false],
  ["a captive portal's page", 200, '<html>', 'unreachable', false],
])('classifies %s', async (_description, status, body, expectedCode, expectedIsRefusal) => {
  const { api } = createApiWith(respondWith(status, body));

  const error = await api.history.listEntries().catch((caughtError) => caughtError);

  expect([error.code, isRefusal(error)]).toEqual([expectedCode, expectedIsRefusal]);
});

it("does not take a captive portal's page as the answer to a withdrawal", async () => {
  const { api } = createApiWith(respondWith(200, '<html>'));

  await expect(api.incidents.sendResponse('id', 'withdraw')).rejects.toMatchObject({
    code: 'unreachable',
  });
});

describe.each([
  ["the server's 401", buildErrorBody('unauthorized'), 1],
  ["a proxy's 401", '<html>', 0],
])('%s', (_description, body, expectedRejectionCount) => {
  it(`to a request rejects the token ${expectedRejectionCount} times`, async () => {
    const { api, credentials } = createApiWith(respondWith(401, body));

    await api.history.listEntries().catch(() => {});

    expect(credentials.reportRejectedToken).toHaveBeenCalledTimes(expectedRejectionCount);
  });

  it(`to the stream rejects the token ${expectedRejectionCount} times`, async () => {
    const { api, credentials } = createApiWith(respondWith(401, body));

    await new Promise((onDisconnect) => api.openAlertStream({ onEvent() {}, onDisconnect }));

    expect(credentials.reportRejectedToken).toHaveBeenCalledTimes(expectedRejectionCount);
  });
});

it('drops a stream that misses its heartbeat', async () => {
  const body = new ReadableStream({
    start: (controller) => controller.enqueue(new TextEncoder().encode(': heartbeat\n\n')),
  });
  const { api, clock } = createApiWith(respondWith(200, body));
  const onDisconnect = jest.fn();
  api.openAlertStream({ onEvent() {}, onDisconnect });
  await clock.advance(34_000);
  expect(onDisconnect).not.toHaveBeenCalled();

  await clock.advance(1000);

  expect(onDisconnect).toHaveBeenCalledTimes(1);
});
