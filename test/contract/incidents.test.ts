import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS } from '@nearhand/domain/duration';
import { BERLIN } from '@test/fixtures/positions';

import { buildIncident, TEST_NUMBER, type UserDriver } from './support/api-driver';
import { buildError, describeContract } from './support/describe-contract';

const RHINE_BRIDGE_AT_KEHL = { lat: 48.5737, lon: 7.8025 };
const OPEN_ATLANTIC = { lat: 30, lon: -45 };

describeContract('incidents', (api) => {
  let reporter: UserDriver;
  beforeEach(async () => {
    reporter = await api.createReporter();
  });

  const uploadIncident = (overrides = {}) =>
    reporter.request('POST', '/incidents', buildIncident(overrides));

  describe('creating', () => {
    test("answers 201 with the reporter's view", async () => {
      const input = { id: randomUUID(), accuracyM: 12.5, fixAgeMs: 4000 };
      const { status, body } = await uploadIncident({ ...input, delayMs: 30_000 });
      expect(status).toBe(201);
      expect(body).toEqual({
        ...input,
        ...BERLIN,
        isTest: false,
        status: 'active',
        note: null,
        createdAt: api.getTimestamp(),
        raisedAt: api.getTimestamp(-30_000),
        expiresAt: api.getTimestamp(HOUR_MS),
        purgeAt: api.getTimestamp(30 * DAY_MS),
        country: 'DE',
        dialedNumber: '112',
        smsRoute: 'gateway',
        smsStatus: 'pending',
        askedCount: 0,
        acceptedCount: 0,
        responders: [],
      });
    });

    test.each([
      [{ country: 'JP' }, '119'],
      [{ country: null }, '112'],
      [{ isTest: true }, TEST_NUMBER],
    ])('%j records the dialled number %s', async (input, dialedNumber) => {
      expect(await reporter.raiseIncident(input)).toMatchObject({ dialedNumber });
    });

    test('the same id answers 200 with the existing incident, even after its end', async () => {
      const { id } = await reporter.raiseIncident();
      await reporter.cancelIncident(id);
      const response = await uploadIncident({ id });
      expect(response).toMatchObject({ status: 200, body: { id, status: 'cancelled' } });
    });

    test('another id answers 200 with the active incident of that mode', async () => {
      const { id } = await reporter.raiseIncident();
      expect(await uploadIncident()).toMatchObject({ status: 200, body: { id } });
    });

    test("another user's id is refused", async () => {
      const { id } = await (await api.createUser()).raiseIncident();
      expect(await uploadIncident({ id })).toMatchObject(buildError(409, 'incident_id_taken'));
    });

    test('a real incident ends a running test', async () => {
      const { id } = await reporter.raiseIncident({ isTest: true });
      await reporter.raiseIncident();
      expect(await reporter.getIncident(id)).toMatchObject({ status: 'cancelled' });
    });

    test('a test does not end a running real incident', async () => {
      const { id } = await reporter.raiseIncident();
      await uploadIncident({ isTest: true });
      expect(await reporter.getIncident(id)).toMatchObject({ status: 'active' });
    });

    test('a test needs a test number', async () => {
      await reporter.send('PATCH', '/me', { testNumber: null });
      const response = await uploadIncident({ isTest: true });
      expect(response).toMatchObject(buildError(409, 'test_number_missing'));
    });

    test('a position out of range is refused', async () => {
      expect(await uploadIncident({ lat: 91 })).toMatchObject(buildError(400, 'invalid_input'));
    });

    test.each([
      ['real', false, buildError(403, 'account_suspended')],
      ['test', true, { status: 201 }],
    ])("a suspended user's %s incident", async (_, isTest, expected) => {
      await api.backend.suspendUser(reporter.email);
      expect(await uploadIncident({ isTest })).toMatchObject(expected);
    });

    test('the sixth real incident in an hour is refused', async () => {
      for (let count = 0; count < 5; count += 1) {
        await reporter.cancelIncident((await reporter.raiseIncident()).id);
      }
      expect(await uploadIncident()).toMatchObject(buildError(429, 'rate_limited'));
    });
  });

  describe('askedCount', () => {
    test.each([
      ['a responder of the country at the position', 'DE', {}, 1],
      ['no responder of another country', 'FR', {}, 0],
      ['a responder of a country within 2 km', 'FR', RHINE_BRIDGE_AT_KEHL, 1],
      ["no responder of the override's country", 'FR', { country: 'FR' }, 0],
      ["a responder of the incident's country at sea", 'DE', OPEN_ATLANTIC, 1],
    ])('counts %s', async (_, responderCountry, input, askedCount) => {
      await api.createResponder({ responderCountry });
      expect(await reporter.raiseIncident(input)).toMatchObject({ askedCount });
    });

    test('does not count the reporter', async () => {
      const responder = await api.createResponder();
      expect(await responder.raiseIncident()).toMatchObject({ askedCount: 0 });
    });

    test('counts only the group members for a test', async () => {
      await api.createResponder();
      await api.createMember(reporter);
      await api.createMember(reporter);
      expect(await reporter.raiseIncident({ isTest: true })).toMatchObject({ askedCount: 2 });
    });
  });

  describe('ending', () => {
    test.each([
      ['cancel', 'cancelled'],
      ['close', 'closed'],
    ])('%s sets the status %s', async (action, status) => {
      const { id } = await reporter.raiseIncident();
      const view = await reporter.send('POST', `/incidents/${id}/${action}`);
      expect(view).toMatchObject({ id, status });
    });

    test('the first end stands', async () => {
      const { id } = await reporter.raiseIncident();
      await reporter.send('POST', `/incidents/${id}/close`);
      expect(await reporter.cancelIncident(id)).toMatchObject({ status: 'closed' });
    });

    test('an incident expires after 60 minutes', async () => {
      const { id } = await reporter.raiseIncident();
      await api.clock.advance(HOUR_MS);
      expect(await reporter.getIncident(id)).toMatchObject({ status: 'expired' });
    });

    test('an unknown id is 404', async () => {
      const response = await reporter.request('POST', `/incidents/${randomUUID()}/cancel`);
      expect(response).toMatchObject(buildError(404, 'not_found'));
    });

    test('an upload that arrives after its own end is refused', async () => {
      const id = randomUUID();
      await reporter.request('POST', `/incidents/${id}/cancel`);
      expect(await uploadIncident({ id })).toMatchObject(buildError(409, 'incident_ended'));
    });
  });

  describe('the note', () => {
    let id: string;
    beforeEach(async () => {
      ({ id } = await reporter.raiseIncident());
    });
    const saveNote = (note: string) => reporter.request('PATCH', `/incidents/${id}`, { note });

    test('is stored trimmed', async () => {
      expect((await saveNote(' Third floor ')).body).toMatchObject({ id, note: 'Third floor' });
    });

    test('is erased by an empty text', async () => {
      await saveNote('Third floor');
      expect((await saveNote('')).body.note).toBeNull();
    });

    test('has at most 200 characters', async () => {
      expect(await saveNote('x'.repeat(201))).toMatchObject(buildError(400, 'note_too_long'));
    });

    test('is erased at the end', async () => {
      await saveNote('Third floor');
      expect(await reporter.cancelIncident(id)).toMatchObject({ note: null });
    });

    test('is refused after the end', async () => {
      await reporter.cancelIncident(id);
      expect(await saveNote('Third floor')).toMatchObject(buildError(409, 'incident_ended'));
    });
  });

  test.each([
    ['PATCH', '', { note: 'Third floor' }],
    ['POST', '/message', {}],
    ['POST', '/cancel', undefined],
    ['POST', '/close', undefined],
  ])('%s /incidents/:id%s is 404 for an acceptor', async (method, suffix, body) => {
    const { responder, id } = await api.createAcceptance();
    const response = await responder.request(method, `/incidents/${id}${suffix}`, body);
    expect(response).toMatchObject(buildError(404, 'not_found'));
  });
});
