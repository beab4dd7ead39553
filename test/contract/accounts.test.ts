import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@nearhand/domain/duration';

import { buildError, describeContract } from './support/describe-contract';

describeContract('accounts', (api) => {
  let email: string;
  beforeEach(() => {
    email = `${randomUUID()}@example.org`;
  });

  describe('sign-in', () => {
    const WRONG_CODE_ERROR = buildError(401, 'sign_in_code_wrong');
    const verifyCode = (code?: string) => api.request('POST', '/auth/verify', { email, code });
    const requestFiveCodes = () =>
      Promise.all(Array.from({ length: 5 }, () => api.requestCode(email)));

    test('requesting a code answers 204', async () => {
      expect(await api.request('POST', '/auth/code', { email })).toMatchObject({ status: 204 });
    });

    test('the first sign-in creates a profile with the defaults', async () => {
      const { body } = await verifyCode(await api.requestCode(email));
      expect(body).toEqual({
        token: expect.any(String),
        profile: {
          id: expect.any(String),
          email,
          firstName: null,
          isResponder: false,
          responderCountry: null,
          alertRadiusKm: 3,
          testNumber: null,
          countryOverride: null,
          pushEndpoint: null,
          isSuspended: false,
          createdAt: api.getTimestamp(),
          gateways: { push: true, sms: true },
        },
      });
    });

    test('an address matches in any case and with stray spaces', async () => {
      const { id } = await api.signIn(email);
      const body = { email: ` ${email.toUpperCase()} `, code: await api.requestCode(email) };
      expect((await api.request('POST', '/auth/verify', body)).body.profile.id).toBe(id);
    });

    test('a malformed address is refused', async () => {
      const response = await api.request('POST', '/auth/code', { email: 'example.org' });
      expect(response).toMatchObject(buildError(400, 'email_invalid'));
    });

    test('a code works once', async () => {
      const code = await api.requestCode(email);
      await verifyCode(code);
      expect(await verifyCode(code)).toMatchObject(WRONG_CODE_ERROR);
    });

    test('a code expires after 10 minutes', async () => {
      const code = await api.requestCode(email);
      await api.clock.advance(10 * MINUTE_MS);
      expect(await verifyCode(code)).toMatchObject(WRONG_CODE_ERROR);
    });

    test('a new code voids the earlier one', async () => {
      const earlierCode = await api.requestCode(email);
      await api.requestCode(email);
      expect(await verifyCode(earlierCode)).toMatchObject(WRONG_CODE_ERROR);
    });

    test.each([
      [4, 200],
      [5, 401],
    ])('after %d wrong tries the right code gets %d', async (attemptCount, status) => {
      const code = await api.requestCode(email);
      const wrongCode = code === '000000' ? '000001' : '000000';
      for (let attempt = 0; attempt < attemptCount; attempt += 1) await verifyCode(wrongCode);
      expect(await verifyCode(code)).toMatchObject({ status });
    });

    test('the sixth code in an hour is refused with Retry-After', async () => {
      await requestFiveCodes();
      const response = await api.request('POST', '/auth/code', { email });
      expect(response).toMatchObject(buildError(429, 'rate_limited'));
      expect(response.headers.get('retry-after')).toBe('3600');
    });

    test('the code limit ends after an hour', async () => {
      await requestFiveCodes();
      await api.clock.advance(HOUR_MS);
      expect(await api.request('POST', '/auth/code', { email })).toMatchObject({ status: 204 });
    });
  });

  describe('sessions', () => {
    test.each([
      'POST /auth/sign-out',
      'GET /me',
      'PATCH /me',
      'DELETE /me',
      'GET /groups',
      'POST /groups/join',
      'POST /groups/:id/code',
      'DELETE /groups/:id/members/:id',
      'POST /incidents',
      'GET /incidents/:id',
      'PATCH /incidents/:id',
      'POST /incidents/:id/message',
      'POST /incidents/:id/cancel',
      'POST /incidents/:id/close',
      'POST /incidents/:id/respond',
      'POST /incidents/:id/false-alarm',
      'GET /history',
      'DELETE /history/:id',
      'GET /alerts',
    ])('%s requires a session', async (route) => {
      const [method = '', path = ''] = route.replaceAll(':id', randomUUID()).split(' ');
      expect(await api.request(method, path)).toMatchObject(buildError(401, 'unauthorized'));
    });

    test('signing out ends only that session', async () => {
      const phone = await api.signIn(email);
      const tablet = await api.signIn(email);
      expect(await phone.request('POST', '/auth/sign-out')).toMatchObject({ status: 204 });
      expect(await phone.request('GET', '/me')).toMatchObject(buildError(401, 'unauthorized'));
      expect(await tablet.request('GET', '/me')).toMatchObject({ status: 200 });
    });

    test("signing out clears the session's push endpoint", async () => {
      const phone = await api.createUser();
      const tablet = await api.signIn(phone.email);
      await phone.send('POST', '/auth/sign-out');
      expect(await tablet.send('GET', '/me')).toMatchObject({ pushEndpoint: null });
    });

    test("signing out keeps another session's push endpoint", async () => {
      const phone = await api.createUser();
      const tablet = await api.signIn(phone.email);
      await tablet.send('POST', '/auth/sign-out');
      expect(await phone.send('GET', '/me')).toMatchObject({ pushEndpoint: phone.pushEndpoint });
    });

    test('a session ends a year after its last use', async () => {
      const user = await api.signIn(email);
      await api.clock.advance(365 * DAY_MS);
      expect(await user.request('GET', '/me')).toMatchObject(buildError(401, 'unauthorized'));
    });

    test('using a session extends it', async () => {
      const user = await api.signIn(email);
      await api.clock.advance(300 * DAY_MS);
      await user.send('GET', '/me');
      await api.clock.advance(300 * DAY_MS);
      expect(await user.request('GET', '/me')).toMatchObject({ status: 200 });
    });
  });

  describe('requests', () => {
    test('/health needs no session', async () => {
      expect(await api.request('GET', '/health')).toMatchObject({ status: 200 });
    });

    test('/country is null for an address without a country', async () => {
      expect((await api.request('GET', '/country')).body).toEqual({ country: null });
    });

    test('an unknown route is 404', async () => {
      expect(await api.request('GET', '/unknown')).toMatchObject(buildError(404, 'not_found'));
    });

    test('a body over 16 KB is 413', async () => {
      const response = await api.request('POST', '/auth/code', { email: 'x'.repeat(17_000) });
      expect(response).toMatchObject(buildError(413, 'body_too_large'));
    });
  });
});
