import { DAY_MS } from '@nearhand/domain/duration';
import { INCIDENT_RETENTION_MS, INCIDENT_TTL_MS, SESSION_TTL_MS } from '@nearhand/domain/limits';
import { startTestServer, type TestServer } from '@test/support/test-server';

import { hashText } from '../../server/lib/hash';
import { NEAR_SCENE, SCENE, sendRequest } from './helpers/api-client';
import { dumpDatabase, findLeaks, waitForEmptyJobQueues } from './helpers/database-state';
import { startServerForTest } from './helpers/lifecycle';
import { runScript } from './helpers/processes';
import { createResponder, createUser, TEST_NUMBER } from './helpers/users';
import { waitForAssertion } from './helpers/wait-for-assertion';

const NOTE = 'Third floor, bell Meier';

/** An active incident, with rows of its reporter in every table. */
async function arrangeIncident() {
  const server = await startServerForTest();
  const reporter = await createUser(server, { firstName: 'Hildegard' });
  const responder = await createResponder(server, { firstName: 'Konstantin' });
  await sendRequest(server.url, 'POST', '/auth/code', { body: { email: reporter.email } });
  await reporter.request('PATCH', '/me', { testNumber: TEST_NUMBER });
  await reporter.cancelAlert(crypto.randomUUID());
  await reporter.joinGroup(responder);
  await responder.joinGroup(reporter);
  const incidentId = await reporter.raiseAlert();
  await reporter.request('PATCH', `/incidents/${incidentId}`, { note: NOTE });
  await responder.sendResponse(incidentId, 'accept');
  await responder.request('POST', `/incidents/${incidentId}/false-alarm`);
  return { server, reporter, responder, incidentId };
}

async function findStoredValues({ database }: TestServer, values: (string | number)[]) {
  await waitForEmptyJobQueues(database);
  return findLeaks(await dumpDatabase(database), values);
}

/** A server checks at its start whether the daily purge is due, and finishes it before closing. */
async function runDailyPurge({ database, clock }: TestServer) {
  await (await startTestServer({ database, clock })).close();
}

describe('the daily purge', () => {
  it('leaves no trace of an incident after 30 days', async () => {
    const { server, incidentId } = await arrangeIncident();
    const values = [incidentId, SCENE.lat, SCENE.lon, NEAR_SCENE.lat, NOTE];
    expect(await findStoredValues(server, values)).toEqual(values);
    server.clock.advance(INCIDENT_RETENTION_MS);
    await runDailyPurge(server);
    expect(await findStoredValues(server, values)).toEqual([]);
  });

  it('keeps an incident for 30 days', async () => {
    const { server, reporter, incidentId } = await arrangeIncident();
    server.clock.advance(INCIDENT_RETENTION_MS - DAY_MS);
    await runDailyPurge(server);
    expect((await reporter.getIncident(incidentId)).status).toBe(200);
  });

  it('deletes old codes, sessions with their push endpoints, counters and tombstones', async () => {
    const { server, reporter } = await arrangeIncident();
    await reporter.request('PATCH', '/me', { pushEndpoint: 'abandoned-phone' });
    server.clock.advance(SESSION_TTL_MS);
    await runDailyPurge(server);
    for (const table of ['sign_in_codes', 'sessions', 'rate_limits', 'incident_tombstones']) {
      expect(await server.database.query(`table ${table}`)).toEqual([]);
    }
    expect(await findStoredValues(server, ['abandoned-phone'])).toEqual([]);
  });
});

it('the purge command takes every incident past purgeAt, active or not, in several batches', async () => {
  const { server, reporter, incidentId } = await arrangeIncident();
  await server.database.query(
    `insert into incidents
       (id, reporter_id, is_test, lat, lon, dialed_number, sms_status, status, created_at, expires_at, purge_at)
     select gen_random_uuid(), $1, false, 0, 0, '112', 'sent', 'closed', now(), now(), now()
     from generate_series(1, 1500)`,
    [reporter.id],
  );
  await server.database.query("update incidents set purge_at = now() - interval '1 minute'");

  const result = await runScript(['server/commands/purge.ts'], {
    DATABASE_URL: server.database.url,
  });

  expect(result).toMatchObject({
    exitCode: 0,
    stdout: 'Incidents purged: 1501. Sessions purged: 0.\n',
  });
  expect(await findStoredValues(server, [incidentId])).toEqual([]);
});

describe('deleting an account', () => {
  it('leaves no trace of a reporter', async () => {
    const { server, reporter, incidentId } = await arrangeIncident();
    const { id, email, pushEndpoint, groupId, token } = reporter;
    const hashes = [email, token, `codesPerEmail:${email}`, `realIncidents:${id}`].map(hashText);
    const values = [
      id,
      email,
      pushEndpoint,
      groupId,
      'Hildegard',
      TEST_NUMBER,
      incidentId,
      SCENE.lat,
      NOTE,
      ...hashes,
    ];
    expect(await findStoredValues(server, values)).toEqual(values);
    await reporter.request('DELETE', '/me');
    expect(await findStoredValues(server, values)).toEqual([]);
  });

  it('leaves no trace of an acceptor, and keeps the incident', async () => {
    const { server, responder, incidentId } = await arrangeIncident();
    const { id, email, pushEndpoint } = responder;
    const values = [
      incidentId,
      id,
      email,
      pushEndpoint,
      'Konstantin',
      NEAR_SCENE.lat,
      hashText(`realAccepts:${id}`),
    ];
    expect(await findStoredValues(server, values)).toEqual(values);
    await responder.request('DELETE', '/me');
    expect(await findStoredValues(server, values)).toEqual([incidentId]);
  });
});

describe("the note and the acceptors' positions are erased", () => {
  it('at a cancel', async () => {
    const { server, reporter, incidentId } = await arrangeIncident();
    await reporter.cancelAlert(incidentId);
    expect(await findStoredValues(server, [NOTE, NEAR_SCENE.lat])).toEqual([]);
  });

  it('at expiry', async () => {
    const { server } = await arrangeIncident();
    server.clock.advance(INCIDENT_TTL_MS);
    await waitForAssertion(async () =>
      expect(await findStoredValues(server, [NOTE, NEAR_SCENE.lat])).toEqual([]),
    );
  });
});

it('a pending retry holds ids, and no position or endpoint', async () => {
  const server = await startServerForTest();
  const responder = await createResponder(server);
  server.pushGateway.onSend = (push) => Promise.reject(new Error(JSON.stringify(push)));
  await (await createUser(server)).raiseAlert();
  await waitForAssertion(async () => {
    const jobs = JSON.stringify(await server.database.query('select data, output from pgboss.job'));
    expect(findLeaks(jobs, [responder.id, responder.pushEndpoint, '52.52'])).toEqual([
      responder.id,
    ]);
  });
});
