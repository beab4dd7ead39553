import { once } from 'node:events';

import { STREAM_HEARTBEAT_INTERVAL_MS } from '@nearhand/domain/limits';

import { STREAMS_CHANNEL } from '../../server/alerts/stream-messages';
import { buildUpload, sendRequest } from './helpers/api-client';
import { startDatabaseProxy } from './helpers/database-proxy';
import { addCleanup, createDatabaseForTest, startServerForTest } from './helpers/lifecycle';
import { openStream } from './helpers/streams';
import { createResponder, createUser, createUsers } from './helpers/users';
import { waitForAssertion } from './helpers/wait-for-assertion';

const waitUntilHealthy = (serverUrl: string) =>
  waitForAssertion(async () =>
    expect((await sendRequest(serverUrl, 'GET', '/health')).status).toBe(200),
  );

async function startServerBehindDatabaseProxy() {
  const database = await createDatabaseForTest();
  const proxy = await startDatabaseProxy(database);
  const server = await startServerForTest({ database, environment: { DATABASE_URL: proxy.url } });
  return { database, proxy, server };
}

describe('an unreachable database', () => {
  it.each(['refuse', 'stall'] as const)(
    'gives 503 while connections %s, and the server recovers',
    async (mode) => {
      const { proxy, server } = await startServerBehindDatabaseProxy();
      const reporter = await createUser(server);

      proxy.setMode(mode);
      const responses = await Promise.all([
        sendRequest(server.url, 'GET', '/health'),
        sendRequest(server.url, 'POST', '/auth/code', { body: { email: reporter.email } }),
        reporter.request('POST', '/incidents', buildUpload()),
        reporter.request('GET', '/alerts'),
      ]);
      expect(responses).toMatchObject(
        Array(4).fill({ status: 503, body: { code: 'database_unavailable' } }),
      );

      proxy.setMode('forward');
      await waitUntilHealthy(server.url);
      await reporter.raiseAlert();
    },
  );

  it('ends with a new snapshot that holds the missed alert, and not an ended one', async () => {
    const { database, proxy, server } = await startServerBehindDatabaseProxy();
    const otherServer = await startServerForTest({ database });
    const stream = await openStream(await createResponder(server));
    const reporter = await createUser(otherServer);

    proxy.setMode('refuse');
    await reporter.cancelAlert(await reporter.raiseAlert());
    const incidentId = await reporter.raiseAlert();
    proxy.setMode('forward');

    await waitForAssertion(() =>
      expect(stream.events).toMatchObject([
        { kind: 'snapshot', alerts: [] },
        { kind: 'snapshot', alerts: [{ incidentId }] },
      ]),
    );
  });
});

it('delivers every acknowledged incident while database connections are cut repeatedly', async () => {
  const server = await startServerForTest();
  const stream = await openStream(await createResponder(server));
  const acknowledgedIds: string[] = [];

  for (let round = 0; round < 4; round += 1) {
    const reporters = await createUsers(server, 8);
    const uploads = reporters.map((user) => user.request('POST', '/incidents', buildUpload()));
    await Promise.race(uploads);
    await server.database.terminateConnections();
    for (const { status, body } of await Promise.all(uploads)) {
      expect([201, 503]).toContain(status);
      if (status === 201) acknowledgedIds.push(body.id);
    }
    await waitUntilHealthy(server.url);
  }

  expect(acknowledgedIds).not.toEqual([]);
  for (const incidentId of acknowledgedIds) {
    await waitForAssertion(() => expect(JSON.stringify(stream.events)).toContain(incidentId));
    await waitForAssertion(() =>
      expect(JSON.stringify(server.pushGateway.sent)).toContain(incidentId),
    );
  }
});

it('drops a stream whose reader stalls, and keeps serving the others', async () => {
  const server = await startServerForTest();
  const stalledUser = await createResponder(server);
  const healthyStream = await openStream(await createResponder(server));
  const stalledStream = await openStream(stalledUser);
  stalledStream.response.pause();

  // Padded events fill the kernel's buffers in a few rounds.
  const message = {
    type: 'event',
    topics: [`user:${stalledUser.id}`],
    event: { kind: 'changed', incidentId: '%7000s' },
  };
  await waitForAssertion(async () => {
    await server.database.query(
      'select pg_notify($1, format($2, index)) from generate_series(1, 300) as index',
      [STREAMS_CHANNEL, JSON.stringify(message)],
    );
    expect(await server.database.query('table open_streams')).toHaveLength(1);
  });
  stalledStream.response.destroy();

  const incidentId = await (await createUser(server)).raiseAlert();
  await healthyStream.waitForEvent({ kind: 'alert', incidentId });
});

it('sends a heartbeat on an idle stream', async () => {
  // Timeouts and scheduling stay real, because the server does real I/O.
  jest.useFakeTimers({
    doNotFake: ['Date', 'nextTick', 'queueMicrotask', 'setImmediate', 'setTimeout', 'clearTimeout'],
  });
  addCleanup(() => jest.useRealTimers());
  const server = await startServerForTest();
  const { response } = await openStream(await createUser(server));

  jest.advanceTimersByTime(STREAM_HEARTBEAT_INTERVAL_MS);

  expect(await once(response, 'data')).toEqual([': heartbeat\n\n']);
});
