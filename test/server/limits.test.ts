import { DAY_MS, HOUR_MS } from '@nearhand/domain/duration';
import { SIGN_IN_CODE_TTL_MS } from '@nearhand/domain/limits';
import { startTestServer, type TestServer } from '@test/support/test-server';

import { buildUpload, countStatuses, runInParallel, sendRequest } from './helpers/api-client';
import { useSharedServer } from './helpers/lifecycle';
import { openStream } from './helpers/streams';
import {
  connectUser,
  createResponder,
  createUser,
  createUsers,
  TEST_NUMBER,
  type TestUser,
} from './helpers/users';
import { waitForAssertion } from './helpers/wait-for-assertion';

// Requests alternate between two servers that share nothing but the database and the time.
const options = { environment: { TRUST_PROXY: '127.0.0.1' }, hasPushGateway: false };
const server = useSharedServer(options);

describe('limits across two servers', () => {
  let secondServer: TestServer;
  beforeAll(async () => {
    secondServer = await startTestServer({
      ...options,
      database: server.database,
      clock: server.clock,
    });
  });
  afterAll(() => secondServer.close());

  const pickServer = (index: number) => (index % 2 === 0 ? server : secondServer);
  const pickClient = (user: TestUser, index: number) => connectUser(pickServer(index), user);

  function requestCode(index: number, email: string, forwardedFor = '192.0.2.1') {
    const headers = { 'x-forwarded-for': forwardedFor };
    return sendRequest(pickServer(index).url, 'POST', '/auth/code', { body: { email }, headers });
  }

  function verifyCode(index: number, email: string, code: string) {
    return sendRequest(pickServer(index).url, 'POST', '/auth/verify', { body: { email, code } });
  }

  /** Resolves with the responses to `count` uploads, each cancelled before the next. */
  async function raiseAndCancel(user: TestUser, count: number, isTest: boolean) {
    await user.request('PATCH', '/me', { testNumber: TEST_NUMBER });
    const responses = [];
    for (let index = 0; index < count; index += 1) {
      const upload = buildUpload({ isTest });
      responses.push(await pickClient(user, index).request('POST', '/incidents', upload));
      await user.cancelAlert(upload.id);
    }
    return responses;
  }

  describe('sign-in codes', () => {
    it('sends 5 an hour to one address', async () => {
      const responses = await runInParallel(9, (index) => requestCode(index, 'five@example.org'));
      expect(countStatuses(responses)).toEqual({ 204: 5, 429: 4 });
    });

    it('sends again after the time in Retry-After', async () => {
      await runInParallel(5, (index) => requestCode(index, 'retry@example.org'));
      const refusal = await requestCode(0, 'retry@example.org');
      const retryAfterMs = Number(refusal.headers.get('retry-after')) * 1000;
      expect(retryAfterMs).toBeLessThanOrEqual(HOUR_MS);
      server.clock.advance(retryAfterMs);
      expect((await requestCode(1, 'retry@example.org')).status).toBe(204);
    });

    it('sends 300 an hour for one IP address', async () => {
      const responses = [];
      for (let batch = 0; batch < 10; batch += 1) {
        const batchResponses = await runInParallel(31, (index) =>
          requestCode(index, `pupil-${batch}-${index}@example.org`, '192.0.2.77'),
        );
        responses.push(...batchResponses);
      }
      expect(countStatuses(responses)).toEqual({ 204: 300, 429: 10 });
      expect((await requestCode(0, 'neighbour@example.org', '192.0.2.78')).status).toBe(204);
    });

    it.each([
      { wrongCount: 4, expectedStatus: 200 },
      { wrongCount: 5, expectedStatus: 401 },
    ])(
      'answers $expectedStatus to the right code after $wrongCount wrong ones',
      async ({ wrongCount, expectedStatus }) => {
        const email = `wrong-${wrongCount}@example.org`;
        await requestCode(0, email);
        const code = server.getSignInCode(email);
        const wrongCode = code === '000000' ? '000001' : '000000';
        await runInParallel(wrongCount, (index) => verifyCode(index, email, wrongCode));
        expect((await verifyCode(1, email, code)).status).toBe(expectedStatus);
      },
    );

    it('expires a code after 10 minutes', async () => {
      const email = 'late@example.org';
      await requestCode(0, email);
      server.clock.advance(SIGN_IN_CODE_TTL_MS);
      expect((await verifyCode(1, email, server.getSignInCode(email))).status).toBe(401);
    });
  });

  describe('join codes', () => {
    const guessCodes = (user: TestUser, count: number) =>
      runInParallel(count, (index) =>
        pickClient(user, index).request('POST', '/groups/join', { code: '222222' }),
      );

    it('allows 10 wrong codes an hour', async () => {
      expect(countStatuses(await guessCodes(await createUser(server), 14))).toEqual({
        404: 10,
        429: 4,
      });
    });

    it('refuses a right code over the limit', async () => {
      const user = await createUser(server);
      await guessCodes(user, 10);
      expect((await user.joinGroup(await createUser(server))).status).toBe(429);
    });

    it('does not count right codes', async () => {
      const user = await createUser(server);
      const responses = await Promise.all((await createUsers(server, 12)).map(user.joinGroup));
      expect(countStatuses(responses)).toEqual({ 200: 12 });
    });
  });

  it('admits 200 members to a group', async () => {
    const owner = await createUser(server);
    const memberIds = (await createUsers(server, 197)).map(({ id }) => id);
    await server.database.query(
      'insert into test_memberships select $1, unnest($2::uuid[]), now()',
      [owner.groupId, memberIds],
    );
    const applicants = await createUsers(server, 8);
    const responses = await Promise.all(
      applicants.map((user, index) => pickClient(user, index).joinGroup(owner)),
    );
    expect(countStatuses(responses)).toEqual({ 200: 3, 409: 5 });
  });

  it.each([
    { isTest: false, limit: 5 },
    { isTest: true, limit: 60 },
  ])('allows $limit incidents an hour with isTest $isTest', async ({ isTest, limit }) => {
    const responses = await raiseAndCancel(await createUser(server), limit + 1, isTest);
    expect(countStatuses(responses)).toEqual({ 201: limit, 429: 1 });
  });

  it('does not count a repeated upload', async () => {
    const user = await createUser(server);
    const upload = buildUpload();
    await runInParallel(8, (index) =>
      pickClient(user, index).request('POST', '/incidents', upload),
    );
    await user.cancelAlert(upload.id);
    expect(countStatuses(await raiseAndCancel(user, 4, false))).toEqual({ 201: 4 });
  });

  it('texts a test number through the gateway 10 times a day, then leaves it to the composer', async () => {
    const user = await createUser(server);
    const firstDay = await raiseAndCancel(user, 11, true);
    server.clock.advance(DAY_MS);
    const secondDay = await raiseAndCancel(user, 1, true);
    const routes = [...firstDay, ...secondDay].map(({ body }) => body.smsRoute);
    expect(routes).toEqual([...Array(10).fill('gateway'), 'composer', 'gateway']);
  });

  it('allows 10 accepts of real alerts an hour, however often each is repeated', async () => {
    const responder = await createResponder(server);
    const responses = [];
    for (const reporter of await createUsers(server, 11)) {
      const incidentId = await reporter.raiseAlert();
      const accepts = await runInParallel(2, (index) =>
        pickClient(responder, index).sendResponse(incidentId, 'accept'),
      );
      responses.push(...accepts);
      await reporter.cancelAlert(incidentId);
    }
    expect(countStatuses(responses)).toEqual({ 200: 20, 429: 2 });
  });

  describe('streams', () => {
    it("closes a user's oldest when a sixth opens", async () => {
      const user = await createUser(server);
      const oldest = await openStream(user);
      const newer = await runInParallel(5, () => openStream(pickClient(user, 1)));
      await oldest.waitForClose();
      await Promise.all(newer.map((stream) => stream.flushEvents()));
      expect(newer.filter(({ isClosed }) => isClosed)).toEqual([]);
    });

    it('does not count closed ones', async () => {
      const user = await createUser(server);
      const oldest = await openStream(user);
      const rowsBefore = await server.database.query('table open_streams');
      for (let index = 0; index < 6; index += 1) {
        (await openStream(pickClient(user, index))).response.destroy();
        await waitForAssertion(async () =>
          expect(await server.database.query('table open_streams')).toHaveLength(rowsBefore.length),
        );
      }
      await oldest.flushEvents();
      expect(oldest.isClosed).toBe(false);
    });
  });
});
