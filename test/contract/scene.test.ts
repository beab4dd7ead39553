import type { ResponderSummary } from '@nearhand/domain/contract/incident-views';
import { MINUTE_MS, SECOND_MS } from '@nearhand/domain/duration';
import { offsetFromBerlin } from '@test/fixtures/positions';

import { getSuccessBody, type UserDriver } from './support/api-driver';
import { describeContract } from './support/describe-contract';

function buildAed(distanceM: number) {
  return {
    ...offsetFromBerlin(distanceM),
    name: 'Town hall',
    locationDescription: 'Lobby',
    openingHours: '24/7',
    source: 'City',
    importedAt: '2027-01-05T09:00:00.000Z',
  };
}

describeContract('on the scene', (api) => {
  describe('tasks', () => {
    /** A real incident that one responder per distance accepts, in that order. */
    async function createScene(distancesM: number[]) {
      const reporter = await api.createReporter();
      const { id } = await reporter.raiseIncident();
      const responders: UserDriver[] = [];
      for (const distanceM of distancesM) {
        const responder = await api.createResponder();
        getSuccessBody(await responder.acceptFrom(id, distanceM));
        responders.push(responder);
      }
      const listTasks = async () =>
        (await reporter.getIncident(id)).responders.map(({ task }: ResponderSummary) => task);
      return { id, responders, listTasks };
    }

    test('later and further acceptors get the open tasks in order', async () => {
      await api.backend.addAed(buildAed(200));
      const { listTasks } = await createScene([100, 200, 300, 400, 500]);
      expect(await listTasks()).toEqual(['patient', 'aed', 'cpr', 'guide', 'reserve']);
    });

    test('nobody fetches a defibrillator that is more than 500 m away', async () => {
      await api.backend.addAed(buildAed(510));
      const { listTasks } = await createScene([100, 200]);
      expect(await listTasks()).toEqual(['patient', 'cpr']);
    });

    test('the nearest so far goes to the patient too', async () => {
      const { listTasks } = await createScene([900, 100, 500]);
      expect(await listTasks()).toEqual(['patient', 'patient', 'cpr']);
    });

    test('tasks move up after a withdrawal', async () => {
      const { id, responders, listTasks } = await createScene([100, 200, 300]);
      await responders[0]?.respondWith(id, 'withdraw');
      expect(await listTasks()).toEqual(['patient', 'cpr']);
    });

    test('an acceptor sees their own task', async () => {
      const { id, responders } = await createScene([100, 200]);
      expect(await responders[1]?.getIncident(id)).toMatchObject({ response: { task: 'cpr' } });
    });
  });

  describe('defibrillators', () => {
    test('the three nearest to the scene come with Accept', async () => {
      for (const distanceM of [400, 100, 300, 200]) await api.backend.addAed(buildAed(distanceM));
      const { responder, id } = await api.createOffer();
      expect((await responder.acceptFrom(id, 1000)).body.aeds).toEqual(
        [100, 200, 300].map((distanceM) => ({ ...buildAed(distanceM), distanceM })),
      );
    });

    test('are not listed after the end, since they locate the scene', async () => {
      await api.backend.addAed(buildAed(100));
      const { reporter, responder, id } = await api.createAcceptance();
      await reporter.cancelIncident(id);
      expect(await responder.getIncident(id)).toMatchObject({ aeds: [] });
    });
  });

  describe('drill report', () => {
    test('lists a member who has not answered as offered', async () => {
      const { reporter, id } = await api.createDrill();
      expect((await reporter.getIncident(id)).responders).toEqual([
        {
          firstName: 'Mia',
          status: 'offered',
          distanceM: null,
          task: null,
          answeredAfterMs: null,
          arrivedAfterMs: null,
        },
      ]);
    });

    test('shows timedOut after 10 minutes without an answer', async () => {
      const { reporter, id } = await api.createDrill();
      await api.clock.advance(10 * MINUTE_MS);
      expect((await reporter.getIncident(id)).responders).toMatchObject([{ status: 'timedOut' }]);
    });

    test.each([
      [9, 'withdrawn'],
      [11, 'timedOut'],
    ])('keeps an offer that was cancelled after %d minutes as %s', async (minutes, status) => {
      const { reporter, id } = await api.createDrill();
      await api.clock.advance(minutes * MINUTE_MS);
      await reporter.cancelIncident(id);
      await api.clock.advance(20 * MINUTE_MS);
      expect((await reporter.getIncident(id)).responders).toMatchObject([{ status }]);
    });

    test('shows a decline and its time', async () => {
      const { reporter, member, id } = await api.createDrill();
      await api.clock.advance(8 * SECOND_MS);
      await member.respondWith(id, 'decline');
      expect(await reporter.getIncident(id)).toMatchObject({
        acceptedCount: 0,
        responders: [{ status: 'declined', answeredAfterMs: 8000 }],
      });
    });

    test('keeps the times to answer and to arrive after the end', async () => {
      const { reporter, member, id } = await api.createDrill();
      await api.clock.advance(20 * SECOND_MS);
      await member.acceptFrom(id, 400);
      await api.clock.advance(3 * MINUTE_MS);
      await member.respondWith(id, 'arrived');
      await reporter.send('POST', `/incidents/${id}/close`);
      expect((await reporter.getIncident(id)).responders).toMatchObject([
        { status: 'arrived', distanceM: 400, answeredAfterMs: 20_000, arrivedAfterMs: 200_000 },
      ]);
    });
  });
});
