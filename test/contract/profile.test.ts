import { TEST_NUMBER } from './support/api-driver';
import { buildError, describeContract } from './support/describe-contract';

describeContract('profile', (api) => {
  describe('PATCH /me', () => {
    test.each([
      [{ firstName: '  Zoë ' }, { firstName: 'Zoë' }],
      [{ alertRadiusKm: 10 }, { alertRadiusKm: 10 }],
      [{ countryOverride: 'at' }, { countryOverride: 'AT' }],
      [{ testNumber: '0049 (0)30 23125-100' }, { testNumber: TEST_NUMBER }],
      [{ pushEndpoint: null }, { pushEndpoint: null }],
      [{}, {}],
    ])('%j changes only that field', async (patch, expectedChange) => {
      const user = await api.createUser();
      const expected = { ...(await user.send('GET', '/me')), ...expectedChange };
      expect(await user.send('PATCH', '/me', patch)).toEqual(expected);
      expect(await user.send('GET', '/me')).toEqual(expected);
    });

    test.each([
      [{ firstName: ' ' }, 'first_name_required'],
      [{ firstName: 'x'.repeat(31) }, 'first_name_too_long'],
      [{ testNumber: '112' }, 'test_number_emergency'],
      [{ countryOverride: 'ZZ' }, 'country_unknown'],
      [{ alertRadiusKm: 11 }, 'invalid_input'],
      [{ email: 'other@example.org' }, 'invalid_input'],
    ])('%j is refused as %s', async (patch, code) => {
      const user = await api.createUser();
      expect(await user.request('PATCH', '/me', patch)).toMatchObject(buildError(400, code));
    });

    test("switching off clears the responder's country", async () => {
      const responder = await api.createResponder();
      const profile = await responder.send('PATCH', '/me', { isResponder: false });
      expect(profile.responderCountry).toBeNull();
    });

    test('a country is not stored while the switch is off', async () => {
      const user = await api.createUser();
      const profile = await user.send('PATCH', '/me', { responderCountry: 'DE' });
      expect(profile.responderCountry).toBeNull();
    });

    test('a push endpoint belongs to one account at a time', async () => {
      const previousOwner = await api.createUser();
      await api.createUser({ pushEndpoint: previousOwner.pushEndpoint });
      expect(await previousOwner.send('GET', '/me')).toMatchObject({ pushEndpoint: null });
    });
  });

  describe('DELETE /me', () => {
    test('ends the session', async () => {
      const user = await api.createUser();
      expect(await user.request('DELETE', '/me')).toMatchObject({ status: 204 });
      expect(await user.request('GET', '/me')).toMatchObject(buildError(401, 'unauthorized'));
    });

    test('the same address then gets an empty profile', async () => {
      const user = await api.createReporter();
      await user.send('DELETE', '/me');
      const newUser = await api.signIn(user.email);
      expect(await newUser.send('GET', '/me')).toMatchObject({ firstName: null, testNumber: null });
    });

    test("erases the user's incidents", async () => {
      const { reporter, responder } = await api.createAcceptance();
      await reporter.send('DELETE', '/me');
      expect(await responder.send('GET', '/history')).toEqual({ entries: [] });
    });

    test("erases the user's acceptance", async () => {
      const { reporter, responder, id } = await api.createAcceptance();
      await responder.send('DELETE', '/me');
      expect(await reporter.getIncident(id)).toMatchObject({ acceptedCount: 0, responders: [] });
    });

    test("erases the user's memberships", async () => {
      const owner = await api.createUser();
      const member = await api.createMember(owner);
      await member.send('DELETE', '/me');
      expect(await owner.getOwnGroup()).toMatchObject({ members: [] });
    });

    test('a suspension outlasts the account', async () => {
      const user = await api.createUser();
      await api.backend.suspendUser(user.email);
      await user.send('DELETE', '/me');
      const newUser = await api.signIn(user.email);
      expect(await newUser.send('GET', '/me')).toMatchObject({ isSuspended: true });
    });
  });
});
