import { MINUTE_MS } from '@nearhand/domain/duration';

import type { UserDriver } from './support/api-driver';
import { describeContract } from './support/describe-contract';

async function openStreamPastSnapshot(user: UserDriver) {
  const stream = await user.openStream();
  await stream.readUntil('snapshot');
  return stream;
}

const readFirstEvent = async (user: UserDriver) => (await user.openStream()).readEvent();

describeContract('stream', (api) => {
  describe('snapshot', () => {
    test('comes first, with the time and the open offers', async () => {
      const { responder, id } = await api.createOffer();
      expect(await readFirstEvent(responder)).toMatchObject({
        kind: 'snapshot',
        now: api.getTimestamp(),
        alerts: [{ incidentId: id }],
      });
    });

    test('omits an answered offer', async () => {
      const { responder, id } = await api.createOffer();
      await responder.respondWith(id, 'decline');
      expect(await readFirstEvent(responder)).toMatchObject({ alerts: [] });
    });

    test('omits an offer that is 10 minutes old', async () => {
      const { responder } = await api.createOffer();
      await api.clock.advance(10 * MINUTE_MS);
      expect(await readFirstEvent(responder)).toMatchObject({ alerts: [] });
    });

    test('omits an ended incident', async () => {
      const { reporter, responder, id } = await api.createOffer();
      await reporter.cancelIncident(id);
      expect(await readFirstEvent(responder)).toMatchObject({ alerts: [] });
    });

    test("omits the user's own incident", async () => {
      const responder = await api.createResponder();
      await responder.raiseIncident();
      expect(await readFirstEvent(responder)).toMatchObject({ alerts: [] });
    });

    test('is sent again on switching on', async () => {
      const { id } = await api.createOffer();
      const user = await api.createUser();
      const stream = await openStreamPastSnapshot(user);
      await user.send('PATCH', '/me', { isResponder: true, responderCountry: 'DE' });
      expect(await stream.readUntil('snapshot')).toMatchObject({ alerts: [{ incidentId: id }] });
    });

    test('is sent again on switching off', async () => {
      const { responder } = await api.createOffer();
      const stream = await openStreamPastSnapshot(responder);
      await responder.send('PATCH', '/me', { isResponder: false });
      expect(await stream.readUntil('snapshot')).toMatchObject({ alerts: [] });
    });

    test('is sent again on joining a group', async () => {
      const { reporter, id } = await api.createDrill();
      const user = await api.createUser();
      const stream = await openStreamPastSnapshot(user);
      await user.send('POST', '/groups/join', { code: (await reporter.getOwnGroup()).joinCode });
      expect(await stream.readUntil('snapshot')).toMatchObject({ alerts: [{ incidentId: id }] });
    });

    test('is sent again on removal from a group', async () => {
      const { reporter, member } = await api.createDrill();
      const stream = await openStreamPastSnapshot(member);
      const group = await reporter.getOwnGroup();
      await reporter.send('DELETE', `/groups/${group.id}/members/${member.id}`);
      expect(await stream.readUntil('snapshot')).toMatchObject({ alerts: [] });
    });
  });

  describe('alert', () => {
    test('carries the position rounded to 3 decimals', async () => {
      const stream = await openStreamPastSnapshot(await api.createResponder());
      const reporter = await api.createReporter();
      const { id } = await reporter.raiseIncident({ lat: 52.52049, lon: 13.40561, delayMs: 5000 });
      expect(await stream.readUntil('alert')).toEqual({
        kind: 'alert',
        incidentId: id,
        lat: 52.52,
        lon: 13.406,
        isTest: false,
        createdAt: api.getTimestamp(),
        raisedAt: api.getTimestamp(-5000),
      });
    });

    test('of a test reaches a member whose responder switch is off', async () => {
      const reporter = await api.createReporter();
      const stream = await openStreamPastSnapshot(await api.createMember(reporter));
      const { id } = await reporter.raiseIncident({ isTest: true });
      expect(await stream.readUntil('alert')).toMatchObject({ incidentId: id, isTest: true });
    });

    test('of a test does not reach a responder outside the group', async () => {
      const stream = await openStreamPastSnapshot(await api.createResponder());
      await api.createDrill();
      const { id: laterRealId } = await api.createOffer();
      expect(await stream.readUntil('alert')).toMatchObject({ incidentId: laterRealId });
    });
  });

  describe('ended', () => {
    test.each([
      ['POST', '/incidents/:id/cancel', 'cancelled'],
      ['POST', '/incidents/:id/close', 'closed'],
      ['DELETE', '/me', 'cancelled'],
    ])('follows %s %s with the status %s', async (method, path, status) => {
      const { reporter, responder, id } = await api.createOffer();
      const stream = await openStreamPastSnapshot(responder);
      await reporter.send(method, path.replace(':id', id));
      expect(await stream.readUntil('ended')).toEqual({ kind: 'ended', incidentId: id, status });
    });

    test('reaches an acceptor when the incident expires', async () => {
      const { responder, id } = await api.createAcceptance();
      const stream = await openStreamPastSnapshot(responder);
      await api.clock.advance(60 * MINUTE_MS);
      expect(await stream.readUntil('ended')).toMatchObject({ incidentId: id, status: 'expired' });
    });

    test('reaches an acceptor who has since switched off', async () => {
      const { reporter, responder, id } = await api.createAcceptance();
      await responder.send('PATCH', '/me', { isResponder: false });
      const stream = await openStreamPastSnapshot(responder);
      await reporter.cancelIncident(id);
      expect(await stream.readUntil('ended')).toMatchObject({ incidentId: id });
    });
  });

  describe('changed', () => {
    let reporter: UserDriver;
    let responder: UserDriver;
    let id: string;

    beforeEach(async () => {
      reporter = await api.createReporter();
      responder = await api.createResponder();
      // Japan takes no texts, so no gateway result emits `changed`.
      ({ id } = await reporter.raiseIncident({ country: 'JP' }));
    });

    test('reaches the reporter when someone accepts', async () => {
      const stream = await openStreamPastSnapshot(reporter);
      await responder.acceptFrom(id, 1000);
      expect(await stream.readUntil('changed')).toEqual({ kind: 'changed', incidentId: id });
    });

    test('tells the reporter of the end', async () => {
      const stream = await openStreamPastSnapshot(reporter);
      await reporter.cancelIncident(id);
      expect(await stream.readUntil('changed')).toMatchObject({ incidentId: id });
    });

    test("tells the reporter of the gateway's result", async () => {
      const otherReporter = await api.createReporter();
      const stream = await openStreamPastSnapshot(otherReporter);
      const incident = await otherReporter.raiseIncident();
      expect(await stream.readUntil('changed')).toMatchObject({ incidentId: incident.id });
    });

    test('reaches an acceptor when the note changes', async () => {
      await responder.acceptFrom(id, 1000);
      const stream = await openStreamPastSnapshot(responder);
      await reporter.send('PATCH', `/incidents/${id}`, { note: 'Third floor' });
      expect(await stream.readUntil('changed')).toMatchObject({ incidentId: id });
    });

    test('reaches an acceptor when another withdraws', async () => {
      const otherResponder = await api.createResponder();
      await otherResponder.acceptFrom(id, 500);
      await responder.acceptFrom(id, 1000);
      const stream = await openStreamPastSnapshot(responder);
      await otherResponder.respondWith(id, 'withdraw');
      expect(await stream.readUntil('changed')).toMatchObject({ incidentId: id });
    });
  });

  describe('closing', () => {
    test.each([
      ['POST', '/auth/sign-out'],
      ['DELETE', '/me'],
    ])('%s %s closes the stream', async (method, path) => {
      const user = await api.createUser();
      const stream = await openStreamPastSnapshot(user);
      await user.send(method, path);
      expect(await stream.readUntil('alert')).toBeUndefined();
    });

    test('a sixth stream closes the oldest', async () => {
      const user = await api.createUser();
      const oldestStream = await openStreamPastSnapshot(user);
      for (let count = 0; count < 5; count += 1) await openStreamPastSnapshot(user);
      expect(await oldestStream.readUntil('alert')).toBeUndefined();
    });
  });
});
