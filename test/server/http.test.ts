import { sendRequest } from './helpers/api-client';
import { useSharedServer } from './helpers/lifecycle';
import { openStream } from './helpers/streams';
import { createResponder, createUser } from './helpers/users';
import { waitForAssertion } from './helpers/wait-for-assertion';

const WEB_ORIGIN = 'https://app.example.org';
const EXPECTED_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none';frame-ancestors 'none'",
  'strict-transport-security': expect.stringContaining('max-age='),
  'x-content-type-options': 'nosniff',
  'access-control-allow-origin': WEB_ORIGIN,
  'access-control-expose-headers': 'Retry-After',
};

/** The address is only a header value for the bundled database; nothing connects to it. */
async function lookUpCountry(serverUrl: string, forwardedFor: string) {
  const headers = { 'x-forwarded-for': forwardedFor };
  return (await sendRequest(serverUrl, 'GET', '/country', { headers })).body.country;
}

describe('a server with a web origin and metrics', () => {
  const server = useSharedServer({ environment: { WEB_ORIGINS: WEB_ORIGIN, METRICS_PORT: '0' } });

  it.each(['/health', '/me', '/unknown'])(
    'sets the security and CORS headers on %s',
    async (path) => {
      const { headers } = await sendRequest(server.url, 'GET', path, {
        headers: { origin: WEB_ORIGIN },
      });
      expect(Object.fromEntries(headers)).toMatchObject(EXPECTED_HEADERS);
    },
  );

  it('sets the security and CORS headers on the stream', async () => {
    const { response } = await openStream(await createUser(server), { origin: WEB_ORIGIN });
    expect(response.headers).toMatchObject(EXPECTED_HEADERS);
  });

  it('answers a preflight without a session, and lets the browser cache it', async () => {
    const { status, headers } = await sendRequest(server.url, 'OPTIONS', '/me', {
      headers: {
        origin: WEB_ORIGIN,
        'access-control-request-method': 'PATCH',
        'access-control-request-headers': 'authorization',
      },
    });
    expect(status).toBe(204);
    expect(Object.fromEntries(headers)).toMatchObject({
      'access-control-allow-methods': 'GET, POST, PATCH, DELETE',
      'access-control-allow-headers': 'authorization',
      'access-control-max-age': '86400',
    });
  });

  it.each(['https://other.example.org', `${WEB_ORIGIN}.example.org`, 'null'])(
    'does not allow the origin %s',
    async (origin) => {
      const { headers } = await sendRequest(server.url, 'GET', '/health', { headers: { origin } });
      expect(headers.has('access-control-allow-origin')).toBe(false);
    },
  );

  it('ignores X-Forwarded-For without TRUST_PROXY', async () => {
    expect(await lookUpCountry(server.url, '141.20.0.0')).toBeNull();
  });

  it('describes request bodies from the contract in /openapi.json', async () => {
    const { body } = await sendRequest(server.url, 'GET', '/openapi.json');
    const { schema } = body.paths['/incidents'].post.requestBody.content['application/json'];
    expect(schema.properties.lat).toEqual({ type: 'number', minimum: -90, maximum: 90 });
  });

  it('serves no metrics on the public port', async () => {
    expect((await sendRequest(server.url, 'GET', '/metrics')).status).toBe(404);
  });

  it('reports fan-outs, open streams and failed sends on the metrics port', async () => {
    server.smsGateway.onSend = () => Promise.reject(new Error('The gateway is down'));
    await openStream(await createResponder(server));
    await (await createUser(server)).raiseAlert();
    const streamCount = (await server.database.query('table open_streams')).length;
    await waitForAssertion(async () => {
      const text = await (await fetch(`${server.metricsUrl}/metrics`)).text();
      expect(text).toContain('nearhand_fan_out_seconds_count 1\n');
      expect(text).toContain(`nearhand_open_streams ${streamCount}\n`);
      expect(text).toContain('nearhand_failed_sends_total{channel="sms"} 1\n');
    });
  });
});

describe('a server behind a trusted proxy', () => {
  const server = useSharedServer({ environment: { TRUST_PROXY: '127.0.0.1' } });

  it.each([
    ['141.20.0.0', 'DE'],
    ['::ffff:141.20.0.0', 'DE'],
    ['2001:638::', 'DE'],
    ['192.0.2.1', null],
    ['not an address', null],
  ])('resolves the forwarded address %s to %s', async (address, expectedCountry) => {
    expect(await lookUpCountry(server.url, address)).toBe(expectedCountry);
  });
});
