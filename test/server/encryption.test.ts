import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { get } from 'node:https';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { generate } from 'selfsigned';

import { type ReceivedMail, startMailSink } from '../../dev/server/mail-sink';
import { sendRequest } from './helpers/api-client';
import { addCleanup, createDatabaseForTest, startServerForTest } from './helpers/lifecycle';
import { startServerProcess } from './helpers/processes';
import { createResponder, createUser } from './helpers/users';
import { waitForAssertion } from './helpers/wait-for-assertion';

let directory: string;
let keyPair: { cert: Buffer; key: Buffer };
let tlsEnvironment: { TLS_CERT_FILE: string; TLS_KEY_FILE: string };

beforeAll(async () => {
  const generated = await generate([{ name: 'commonName', value: 'localhost' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  keyPair = { cert: Buffer.from(generated.cert), key: Buffer.from(generated.private) };
  directory = await mkdtemp(path.join(tmpdir(), 'nearhand-tls-'));
  tlsEnvironment = {
    TLS_CERT_FILE: path.join(directory, 'cert.pem'),
    TLS_KEY_FILE: path.join(directory, 'key.pem'),
  };
  await writeFile(tlsEnvironment.TLS_CERT_FILE, keyPair.cert);
  await writeFile(tlsEnvironment.TLS_KEY_FILE, keyPair.key);
});
afterAll(() => rm(directory, { recursive: true }));

describe('with its own certificate, the server', () => {
  it('streams alerts over TLS', async () => {
    const tlsServer = await startServerForTest({ environment: tlsEnvironment });
    const plainServer = await startServerForTest({ database: tlsServer.database });
    const { token } = await createResponder(tlsServer);
    const request = get(`${tlsServer.url}/alerts`, {
      ca: keyPair.cert,
      headers: { authorization: `Bearer ${token}` },
    });
    const [response] = await once(request, 'response');
    addCleanup(() => response.destroy());
    let receivedText = '';
    response.on('data', (chunk: Buffer) => (receivedText += chunk));
    await waitForAssertion(() => expect(receivedText).toMatch(/^event: snapshot/));

    const incidentId = await (await createUser(plainServer)).raiseAlert();

    await waitForAssertion(() =>
      expect(receivedText).toContain(`event: alert\ndata: {"incidentId":"${incidentId}"`),
    );
  });

  it('does not answer in clear text', async () => {
    const { url } = await startServerForTest({ environment: tlsEnvironment });
    await expect(sendRequest(url.replace('https:', 'http:'), 'GET', '/health')).rejects.toThrow(
      'fetch failed',
    );
  });
});

describe('where mail requires TLS, the server', () => {
  const requestCode = (serverUrl: string) =>
    sendRequest(serverUrl, 'POST', '/auth/code', { body: { email: 'tls@example.org' } });

  async function startSink(tls?: typeof keyPair) {
    const mails: ReceivedMail[] = [];
    const sink = await startMailSink((mail) => mails.push(mail), tls);
    addCleanup(sink.close);
    // The option that every host other than loopback gets by default.
    return { mails, environment: { SMTP_URL: `${sink.url}?requireTLS=true` } };
  }

  it('sends after STARTTLS with a trusted certificate', async () => {
    const { mails, environment } = await startSink(keyPair);
    const { url } = await startServerProcess(await createDatabaseForTest(), {
      environment: { ...environment, NODE_EXTRA_CA_CERTS: tlsEnvironment.TLS_CERT_FILE },
    });
    expect((await requestCode(url)).status).toBe(204);
    expect(mails).toMatchObject([{ isEncrypted: true }]);
  });

  it.each([
    { cause: 'an untrusted certificate', hasStartTls: true },
    { cause: 'no STARTTLS', hasStartTls: false },
  ])('sends nothing to a mail server with $cause', async ({ hasStartTls }) => {
    const { mails, environment } = await startSink(hasStartTls ? keyPair : undefined);
    const { url } = await startServerForTest({ environment });
    expect((await requestCode(url)).body.code).toBe('mail_unavailable');
    expect(mails).toEqual([]);
  });
});
