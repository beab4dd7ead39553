import { Client } from 'pg';

import journal from '../../server/db/migrations/meta/_journal.json';
import { buildUpload, NEAR_SCENE, runInParallel, SCENE, sendRequest } from './helpers/api-client';
import { startDatabaseProxy } from './helpers/database-proxy';
import { findLeaks } from './helpers/database-state';
import { addCleanup, createDatabaseForTest, startServerForTest } from './helpers/lifecycle';
import { getFaultyServerArgs, runScript, startServerProcess } from './helpers/processes';
import { openStream } from './helpers/streams';
import { createResponder, createUser, createUsers, TEST_NUMBER } from './helpers/users';
import { waitForAssertion } from './helpers/wait-for-assertion';

describe('several processes on one database', () => {
  async function startProcessesTogether() {
    const database = await createDatabaseForTest();
    const servers = await Promise.all([startServerProcess(database), startServerProcess(database)]);
    return { database, servers };
  }

  it('migrate and purge once', async () => {
    const { database, servers } = await startProcessesTogether();
    for (const { url, child } of servers) {
      // An answer shows that the signal handlers are installed.
      await sendRequest(url, 'GET', '/health');
      child.kill('SIGTERM');
    }
    const exits = await Promise.all(servers.map(({ exit }) => exit));
    expect(await database.query('table drizzle.__drizzle_migrations')).toHaveLength(
      journal.entries.length,
    );
    expect(exits.filter(({ stdout }) => stdout.includes('Purge finished'))).toHaveLength(1);
  });

  it('deliver an alert raised on one to the streams of all', async () => {
    const { servers } = await startProcessesTogether();
    const streams = await Promise.all(
      servers.map(async (server) => openStream(await createResponder(server))),
    );
    const incidentId = await (await createUser(servers[0])).raiseAlert();
    for (const stream of streams) await stream.waitForEvent({ kind: 'alert', incidentId });
  });

  it('finish the pushes and the text of one that is killed in mid fan-out', async () => {
    const database = await createDatabaseForTest();
    const killedServer = await startServerProcess(database, { args: getFaultyServerArgs('hang') });
    const responders = await createUsers(killedServer, 2500, { country: 'DE' });
    await (await createUser(killedServer)).raiseAlert();
    await waitForAssertion(() => expect(killedServer.output.stdout).toContain('push send started'));
    await waitForAssertion(() => expect(killedServer.output.stdout).toContain('sms send started'));

    killedServer.child.kill('SIGKILL');
    const { pushGateway, smsGateway } = await startServerForTest({ database });

    await waitForAssertion(() =>
      expect(new Set(pushGateway.sent.map(({ endpoint }) => endpoint)).size).toBe(
        responders.length,
      ),
    );
    await waitForAssertion(() => expect(smsGateway.sent).toHaveLength(1));
  });
});

describe('the release server', () => {
  it('on SIGTERM closes its streams, answers the request in flight and exits with 0', async () => {
    const database = await createDatabaseForTest();
    const server = await startServerProcess(database);
    const stream = await openStream(await createResponder(server));
    const reporter = await createUser(server);
    const lockHolder = new Client(database.url);
    await lockHolder.connect();
    addCleanup(() => lockHolder.end());
    await lockHolder.query('begin');
    await lockHolder.query('select from user_profiles where id = $1 for update', [reporter.id]);
    const upload = reporter.request('POST', '/incidents', buildUpload());
    await waitForAssertion(async () => {
      const blockedQueries = await database.query(
        "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
      );
      expect(blockedQueries).toHaveLength(1);
    });

    server.child.kill('SIGTERM');
    await stream.waitForClose();
    await lockHolder.query('commit');

    expect((await upload).status).toBe(201);
    expect(await server.exit).toMatchObject({ exitCode: 0, stderr: '' });
  });

  it('survives the loss of every database connection under load', async () => {
    const database = await createDatabaseForTest();
    const server = await startServerProcess(database);
    const user = await createUser(server);
    for (let round = 0; round < 5; round += 1) {
      const requests = runInParallel(12, () => user.request('PATCH', '/me', { alertRadiusKm: 4 }));
      await Promise.all([requests, database.terminateConnections()]);
    }
    await waitForAssertion(async () => expect((await user.request('GET', '/me')).status).toBe(200));
    expect(server.output.stderr).toBe('');
  });

  it('names each missing setting and exits with 1', async () => {
    expect(await runScript(['server/index.ts'], {})).toMatchObject({
      exitCode: 1,
      stderr: 'DATABASE_URL: is required\nSMTP_URL: is required\nMAIL_FROM: is required\n',
    });
  });
});

describe('a failed start names its setting', () => {
  it('DATABASE_URL, if the database is unreachable', async () => {
    const database = await createDatabaseForTest();
    const proxy = await startDatabaseProxy(database);
    proxy.setMode('refuse');
    const start = startServerForTest({ database, environment: { DATABASE_URL: proxy.url } });
    await expect(start).rejects.toThrow(/^DATABASE_URL: cannot connect/);
  });

  it('PORT, if it is in use', async () => {
    const { database, url } = await startServerForTest();
    const start = startServerForTest({ database, environment: { PORT: new URL(url).port } });
    await expect(start).rejects.toThrow(/^HOST, PORT: .*EADDRINUSE/);
  });
});

it('logs no personal data, even when the gateways and the database fail', async () => {
  const database = await createDatabaseForTest();
  const server = await startServerProcess(database, {
    args: getFaultyServerArgs('throw'),
    environment: { LOG_LEVEL: 'debug', TRUST_PROXY: '127.0.0.1' },
  });
  const reporter = await createUser(server, { firstName: 'Hildegard' });
  const member = await createUser(server);
  const ipAddress = '192.0.2.55';
  const note = 'Ring\n    at Lindenstrasse 5';

  await sendRequest(server.url, 'POST', '/auth/code', {
    body: { email: reporter.email },
    headers: { 'x-forwarded-for': ipAddress },
  });
  const code = String(server.mails[0]?.code);
  await sendRequest(server.url, 'POST', '/auth/verify', { body: { email: reporter.email, code } });
  await sendRequest(server.url, 'POST', '/auth/verify', { rawBody: `{"email":"${reporter.email}` });
  await reporter.request('GET', `/unknown/${reporter.email}?lat=${SCENE.lat}`);
  await reporter.request('PATCH', '/me', { testNumber: TEST_NUMBER });
  await member.joinGroup(reporter);
  const incidentId = await reporter.raiseAlert({ isTest: true });
  await member.sendResponse(incidentId, 'accept');
  // PostgreSQL quotes the whole failing row in its error.
  await database.query('alter table incidents add check (note is null)');
  expect((await reporter.request('PATCH', `/incidents/${incidentId}`, { note })).status).toBe(500);
  for (const message of ['Push sends failed', 'SMS send failed', 'Request failed']) {
    await waitForAssertion(() => expect(server.output.stdout).toContain(message));
  }

  const log = server.output.stdout + server.output.stderr;
  const accountValues = [reporter, member].flatMap((user) => [
    user.id,
    user.email,
    user.token,
    user.pushEndpoint,
  ]);
  const otherValues = [
    '52.52',
    '13.40',
    NEAR_SCENE.lat,
    TEST_NUMBER,
    ipAddress,
    'Lindenstrasse',
    'Hildegard',
  ];
  expect(findLeaks(log, [...accountValues, ...otherValues])).toEqual([]);
  expect(log).not.toMatch(new RegExp(`(?<!"pid":)\\b${code}\\b`));
});
