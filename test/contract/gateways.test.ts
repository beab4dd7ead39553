import type { PushPayload } from '@nearhand/domain/contract/alerts';
import { BERLIN } from '@test/fixtures/positions';
import { waitUntil } from '@test/support/wait-until';

import { TEST_NUMBER, type UserDriver } from './support/api-driver';
import { describeContract } from './support/describe-contract';

/** The reporter's view once the gateway has taken or refused the message. */
async function waitForGatewayResult(reporter: UserDriver, id: string) {
  await waitUntil(async () => (await reporter.getIncident(id)).smsStatus !== 'pending');
  return reporter.getIncident(id);
}

async function waitForPush(user: UserDriver, kind: PushPayload['kind']) {
  const findPush = () => user.listPushes().find((payload) => payload.kind === kind);
  await waitUntil(() => findPush() !== undefined);
  return findPush();
}

describeContract('with gateways', (api) => {
  describe('coordinates message', () => {
    let reporter: UserDriver;
    beforeEach(async () => {
      reporter = await api.createReporter();
    });

    const raiseAndWait = async (input = {}) =>
      waitForGatewayResult(reporter, (await reporter.raiseIncident(input)).id);
    const postMessage = (id: string, body?: object) =>
      reporter.send('POST', `/incidents/${id}/message`, body);

    test('becomes sent', async () => {
      expect(await raiseAndWait()).toMatchObject({ smsRoute: 'gateway', smsStatus: 'sent' });
    });

    test('holds the exact coordinates and a map link', async () => {
      const [message] = api.listTexts(await raiseAndWait({ lat: 52.52049, lon: 13.40561 }));
      expect(message?.text).toMatch(/^EMERGENCY.*52\.52049, 13\.40561.*https:\/\//);
    });

    test.each([
      ['DE', '112'],
      ['FR', '114'],
    ])('in %s goes to %s', async (country, to) => {
      expect(api.listTexts(await raiseAndWait({ country }))).toMatchObject([{ to }]);
    });

    test('of a test goes to the test number and starts with TEST', async () => {
      expect(api.listTexts(await raiseAndWait({ isTest: true }))).toMatchObject([
        { to: TEST_NUMBER, text: expect.stringMatching(/^TEST/) },
      ]);
    });

    test.each(['JP', null])('has no route when the country is %s', async (country) => {
      expect(await reporter.raiseIncident({ country })).toMatchObject({ smsRoute: 'none' });
    });

    test('becomes failed when the gateway throws', async () => {
      api.backend.setSmsGatewayFailing(true);
      expect(await raiseAndWait()).toMatchObject({ smsRoute: 'gateway', smsStatus: 'failed' });
    });

    test('is sent by a retry after a failure', async () => {
      api.backend.setSmsGatewayFailing(true);
      const { id } = await raiseAndWait();
      api.backend.setSmsGatewayFailing(false);
      expect(await postMessage(id)).toMatchObject({ smsStatus: 'pending' });
      expect(await waitForGatewayResult(reporter, id)).toMatchObject({ smsStatus: 'sent' });
    });

    test.each([undefined, { result: 'cancelled' }])('stays sent after %j', async (body) => {
      const { id } = await raiseAndWait();
      expect(await postMessage(id, body)).toMatchObject({ smsRoute: 'gateway', smsStatus: 'sent' });
    });

    test.each([
      ['sent', 'sent'],
      ['unknown', 'pending'],
      ['cancelled', 'failed'],
    ])('the composer result %s gives the status %s', async (result, smsStatus) => {
      const { id } = await reporter.raiseIncident({ country: 'JP' });
      expect(await postMessage(id, { result })).toMatchObject({ smsRoute: 'composer', smsStatus });
    });

    test('of the eleventh test in a day goes by the composer', async () => {
      for (let count = 0; count < 10; count += 1) {
        await reporter.cancelIncident((await reporter.raiseIncident({ isTest: true })).id);
      }
      const incident = await reporter.raiseIncident({ isTest: true });
      expect(incident).toMatchObject({ smsRoute: 'composer' });
    });
  });

  describe('pushes', () => {
    test('the audience gets the alert', async () => {
      const { responder, id } = await api.createOffer();
      expect(await waitForPush(responder, 'alert')).toEqual({
        kind: 'alert',
        incidentId: id,
        ...BERLIN,
        isTest: false,
        createdAt: api.getTimestamp(),
        raisedAt: api.getTimestamp(),
      });
    });

    test('a group member gets a test alert', async () => {
      const { member, id } = await api.createDrill();
      expect(await waitForPush(member, 'alert')).toMatchObject({ incidentId: id, isTest: true });
    });

    test('the audience gets the end', async () => {
      const { reporter, responder, id } = await api.createOffer();
      await waitForPush(responder, 'alert');
      await reporter.cancelIncident(id);
      const push = await waitForPush(responder, 'ended');
      expect(push).toEqual({ kind: 'ended', incidentId: id, status: 'cancelled' });
    });

    test('the reporter gets a change when someone accepts', async () => {
      const { reporter, id } = await api.createAcceptance();
      expect(await waitForPush(reporter, 'changed')).toEqual({ kind: 'changed', incidentId: id });
    });
  });
});

describeContract(
  'without gateways',
  (api) => {
    test('the profile says that there are none', async () => {
      const user = await api.createUser();
      expect((await user.send('GET', '/me')).gateways).toEqual({ push: false, sms: false });
    });

    test('the composer is the route of the coordinates message', async () => {
      const reporter = await api.createReporter();
      const incident = await reporter.raiseIncident();
      expect(incident).toMatchObject({ smsRoute: 'composer', smsStatus: 'pending' });
    });
  },
  { push: false, sms: false },
);
