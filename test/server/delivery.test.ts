import { INCIDENT_TTL_MS, UPLOAD_MAX_DELAY_MS } from '@nearhand/domain/limits';

import { buildUpload, sendRequest } from './helpers/api-client';
import { waitForEmptyJobQueues } from './helpers/database-state';
import { useSharedServer } from './helpers/lifecycle';
import { openStream } from './helpers/streams';
import {
  createResponder,
  createUser,
  createUsers,
  TEST_NUMBER,
  type TestUser,
} from './helpers/users';
import { waitForAssertion } from './helpers/wait-for-assertion';

const server = useSharedServer();

async function listPushedKinds({ pushEndpoint }: TestUser, incidentId: string) {
  await waitForEmptyJobQueues(server.database);
  return server.pushGateway.sent
    .filter(
      ({ endpoint, payload }) => endpoint === pushEndpoint && payload.incidentId === incidentId,
    )
    .map(({ payload }) => payload.kind);
}

/** An incident whose alert has been pushed, with one acceptor. The reporter is a responder too. */
async function arrangeAcceptedIncident() {
  const reporter = await createResponder(server);
  const acceptor = await createResponder(server);
  const bystander = await createResponder(server);
  const incidentId = await reporter.raiseAlert();
  await waitForEmptyJobQueues(server.database);
  await acceptor.sendResponse(incidentId, 'accept');
  return { reporter, acceptor, bystander, incidentId };
}

describe('pushes', () => {
  it('reach each of 2,500 responders once, across several jobs', async () => {
    const responders = await createUsers(server, 2500, { country: 'SE' });
    const incidentId = await (await createUser(server)).raiseAlert({ lat: 59.33, lon: 18.06 });
    await waitForEmptyJobQueues(server.database);
    const endpoints = server.pushGateway.sent
      .filter(({ payload }) => payload.incidentId === incidentId)
      .map(({ endpoint }) => endpoint);
    expect(endpoints.sort()).toEqual(responders.map(({ pushEndpoint }) => pushEndpoint).sort());
  });

  it('announce the alert and its end once each to the audience', async () => {
    const { reporter, acceptor, bystander, incidentId } = await arrangeAcceptedIncident();
    await reporter.cancelAlert(incidentId);
    expect(await listPushedKinds(bystander, incidentId)).toEqual(['alert', 'ended']);
    expect(await listPushedKinds(acceptor, incidentId)).toEqual(['alert', 'ended']);
  });

  it('tell the reporter of an acceptance and nothing else', async () => {
    const { reporter, acceptor, bystander, incidentId } = await arrangeAcceptedIncident();
    await bystander.sendResponse(incidentId, 'decline');
    await acceptor.sendResponse(incidentId, 'arrived');
    await reporter.cancelAlert(incidentId);
    expect(await listPushedKinds(reporter, incidentId)).toEqual(['changed']);
  });

  it('announce the end to an acceptor who has switched off', async () => {
    const { reporter, acceptor, incidentId } = await arrangeAcceptedIncident();
    await acceptor.request('PATCH', '/me', { isResponder: false });
    await reporter.cancelAlert(incidentId);
    expect(await listPushedKinds(acceptor, incidentId)).toEqual(['alert', 'ended']);
  });

  it('announce the end when the reporter deletes their account', async () => {
    const { reporter, acceptor, bystander, incidentId } = await arrangeAcceptedIncident();
    await reporter.request('DELETE', '/me');
    expect(await listPushedKinds(acceptor, incidentId)).toEqual(['alert', 'ended']);
    expect(await listPushedKinds(bystander, incidentId)).toEqual(['alert', 'ended']);
  });

  it("of a test reach the group's members only", async () => {
    const owner = await createUser(server);
    const member = await createUser(server);
    const responder = await createResponder(server);
    await owner.request('PATCH', '/me', { testNumber: TEST_NUMBER });
    await member.joinGroup(owner);
    const incidentId = await owner.raiseAlert({ isTest: true });
    expect(await listPushedKinds(member, incidentId)).toEqual(['alert']);
    expect(await listPushedKinds(responder, incidentId)).toEqual([]);
  });
});

describe('streams', () => {
  it('that open while an alert is raised get a snapshot first, and all learn of it', async () => {
    const reporter = await createUser(server);
    const responders = await createUsers(server, 60, { country: 'DE' });
    const earlyStreams = responders.slice(0, 30).map((user) => openStream(user));
    const upload = reporter.raiseAlert();
    const lateStreams = responders.slice(30).map((user) => openStream(user));
    const [incidentId, ...streams] = await Promise.all([upload, ...earlyStreams, ...lateStreams]);
    for (const { events } of streams) {
      expect(events[0]).toMatchObject({ kind: 'snapshot' });
      await waitForAssertion(() => expect(JSON.stringify(events)).toContain(incidentId));
    }
  });

  it("do not carry the reporter's own alert, or a decline of it", async () => {
    const reporter = await createResponder(server);
    const responder = await createResponder(server);
    const stream = await openStream(reporter);
    // Without a country no text is sent, whose result would be a `changed` event.
    await responder.sendResponse(await reporter.raiseAlert({ country: null }), 'decline');
    expect(await stream.flushEvents()).toMatchObject([{ kind: 'snapshot' }]);
  });

  it('carry the end once to an acceptor who is also in the audience', async () => {
    const { reporter, acceptor, incidentId } = await arrangeAcceptedIncident();
    const stream = await openStream(acceptor);
    await reporter.cancelAlert(incidentId);
    const events = await stream.flushEvents();
    expect(events.filter(({ kind }) => kind === 'ended')).toHaveLength(1);
  });

  it('carry the end at expiry', async () => {
    const { acceptor, incidentId } = await arrangeAcceptedIncident();
    const stream = await openStream(acceptor);
    server.clock.advance(INCIDENT_TTL_MS);
    await stream.waitForEvent({ kind: 'ended', incidentId, status: 'expired' });
  });
});

describe('an upload that arrives after its cancel', () => {
  it('alerts nobody', async () => {
    const reporter = await createUser(server);
    const responder = await createResponder(server);
    const stream = await openStream(responder);
    const upload = buildUpload();
    await reporter.cancelAlert(upload.id);
    expect((await reporter.request('POST', '/incidents', upload)).body.code).toBe('incident_ended');
    expect(JSON.stringify(await stream.flushEvents())).not.toContain(upload.id);
    expect(await listPushedKinds(responder, upload.id)).toEqual([]);
  });

  it("is not blocked by another user's cancel", async () => {
    const upload = buildUpload();
    await (await createUser(server)).cancelAlert(upload.id);
    const reporter = await createUser(server);
    expect((await reporter.request('POST', '/incidents', upload)).status).toBe(201);
  });

  it('is remembered for the upload window only', async () => {
    const reporter = await createUser(server);
    const upload = buildUpload();
    await reporter.cancelAlert(upload.id);
    server.clock.advance(UPLOAD_MAX_DELAY_MS);
    expect((await reporter.request('POST', '/incidents', upload)).status).toBe(201);
  });
});

describe('streams that open together', () => {
  it('each belong to their own user', async () => {
    const owner = await createUser(server);
    await owner.request('PATCH', '/me', { testNumber: TEST_NUMBER });
    const users = await createUsers(server, 20);
    const members = users.filter((_, index) => index % 2 === 0);
    for (const member of members) await member.joinGroup(owner);
    const incidentId = await owner.raiseAlert({ isTest: true });

    const streams = await Promise.all(users.map((user) => openStream(user)));

    expect(streams.map(({ events }) => events[0])).toMatchObject(
      users.map((user) => ({ alerts: members.includes(user) ? [{ incidentId }] : [] })),
    );
  });

  it('are refused only for their own unknown token', async () => {
    const user = await createUser(server);

    const [refusal, stream] = await Promise.all([
      sendRequest(server.url, 'GET', '/alerts', { token: 'unknown-token' }),
      openStream(user),
    ]);

    expect([refusal.status, stream.response.statusCode]).toEqual([401, 200]);
  });
});
