import { DAY_MS, MINUTE_MS } from '@nearhand/domain/duration';

import type { UserDriver } from './support/api-driver';
import { buildError, describeContract } from './support/describe-contract';

const listEntries = async (user: UserDriver) => (await user.send('GET', '/history')).entries;
const deleteEntry = (user: UserDriver, id: string) => user.request('DELETE', `/history/${id}`);

describeContract('history', (api) => {
  describe('GET /history', () => {
    test('lists an own incident', async () => {
      const { reporter, id } = await api.createAcceptance();
      expect(await listEntries(reporter)).toEqual([
        {
          id,
          role: 'reporter',
          isTest: false,
          status: 'active',
          responseStatus: null,
          acceptedCount: 1,
          createdAt: api.getTimestamp(),
          purgeAt: api.getTimestamp(30 * DAY_MS),
        },
      ]);
    });

    test('lists an own response', async () => {
      const { reporter, responder, id } = await api.createAcceptance();
      await reporter.cancelIncident(id);
      expect(await listEntries(responder)).toMatchObject([
        {
          id,
          role: 'responder',
          status: 'cancelled',
          responseStatus: 'accepted',
          acceptedCount: null,
        },
      ]);
    });

    test('does not list an unanswered offer', async () => {
      const { responder } = await api.createOffer();
      expect(await listEntries(responder)).toEqual([]);
    });

    test('lists both roles together, newest first', async () => {
      const { responder, id: olderId } = await api.createAcceptance();
      await api.clock.advance(MINUTE_MS);
      const { id: newerId } = await responder.raiseIncident();
      expect(await listEntries(responder)).toMatchObject([{ id: newerId }, { id: olderId }]);
    });

    test('does not list an incident after 30 days', async () => {
      const { reporter } = await api.createOffer();
      await api.clock.advance(30 * DAY_MS);
      expect(await listEntries(reporter)).toEqual([]);
    });
  });

  describe('DELETE /history/:id', () => {
    test.each(['reporter', 'responder'] as const)('is 409 for an active %s', async (role) => {
      const acceptance = await api.createAcceptance();
      const response = await deleteEntry(acceptance[role], acceptance.id);
      expect(response).toMatchObject(buildError(409, 'incident_active'));
    });

    test.each(['reporter', 'responder'] as const)("removes the %s's entry", async (role) => {
      const acceptance = await api.createAcceptance();
      await acceptance.reporter.cancelIncident(acceptance.id);
      expect(await deleteEntry(acceptance[role], acceptance.id)).toMatchObject({ status: 204 });
      expect(await listEntries(acceptance[role])).toEqual([]);
    });

    test("by a responder keeps the reporter's entry", async () => {
      const { reporter, responder, id } = await api.createAcceptance();
      await reporter.cancelIncident(id);
      await deleteEntry(responder, id);
      expect(await listEntries(reporter)).toMatchObject([{ id }]);
    });

    test('is 404 for someone without that entry', async () => {
      const { reporter, responder, id } = await api.createOffer();
      await reporter.cancelIncident(id);
      expect(await deleteEntry(responder, id)).toMatchObject(buildError(404, 'not_found'));
    });
  });
});
