import { randomUUID } from 'node:crypto';

import { roundCoordinates } from '@nearhand/domain/geo';
import { BERLIN, offsetFromBerlin } from '@test/fixtures/positions';

import { findOffer } from '@/stores/responder/offer-selectors';

import { createEnvironment } from './environment';

type PhoneOptions = Parameters<ReturnType<typeof createEnvironment>['createSignedInPhone']>[0];

/** One switched-on responder, 1 km from `BERLIN`. Reporters act through the API alone. */
export async function createResponderScenario({ profile, ...options }: PhoneOptions = {}) {
  const environment = createEnvironment();
  const { clock, server } = environment;
  const phone = await environment.createSignedInPhone({
    position: offsetFromBerlin(1000),
    profile: { isResponder: true, responderCountry: 'DE', ...profile },
    ...options,
  });

  /** Raises an incident in `BERLIN` as a new user. For a test, the responder joins their group. */
  async function raiseIncident({ isTest = false, ...fields } = {}) {
    const reporter = server.createUser({ firstName: 'Carl', testNumber: '+493023125042' });
    if (isTest) {
      const { body: groups } = await reporter.request('GET', '/groups');
      const member = server.createUser({ email: phone.runtime.session.getProfile().email });
      await member.request('POST', '/groups/join', { code: groups.own.joinCode });
    }
    const id = randomUUID();
    const body = { id, isTest, ...BERLIN, accuracyM: 10, country: 'DE', ...fields };
    const { createdAt, raisedAt } = (await reporter.request('POST', '/incidents', body)).body;
    await clock.advance(0);

    async function sendRequest(user, method: string, suffix: string, requestBody?: object) {
      const response = await user.request(method, `/incidents/${id}${suffix}`, requestBody);
      await clock.advance(0);
      return response.body;
    }

    return {
      id,
      push: {
        kind: 'alert',
        incidentId: id,
        isTest,
        createdAt,
        raisedAt,
        ...roundCoordinates(body),
      },
      getReporterView: () => sendRequest(reporter, 'GET', ''),
      updateNote: (note: string) => sendRequest(reporter, 'PATCH', '', { note }),
      endIncident: (action: 'cancel' | 'close') => sendRequest(reporter, 'POST', `/${action}`, {}),
      /** Another responder accepts from the scene itself. */
      async addAcceptor() {
        const acceptor = server.createUser({ isResponder: true, responderCountry: 'DE' });
        await sendRequest(acceptor, 'POST', '/respond', { action: 'accept', ...BERLIN });
        return {
          withdrawAcceptance: () =>
            sendRequest(acceptor, 'POST', '/respond', { action: 'withdraw' }),
        };
      },
    };
  }

  async function acceptIncident(fields = {}) {
    const incident = await raiseIncident(fields);
    phone.runtime.responder.acceptOffer(incident.id);
    await clock.advance(0);
    return incident;
  }

  const getOffer = (incidentId: string) =>
    findOffer(phone.runtime.responder.state.getState().offers, incidentId);

  return { ...environment, phone, raiseIncident, acceptIncident, getOffer };
}
