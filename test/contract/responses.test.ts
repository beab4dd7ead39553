import { HOUR_MS, MINUTE_MS } from '@nearhand/domain/duration';
import { BERLIN } from '@test/fixtures/positions';

import { getSuccessBody } from './support/api-driver';
import { buildError, describeContract } from './support/describe-contract';

describeContract('responses', (api) => {
  describe('accept', () => {
    test("answers with the acceptor's view", async () => {
      const { reporter, responder, id } = await api.createOffer();
      await reporter.send('PATCH', `/incidents/${id}`, { note: 'Third floor' });
      expect((await responder.acceptFrom(id, 1000)).body).toEqual({
        id,
        ...BERLIN,
        isTest: false,
        status: 'active',
        accuracyM: expect.any(Number),
        fixAgeMs: 0,
        note: 'Third floor',
        createdAt: api.getTimestamp(),
        raisedAt: api.getTimestamp(),
        expiresAt: api.getTimestamp(HOUR_MS),
        reporterFirstName: 'Rita',
        response: { status: 'accepted', task: 'patient' },
        aeds: [],
        hasReportedFalseAlarm: false,
      });
    });

    test('shows the reporter the name and distance, and no coordinates', async () => {
      const { reporter, id } = await api.createAcceptance();
      const { acceptedCount, responders } = await reporter.getIncident(id);
      expect(acceptedCount).toBe(1);
      expect(responders).toEqual([
        {
          firstName: 'Vera',
          distanceM: 1000,
          status: 'accepted',
          task: 'patient',
          answeredAfterMs: 0,
          arrivedAfterMs: null,
        },
      ]);
    });

    test('repeated keeps the first position', async () => {
      const { reporter, responder, id } = await api.createAcceptance();
      expect(await responder.acceptFrom(id, 200)).toMatchObject({ status: 200 });
      expect((await reporter.getIncident(id)).responders).toMatchObject([{ distanceM: 1000 }]);
    });

    test('repeated is harmless after the offer has expired', async () => {
      const { responder, id } = await api.createAcceptance();
      await api.clock.advance(10 * MINUTE_MS);
      expect(await responder.acceptFrom(id, 1000)).toMatchObject({ status: 200 });
    });

    test('is possible again after a withdrawal', async () => {
      const { reporter, responder, id } = await api.createAcceptance();
      await responder.respondWith(id, 'withdraw');
      await responder.acceptFrom(id, 200);
      expect((await reporter.getIncident(id)).responders).toMatchObject([{ distanceM: 200 }]);
    });

    test('of a real incident needs a position', async () => {
      const { responder, id } = await api.createOffer();
      const response = await responder.respondWith(id, 'accept');
      expect(response).toMatchObject(buildError(400, 'position_required'));
    });

    test.each([
      [14_990, { status: 200 }],
      [15_010, buildError(403, 'too_far')],
    ])('of a real incident needs at most 15 km: %d m', async (distanceM, expected) => {
      const { responder, id } = await api.createOffer();
      expect(await responder.acceptFrom(id, distanceM)).toMatchObject(expected);
    });

    test('of a test needs no position', async () => {
      const { member, id } = await api.createDrill();
      expect(await member.respondWith(id, 'accept')).toMatchObject({ status: 200 });
    });

    test('of a test works from any distance', async () => {
      const { member, id } = await api.createDrill();
      expect(await member.acceptFrom(id, 500_000)).toMatchObject({ status: 200 });
    });

    test('is refused to the reporter', async () => {
      const { reporter, id } = await api.createOffer();
      expect(await reporter.acceptFrom(id, 0)).toMatchObject(buildError(403, 'own_incident'));
    });

    test('is 404 for someone who was not asked', async () => {
      const { id } = await api.createOffer();
      const stranger = await api.createUser();
      expect(await stranger.acceptFrom(id, 1000)).toMatchObject(buildError(404, 'not_found'));
    });

    test('is refused after 10 minutes', async () => {
      const { responder, id } = await api.createOffer();
      await api.clock.advance(10 * MINUTE_MS);
      expect(await responder.acceptFrom(id, 1000)).toMatchObject(buildError(409, 'offer_expired'));
    });

    test('is refused after the end', async () => {
      const { reporter, responder, id } = await api.createOffer();
      await reporter.cancelIncident(id);
      expect(await responder.acceptFrom(id, 1000)).toMatchObject(buildError(409, 'incident_ended'));
    });

    test('is refused during another acceptance', async () => {
      const { responder } = await api.createAcceptance();
      const { id } = await api.createOffer();
      const response = await responder.acceptFrom(id, 1000);
      expect(response).toMatchObject(buildError(409, 'already_responding'));
    });

    test('of a real incident withdraws a test acceptance', async () => {
      const drill = await api.createDrill();
      await drill.member.send('PATCH', '/me', { isResponder: true, responderCountry: 'DE' });
      await drill.member.respondWith(drill.id, 'accept');
      await drill.member.acceptFrom((await api.createOffer()).id, 1000);
      const { responders } = await drill.reporter.getIncident(drill.id);
      expect(responders).toMatchObject([{ status: 'withdrawn', task: null }]);
    });

    test('is limited to 10 real incidents an hour', async () => {
      const { responder, id } = await api.createOffer();
      for (let count = 0; count < 10; count += 1) {
        const reporter = await api.createUser();
        const incident = await reporter.raiseIncident();
        getSuccessBody(await responder.acceptFrom(incident.id, 1000));
        await reporter.cancelIncident(incident.id);
      }
      expect(await responder.acceptFrom(id, 1000)).toMatchObject(buildError(429, 'rate_limited'));
    });
  });

  describe('other actions', () => {
    test('a decline of a real incident is not shown', async () => {
      const { reporter, responder, id } = await api.createOffer();
      expect(await responder.respondWith(id, 'decline')).toMatchObject({ status: 204 });
      expect(await reporter.getIncident(id)).toMatchObject({ acceptedCount: 0, responders: [] });
    });

    test('a decline after accepting is refused', async () => {
      const { responder, id } = await api.createAcceptance();
      const response = await responder.respondWith(id, 'decline');
      expect(response).toMatchObject(buildError(409, 'already_accepted'));
    });

    test("a withdrawal removes the responder from the reporter's view", async () => {
      const { reporter, responder, id } = await api.createAcceptance();
      await responder.respondWith(id, 'withdraw');
      expect(await reporter.getIncident(id)).toMatchObject({ acceptedCount: 0, responders: [] });
    });

    test('a withdrawal after the end changes nothing', async () => {
      const { reporter, responder, id } = await api.createAcceptance();
      await reporter.cancelIncident(id);
      expect(await responder.respondWith(id, 'withdraw')).toMatchObject({ status: 204 });
      expect(await reporter.getIncident(id)).toMatchObject({ acceptedCount: 1 });
    });

    test('an arrival after the end is refused', async () => {
      const { reporter, responder, id } = await api.createAcceptance();
      await reporter.cancelIncident(id);
      const response = await responder.respondWith(id, 'arrived');
      expect(response).toMatchObject(buildError(409, 'incident_ended'));
    });

    test('an arrival still counts as accepted', async () => {
      const { reporter, responder, id } = await api.createAcceptance();
      await responder.respondWith(id, 'arrived');
      const view = await reporter.getIncident(id);
      expect(view).toMatchObject({ acceptedCount: 1, responders: [{ status: 'arrived' }] });
    });

    test.each(['withdraw', 'arrived'])('%s without accepting is refused', async (action) => {
      const { responder, id } = await api.createOffer();
      const response = await responder.respondWith(id, action);
      expect(response).toMatchObject(buildError(409, 'not_accepted'));
    });

    test.each(['withdraw', 'arrived'])('repeating %s is harmless', async (action) => {
      const { responder, id } = await api.createAcceptance();
      await responder.respondWith(id, action);
      expect(await responder.respondWith(id, action)).toMatchObject({ status: 204 });
    });
  });

  describe('GET /incidents/:id', () => {
    test('is 404 before accepting', async () => {
      const { responder, id } = await api.createOffer();
      expect(await responder.request('GET', `/incidents/${id}`)).toMatchObject({ status: 404 });
    });

    test('is 404 after withdrawing', async () => {
      const { responder, id } = await api.createAcceptance();
      await responder.respondWith(id, 'withdraw');
      expect(await responder.request('GET', `/incidents/${id}`)).toMatchObject({ status: 404 });
    });

    test('holds no position, name or note after the end', async () => {
      const { reporter, responder, id } = await api.createAcceptance();
      await reporter.send('PATCH', `/incidents/${id}`, { note: 'Third floor' });
      await api.clock.advance(HOUR_MS);
      expect(await responder.getIncident(id)).toMatchObject({
        status: 'expired',
        lat: null,
        lon: null,
        accuracyM: null,
        reporterFirstName: null,
        note: null,
      });
    });
  });

  describe('false alarm', () => {
    test('an acceptor can report one, also after the end', async () => {
      const { reporter, responder, id } = await api.createAcceptance();
      await reporter.cancelIncident(id);
      const response = await responder.request('POST', `/incidents/${id}/false-alarm`);
      expect(response).toMatchObject({ status: 204 });
      expect(await responder.getIncident(id)).toMatchObject({ hasReportedFalseAlarm: true });
    });

    test('someone who declined cannot report one', async () => {
      const { responder, id } = await api.createOffer();
      await responder.respondWith(id, 'decline');
      const response = await responder.request('POST', `/incidents/${id}/false-alarm`);
      expect(response).toMatchObject(buildError(404, 'not_found'));
    });
  });
});
