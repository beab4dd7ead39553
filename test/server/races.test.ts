import { buildUpload, countStatuses, runInParallel, sendRequest } from './helpers/api-client';
import { useSharedServer } from './helpers/lifecycle';
import {
  createResponder,
  createUser,
  createUsers,
  TEST_NUMBER,
  type TestUser,
} from './helpers/users';

const server = useSharedServer({ environment: { DATABASE_POOL_SIZE: '8' }, hasPushGateway: false });

const ROUND_COUNT = 8;
const UNIQUE_VIOLATION = { code: '23505' };

async function repeatRace(runRound: () => Promise<void>) {
  for (let round = 0; round < ROUND_COUNT; round += 1) await runRound();
}

function listActiveAcceptances(user: TestUser) {
  return server.database.query(
    'select from response_requests where responder_id = $1 and is_active',
    [user.id],
  );
}

describe('parallel requests', () => {
  it('holds create one incident', async () => {
    const reporter = await createUser(server);
    const responses = await runInParallel(8, () =>
      reporter.request('POST', '/incidents', buildUpload()),
    );
    expect(countStatuses(responses)).toEqual({ 201: 1, 200: 7 });
    expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
  });

  it('uploads of one id by several users create one incident', async () => {
    const upload = buildUpload();
    const users = await createUsers(server, 4);
    const responses = await Promise.all(
      users.map((user) => user.request('POST', '/incidents', upload)),
    );
    expect(countStatuses(responses)).toEqual({ 201: 1, 409: 3 });
  });

  it('accepts of several incidents by one responder succeed once', async () => {
    const responder = await createResponder(server);
    const reporters = await createUsers(server, 4);
    const incidentIds = await Promise.all(reporters.map((reporter) => reporter.raiseAlert()));
    const responses = await Promise.all(
      incidentIds.map((id) => responder.sendResponse(id, 'accept')),
    );
    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 3 });
  });

  it('accepts of one incident get distinct tasks', async () => {
    const responders = await createUsers(server, 4, { country: 'DE' });
    const incidentId = await (await createUser(server)).raiseAlert();
    const responses = await Promise.all(
      responders.map((user) => user.sendResponse(incidentId, 'accept')),
    );
    const tasks = responses.map(({ body }) => body.response.task);
    expect(tasks.sort()).toEqual(['cpr', 'guide', 'patient', 'reserve']);
  });

  it('an accept and a cancel leave no active acceptance', () =>
    repeatRace(async () => {
      const responder = await createResponder(server);
      const reporter = await createUser(server);
      const incidentId = await reporter.raiseAlert();
      const [accept] = await Promise.all([
        responder.sendResponse(incidentId, 'accept'),
        reporter.cancelAlert(incidentId),
      ]);
      expect([200, 409]).toContain(accept.status);
      expect((await reporter.getIncident(incidentId)).body).toMatchObject({
        status: 'cancelled',
        acceptedCount: accept.status === 200 ? 1 : 0,
      });
      expect(await listActiveAcceptances(responder)).toEqual([]);
    }));

  it('an upload and its cancel leave no active incident', () =>
    repeatRace(async () => {
      const reporter = await createUser(server);
      const upload = buildUpload();
      await Promise.all([
        reporter.request('POST', '/incidents', upload),
        reporter.cancelAlert(upload.id),
      ]);
      const { body } = await reporter.getIncident(upload.id);
      expect(['cancelled', 'not_found']).toContain(body.status ?? body.code);
    }));

  it("an accept and the member's removal leave the member no view", () =>
    repeatRace(async () => {
      const owner = await createUser(server);
      const member = await createUser(server);
      await owner.request('PATCH', '/me', { testNumber: TEST_NUMBER });
      await member.joinGroup(owner);
      const incidentId = await owner.raiseAlert({ isTest: true });
      await Promise.all([
        member.sendResponse(incidentId, 'accept'),
        owner.request('DELETE', `/groups/${owner.groupId}/members/${member.id}`),
      ]);
      expect((await member.getIncident(incidentId)).status).toBe(404);
    }));

  it("deletions of two accounts that accepted each other's alerts both succeed", () =>
    repeatRace(async () => {
      const first = await createResponder(server);
      const second = await createResponder(server);
      await first.sendResponse(await second.raiseAlert(), 'accept');
      await second.sendResponse(await first.raiseAlert(), 'accept');
      const responses = await Promise.all(
        [first, second].map((user) => user.request('DELETE', '/me')),
      );
      expect(countStatuses(responses)).toEqual({ 204: 2 });
    }));

  it("an account's deletion and its other requests give no 5xx", () =>
    repeatRace(async () => {
      const user = await createUser(server);
      const otherUser = await createUser(server);
      const responses = await Promise.all([
        user.request('DELETE', '/me'),
        user.request('POST', '/incidents', buildUpload()),
        user.request('PATCH', '/me', { pushEndpoint: otherUser.pushEndpoint }),
        user.request('GET', '/groups'),
        user.joinGroup(otherUser),
        otherUser.joinGroup(user),
      ]);
      expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
    }));

  it('first sign-ins use the code once and create one profile with one group', async () => {
    const email = 'first@example.org';
    await sendRequest(server.url, 'POST', '/auth/code', { body: { email } });
    const body = { email, code: server.getSignInCode(email) };
    const responses = await runInParallel(6, () =>
      sendRequest(server.url, 'POST', '/auth/verify', { body }),
    );
    expect(countStatuses(responses)).toEqual({ 200: 1, 401: 5 });
    const groups = await server.database.query(
      'select from test_groups join user_profiles on user_profiles.id = owner_id where email = $1',
      [email],
    );
    expect(groups).toHaveLength(1);
  });

  it('claims of one push endpoint leave it with one account', async () => {
    const users = await createUsers(server, 6);
    const responses = await Promise.all(
      users.map((user) => user.request('PATCH', '/me', { pushEndpoint: 'shared' })),
    );
    expect(countStatuses(responses)).toEqual({ 200: 6 });
    expect(
      await server.database.query("select from user_profiles where push_endpoint = 'shared'"),
    ).toHaveLength(1);
  });

  it('switch changes keep askedCount exact', async () => {
    const leaving = await createUsers(server, 3, { country: 'ES' });
    const arriving = await createUsers(server, 5, { country: 'PT' });
    const switchingOff = await createUsers(server, 2, { country: 'ES' });
    const deleting = await createUsers(server, 2, { country: 'ES' });
    await Promise.all([
      ...leaving.map((user) => user.request('PATCH', '/me', { responderCountry: 'PT' })),
      ...arriving.map((user) => user.request('PATCH', '/me', { responderCountry: 'ES' })),
      ...switchingOff.map((user) => user.request('PATCH', '/me', { isResponder: false })),
      ...deleting.map((user) => user.request('DELETE', '/me')),
    ]);
    const reporter = await createUser(server, { country: 'ES' });
    const incidentId = await reporter.raiseAlert({ lat: 40.4, lon: -3.7, country: 'ES' });
    expect((await reporter.getIncident(incidentId)).body.askedCount).toBe(arriving.length);
  });
});

describe('database constraints', () => {
  it('refuse a second active incident in one mode', async () => {
    const reporter = await createUser(server);
    const firstId = await reporter.raiseAlert();
    await reporter.cancelAlert(firstId);
    await reporter.raiseAlert();
    const update = server.database.query("update incidents set status = 'active' where id = $1", [
      firstId,
    ]);
    await expect(update).rejects.toMatchObject(UNIQUE_VIOLATION);
  });

  it('refuse a second active acceptance', async () => {
    const responder = await createResponder(server);
    await responder.sendResponse(await (await createUser(server)).raiseAlert(), 'accept');
    await responder.sendResponse(await (await createUser(server)).raiseAlert(), 'decline');
    const update = server.database.query(
      "update response_requests set status = 'accepted', is_active = true where responder_id = $1",
      [responder.id],
    );
    await expect(update).rejects.toMatchObject(UNIQUE_VIOLATION);
  });

  it('refuse a second profile for one address', async () => {
    const { email } = await createUser(server);
    const insert = server.database.query(
      'insert into user_profiles (email, created_at) values ($1, now())',
      [email],
    );
    await expect(insert).rejects.toMatchObject(UNIQUE_VIOLATION);
  });
});
