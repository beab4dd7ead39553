import { randomUUID } from 'node:crypto';

import type { Session } from '@nearhand/domain/contract/auth';
import type { NewIncident } from '@nearhand/domain/contract/incident-requests';
import type { ReporterView } from '@nearhand/domain/contract/incident-views';
import type { ProfilePatch } from '@nearhand/domain/contract/profile-patch';
import type { FakeClock } from '@test/fakes/clock';
import { createJsonClient, type JsonResponse } from '@test/fakes/server/json-client';
import { BERLIN, offsetFromBerlin } from '@test/fixtures/positions';

import type { Backend } from './backend';
import { openEventStream } from './event-stream';

export const TEST_NUMBER = '+493023125100';

let incidentCount = 0;

/** Each incident gets its own accuracy, by which `listTexts` recognises its coordinates message. */
export function buildIncident(overrides: Partial<NewIncident> = {}) {
  incidentCount += 1;
  const accuracyM = incidentCount;
  return { id: randomUUID(), isTest: false, ...BERLIN, accuracyM, country: 'DE', ...overrides };
}

/** For set-up steps, which must fail at once if the server refuses them. */
export function getSuccessBody({ status, body }: JsonResponse) {
  if (status >= 300) throw new Error(`Unexpected status ${status}: ${JSON.stringify(body)}`);
  return body;
}

function createUserDriver(backend: Backend, { token, profile }: Session, signal: AbortSignal) {
  const request = createJsonClient(backend.fetch, backend.url, token);
  const send = (method: string, path: string, body?: unknown) =>
    request(method, path, body).then(getSuccessBody);
  const pushEndpoint = `endpoint-${profile.id}`;

  return {
    id: profile.id,
    email: profile.email,
    pushEndpoint,
    request,
    /** Like `request`, but resolves with the body and rejects on an error status. */
    send,
    raiseIncident: (overrides?: Partial<NewIncident>): Promise<ReporterView> =>
      send('POST', '/incidents', buildIncident(overrides)),
    getIncident: (id: string) => send('GET', `/incidents/${id}`),
    cancelIncident: (id: string) => send('POST', `/incidents/${id}/cancel`),
    respondWith: (id: string, action: string, position = {}) =>
      request('POST', `/incidents/${id}/respond`, { action, ...position }),
    acceptFrom: (id: string, distanceM: number) =>
      request('POST', `/incidents/${id}/respond`, {
        action: 'accept',
        ...offsetFromBerlin(distanceM),
      }),
    getOwnGroup: async () => (await send('GET', '/groups')).own,
    openStream: () => openEventStream(backend, token, signal),
    listPushes: () =>
      backend
        .listPushes()
        .filter(({ endpoint }) => endpoint === pushEndpoint)
        .map(({ payload }) => payload),
  };
}

export type UserDriver = ReturnType<typeof createUserDriver>;

/** `signal` closes the streams that the test has opened. */
export function createApiDriver(backend: Backend, clock: FakeClock, signal: AbortSignal) {
  const request = createJsonClient(backend.fetch, backend.url);

  async function requestCode(email: string) {
    getSuccessBody(await request('POST', '/auth/code', { email }));
    return backend.getSignInCode(email);
  }

  async function signIn(email: string): Promise<UserDriver> {
    const code = await requestCode(email);
    const session = getSuccessBody(await request('POST', '/auth/verify', { email, code }));
    return createUserDriver(backend, session, signal);
  }

  async function createUser(patch: ProfilePatch = {}): Promise<UserDriver> {
    const user = createUserDriver(backend, await backend.createSession(), signal);
    await user.send('PATCH', '/me', { pushEndpoint: user.pushEndpoint, ...patch });
    return user;
  }

  const createReporter = () => createUser({ firstName: 'Rita', testNumber: TEST_NUMBER });
  const createResponder = (patch?: ProfilePatch) =>
    createUser({ firstName: 'Vera', isResponder: true, responderCountry: 'DE', ...patch });

  async function createMember(owner: UserDriver, firstName = 'Mia'): Promise<UserDriver> {
    const member = await createUser({ firstName });
    await member.send('POST', '/groups/join', { code: (await owner.getOwnGroup()).joinCode });
    return member;
  }

  /** A real incident in Berlin and a responder who has been asked. */
  async function createOffer() {
    const reporter = await createReporter();
    const responder = await createResponder();
    const { id } = await reporter.raiseIncident();
    return { reporter, responder, id };
  }

  /** As `createOffer`, accepted from 1 km away. */
  async function createAcceptance() {
    const offer = await createOffer();
    getSuccessBody(await offer.responder.acceptFrom(offer.id, 1000));
    return offer;
  }

  /** A test incident and a group member who has been asked. */
  async function createDrill() {
    const reporter = await createReporter();
    const member = await createMember(reporter);
    const { id } = await reporter.raiseIncident({ isTest: true });
    return { reporter, member, id };
  }

  return {
    backend,
    clock,
    /** Sends a request without a session. */
    request,
    requestCode,
    signIn,
    createUser,
    createReporter,
    createResponder,
    createMember,
    createOffer,
    createAcceptance,
    createDrill,
    getTimestamp: (offsetMs = 0) => new Date(clock.now() + offsetMs).toISOString(),
    listTexts: ({ accuracyM }: ReporterView) =>
      backend.listTexts().filter(({ text }) => text.includes(`accuracy ${accuracyM} m`)),
  };
}

export type ApiDriver = ReturnType<typeof createApiDriver>;
