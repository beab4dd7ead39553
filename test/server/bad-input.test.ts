import { isErrorCode } from '@nearhand/domain/contract/errors';
import { REQUEST_BODY_MAX_BYTES } from '@nearhand/domain/limits';
import fc from 'fast-check';

import { buildUpload, NEAR_SCENE, sendRequest } from './helpers/api-client';
import { useSharedServer } from './helpers/lifecycle';
import { createResponder, createUser, TEST_NUMBER } from './helpers/users';

const server = useSharedServer();

const SEED = 112;

/** JSON texts, since `JSON.stringify` cannot produce values such as 1e999. */
const EDGE_VALUES = [
  'null',
  'true',
  '[]',
  '{}',
  '""',
  '-0',
  '-1',
  '0.5',
  '5e-324',
  '2147483648',
  '1e308',
  '1e999',
  '"\\u0000"',
  '"a\\u0000b"',
  '"\\ud800"',
  '"\'; --"',
  '"a\\r\\nb"',
  '{"__proto__":{"a":1}}',
  `"${'x'.repeat(5000)}"`,
  '['.repeat(7000) + ']'.repeat(7000),
];
const jsonArbitrary = fc.oneof(
  fc.json({ stringUnit: 'binary' }),
  fc.double().map((value) => JSON.stringify(value)),
);
const textArbitrary = fc.string({ unit: 'binary' });

const ROUTES: [method: string, path: string, validBody?: object][] = [
  ['POST', '/auth/code', { email: 'input@example.org', language: 'de' }],
  ['POST', '/auth/verify', { email: 'input@example.org', code: '123456' }],
  ['POST', '/auth/sign-out'],
  [
    'PATCH',
    '/me',
    {
      firstName: 'Kim',
      isResponder: true,
      responderCountry: 'DE',
      alertRadiusKm: 3,
      testNumber: TEST_NUMBER,
      countryOverride: 'DE',
      pushEndpoint: 'endpoint',
    },
  ],
  ['DELETE', '/me'],
  ['POST', '/groups/join', { code: 'K7M2XQ' }],
  ['POST', '/groups/:id/code'],
  ['DELETE', '/groups/:id/members/:id'],
  ['POST', '/incidents', buildUpload({ id: ':newId', delayMs: 0, fixAgeMs: 0 })],
  ['PATCH', '/incidents/:id', { note: 'Third floor' }],
  ['POST', '/incidents/:id/message', { result: 'sent' }],
  ['POST', '/incidents/:id/cancel'],
  ['POST', '/incidents/:id/close'],
  ['POST', '/incidents/:id/respond', { action: 'accept', ...NEAR_SCENE }],
  ['POST', '/incidents/:id/false-alarm'],
  ['DELETE', '/history/:id'],
];
const GET_PATHS = [
  '/me',
  '/groups',
  '/history',
  '/country',
  '/health',
  '/openapi.json',
  '/incidents/:id',
];

function expectHandled({ status, body }: { status: number; body: { code: string } }) {
  expect(status).toBeLessThan(500);
  if (status >= 400) expect(isErrorCode(body.code)).toBe(true);
}

/** Checks `examples` first, then 20 seeded values. */
function checkProperty(
  arbitrary: fc.Arbitrary<string>,
  examples: string[],
  send: (value: string) => ReturnType<typeof sendRequest>,
) {
  const property = fc.asyncProperty(arbitrary, async (value) => expectHandled(await send(value)));
  return fc.assert(property, {
    seed: SEED,
    numRuns: examples.length + 20,
    examples: examples.map((value) => [value]),
  });
}

/** Returns a function that sends a body as the user who is allowed to use the route. */
async function arrangeRoute(method: string, path: string) {
  const reporter = await createUser(server);
  const { token } = path.endsWith('/respond') ? await createResponder(server) : reporter;
  const id = /^\/(incidents|history)\//.test(path) ? await reporter.raiseAlert() : reporter.groupId;
  return (rawBody: string) =>
    sendRequest(server.url, method, path.replaceAll(':id', id), {
      token,
      rawBody: rawBody.replace(':newId', crypto.randomUUID()),
    });
}

describe.each(ROUTES.map(([method, path, validBody = {}]) => ({ method, path, validBody })))(
  '$method $path',
  ({ method, path, validBody }) => {
    it('gives no 5xx for arbitrary or broken JSON', async () => {
      const sendBody = await arrangeRoute(method, path);
      const truncatedArbitrary = fc
        .nat(60)
        .map((length) => JSON.stringify(validBody).slice(0, length));
      await checkProperty(
        fc.oneof(jsonArbitrary, textArbitrary, truncatedArbitrary),
        EDGE_VALUES,
        sendBody,
      );
    });

    for (const field of Object.keys(validBody)) {
      it(`gives no 5xx for an arbitrary ${field}`, async () => {
        let sendBody = await arrangeRoute(method, path);
        const template = JSON.stringify({ ...validBody, [field]: ':value' });
        await checkProperty(jsonArbitrary, EDGE_VALUES, async (value) => {
          const response = await sendBody(template.replace('":value"', () => value));
          // With an incident active, later uploads would not reach the insert.
          if (response.status === 201) sendBody = await arrangeRoute(method, path);
          return response;
        });
      });
    }
  },
);

describe('URLs and headers', () => {
  const routesWithIds = [...ROUTES, ['GET', '/incidents/:id']].filter(([, path]) =>
    path.includes(':id'),
  );

  it.each(routesWithIds.map(([method, path]) => [method, path]))(
    '%s %s gives no 5xx for an arbitrary id',
    async (method, path) => {
      const user = await createUser(server);
      const examples = ['%00', '%', '%ff', 'x'.repeat(500), crypto.randomUUID()];
      await checkProperty(textArbitrary.map(encodeURIComponent), examples, (id) =>
        user.request(method, path.replaceAll(':id', id)),
      );
    },
  );

  it.each(GET_PATHS)('GET %s gives no 5xx for an arbitrary query', async (path) => {
    const user = await createUser(server);
    await checkProperty(fc.webQueryParameters(), ['%00=%ff'], (query) =>
      user.request('GET', `${path}?${query}`),
    );
  });

  it('GET /alerts gives no 5xx for an arbitrary token', () =>
    checkProperty(fc.string(), ['x'.repeat(8000)], (token) =>
      sendRequest(server.url, 'GET', '/alerts', { token }),
    ));
});

describe('a refusal', () => {
  it('names the field and the cause', async () => {
    const user = await createUser(server);
    const { body } = await user.request('POST', '/incidents', buildUpload({ lat: 91 }));
    expect(body).toEqual({ code: 'invalid_input', message: expect.stringMatching(/^lat: .*90/) });
  });

  it("uses the field's own error code", async () => {
    const user = await createUser(server);
    expect((await user.request('PATCH', '/me', { testNumber: '112' })).body.code).toBe(
      'test_number_emergency',
    );
  });

  it.each([
    { byteCount: REQUEST_BODY_MAX_BYTES, expectedStatus: 200 },
    { byteCount: REQUEST_BODY_MAX_BYTES + 1, expectedStatus: 413 },
  ])(
    'of size starts above 16 KB: $byteCount bytes give $expectedStatus',
    async ({ byteCount, expectedStatus }) => {
      const { token } = await createUser(server);
      const response = await sendRequest(server.url, 'PATCH', '/me', {
        token,
        rawBody: '{}'.padEnd(byteCount),
      });
      expect(response.status).toBe(expectedStatus);
    },
  );

  it('names a content type other than JSON', async () => {
    const headers = { 'content-type': 'text/plain' };
    const response = await sendRequest(server.url, 'POST', '/auth/code', {
      rawBody: '{}',
      headers,
    });
    expect(response).toMatchObject({
      status: 400,
      body: { message: 'Content-Type: must be application/json' },
    });
  });
});

it.each([undefined, 'application/json', 'application/x-www-form-urlencoded'])(
  'accepts a POST with no body and the content type %s',
  async (contentType) => {
    const reporter = await createUser(server);
    const incidentId = await reporter.raiseAlert();
    const options = {
      token: reporter.token,
      headers: contentType ? { 'content-type': contentType } : undefined,
    };
    for (const action of ['message', 'cancel']) {
      const response = await sendRequest(
        server.url,
        'POST',
        `/incidents/${incidentId}/${action}`,
        options,
      );
      expect(response.status).toBe(200);
    }
  },
);
