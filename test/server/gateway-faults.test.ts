import { parseAddress } from '@test/support/tcp-proxy';

import { startMailSink } from '../../dev/server/mail-sink';
import { runInParallel, sendRequest } from './helpers/api-client';
import { waitForEmptyJobQueues } from './helpers/database-state';
import { addCleanup, startProxyForTest, startServerForTest } from './helpers/lifecycle';
import { openStream } from './helpers/streams';
import { createResponder, createUser, createUsers, type TestUser } from './helpers/users';
import { waitForAssertion } from './helpers/wait-for-assertion';

const throwError = () => Promise.reject(new Error('The gateway is down'));
const hangForever = () => new Promise<void>(() => undefined);
const FAULTS = [
  { fault: 'throws', failSend: throwError },
  { fault: 'hangs', failSend: hangForever },
];

describe('the push gateway', () => {
  it.each(FAULTS)(
    '$fault once per responder, and every responder is still reached',
    async ({ failSend }) => {
      const server = await startServerForTest();
      const responders = await createUsers(server, 100, { country: 'DE' });
      const failingEndpoints = new Set(
        responders.slice(40).map(({ pushEndpoint }) => pushEndpoint),
      );
      server.pushGateway.onSend = ({ endpoint }) =>
        failingEndpoints.delete(endpoint) ? failSend() : undefined;

      await (await createUser(server)).raiseAlert();

      await waitForAssertion(() => expect(server.pushGateway.sent).toHaveLength(responders.length));
      expect(new Set(server.pushGateway.sent.map(({ endpoint }) => endpoint)).size).toBe(
        responders.length,
      );
    },
  );

  it('is not asked to repeat the alert of an incident that has ended', async () => {
    const server = await startServerForTest();
    await createResponder(server);
    const reporter = await createUser(server);
    server.pushGateway.onSend = async ({ payload }) => {
      server.pushGateway.onSend = null;
      await reporter.cancelAlert(payload.incidentId);
      await throwError();
    };

    await reporter.raiseAlert();

    await waitForEmptyJobQueues(server.database);
    expect(server.pushGateway.sent.map(({ payload }) => payload.kind)).toEqual(['ended']);
  });

  it('has a bounded number of sends in flight', async () => {
    const server = await startServerForTest();
    await createUsers(server, 5000, { country: 'DE' });
    let pendingCount = 0;
    let maxPendingCount = 0;
    server.pushGateway.onSend = async () => {
      pendingCount += 1;
      maxPendingCount = Math.max(maxPendingCount, pendingCount);
      await new Promise((resolve) => setTimeout(resolve, 200));
      pendingCount -= 1;
    };

    await (await createUser(server)).raiseAlert();

    await waitForAssertion(() => expect(server.pushGateway.sent.length).toBe(5000));
    expect(maxPendingCount).toBeLessThan(2500);
  });
});

describe('the SMS gateway', () => {
  const waitForSmsStatus = (reporter: TestUser, incidentId: string, expectedStatus: string) =>
    waitForAssertion(async () =>
      expect((await reporter.getIncident(incidentId)).body.smsStatus).toBe(expectedStatus),
    );

  it.each(FAULTS)(
    '$fault, and the reporter is told that the message failed',
    async ({ failSend }) => {
      const server = await startServerForTest();
      const reporter = await createUser(server);
      const stream = await openStream(reporter);
      server.smsGateway.onSend = failSend;

      const incidentId = await reporter.raiseAlert();

      await stream.waitForEvent({ kind: 'changed', incidentId });
      expect((await reporter.getIncident(incidentId)).body.smsStatus).toBe('failed');
    },
  );

  it('sends once for parallel retries', async () => {
    const server = await startServerForTest();
    const reporter = await createUser(server);
    server.smsGateway.onSend = throwError;
    const incidentId = await reporter.raiseAlert();
    await waitForSmsStatus(reporter, incidentId, 'failed');
    server.smsGateway.onSend = null;

    await runInParallel(4, () => reporter.request('POST', `/incidents/${incidentId}/message`));

    await waitForEmptyJobQueues(server.database);
    await waitForSmsStatus(reporter, incidentId, 'sent');
    expect(server.smsGateway.sent).toHaveLength(1);
  });

  it("fails late, and the composer's result stands", async () => {
    const server = await startServerForTest();
    const reporter = await createUser(server);
    const id = crypto.randomUUID();
    server.smsGateway.onSend = async () => {
      await reporter.request('POST', `/incidents/${id}/message`, { result: 'sent' });
      await throwError();
    };

    await reporter.raiseAlert({ id });

    await waitForEmptyJobQueues(server.database);
    expect((await reporter.getIncident(id)).body).toMatchObject({
      smsStatus: 'sent',
      smsRoute: 'composer',
    });
  });
});

describe('the mail server', () => {
  async function startServerBehindMailProxy() {
    const mailSink = await startMailSink(() => undefined);
    addCleanup(mailSink.close);
    const proxy = await startProxyForTest(parseAddress(mailSink.url));
    const server = await startServerForTest({
      environment: { SMTP_URL: `smtp://127.0.0.1:${proxy.port}` },
    });
    const requestCode = (email: string) =>
      sendRequest(server.url, 'POST', '/auth/code', { body: { email } });
    return { proxy, server, requestCode };
  }

  it('stalls: code requests get 503 and release their sockets, while alerts go on', async () => {
    const { proxy, server, requestCode } = await startServerBehindMailProxy();
    const reporter = await createUser(server);
    proxy.setMode('stall');

    // More requests than the pool has connections.
    const stalledRequests = runInParallel(6, (index) =>
      requestCode(`stalled-${index}@example.org`),
    );
    await waitForAssertion(() => expect(proxy.sockets.size).toBe(6));
    await reporter.raiseAlert();
    expect(proxy.sockets.size).toBe(6);

    expect((await stalledRequests).map(({ body }) => body.code)).toEqual(
      Array(6).fill('mail_unavailable'),
    );
    await waitForAssertion(() => expect(proxy.sockets.size).toBe(0));
  });

  it("recovers, and the failed requests have not used up the address's limit", async () => {
    const { proxy, requestCode } = await startServerBehindMailProxy();
    proxy.setMode('refuse');
    const failures = await runInParallel(5, () => requestCode('outage@example.org'));
    expect(failures.map(({ status }) => status)).toEqual(Array(5).fill(503));
    proxy.setMode('forward');
    expect((await requestCode('outage@example.org')).status).toBe(204);
  });
});
