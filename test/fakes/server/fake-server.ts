import { emailSchema } from '@nearhand/domain/contract/fields';
import type { Profile } from '@nearhand/domain/contract/profile';
import type { ProfilePatch } from '@nearhand/domain/contract/profile-patch';
import type { Coordinates } from '@nearhand/domain/geo';

import {
  buildProfile,
  createSession,
  findOrCreateUser,
  revokeSession,
  updateProfile,
} from './accounts';
import { handleRequest } from './handle-request';
import { createJsonClient, type Fetch, type SendRequest } from './json-client';
import { createState, type SentPush, type ServerClock, type State, toTimestamp } from './state';

/** `fetch` routes by path alone, so any other origin works too. */
const BASE_URL = 'https://api.example.org';

interface FakeServerOptions {
  clock: ServerClock;
  gateways?: Profile['gateways'];
}

interface FakeUser {
  token: string;
  /** The profile when the user was created. */
  profile: Profile;
  request: SendRequest;
}

/**
 * An in-memory implementation of the API. It uses `clock` for all time and settles through
 * microtasks only. The suite in test/contract holds it to the real server's behaviour.
 */
export function createFakeServer({
  clock,
  gateways = { push: true, sms: true },
}: FakeServerOptions) {
  const state = createState(clock, gateways);
  let createdUserCount = 0;

  const fetch: Fetch = async (url, init = {}) => {
    // Like a network request, this one has no effect during the caller's synchronous code.
    await Promise.resolve();
    if (init.signal?.aborted) throw init.signal.reason;
    return handleRequest(state, url, init);
  };

  return {
    url: BASE_URL,
    fetch,
    mails: state.mails,
    texts: state.texts,
    pushes: state.pushes,

    getUsers: () => state.users,
    getIncidents: () => state.incidents,
    getResponses: () => state.responses,
    countOpenStreams: () => state.streams.size,

    /** Signs in without a mail. An existing `email` gets another session of the same user. */
    createUser({ email, ...patch }: ProfilePatch & { email?: string } = {}): FakeUser {
      const address = emailSchema.parse(email ?? `user-${++createdUserCount}@example.org`);
      const user = findOrCreateUser(state, address);
      const token = createSession(state, user);
      updateProfile({ state, user, token }, patch);
      const profile = buildProfile(state, user);
      return { token, profile, request: createJsonClient(fetch, BASE_URL, token) };
    },

    /** Returns a function that unsubscribes `listener`. */
    onPush(listener: (push: SentPush) => void): () => void {
      state.pushListeners.add(listener);
      return () => void state.pushListeners.delete(listener);
    },

    addAed(aed: Coordinates & Partial<State['aeds'][number]>): void {
      state.aeds.push({
        name: null,
        locationDescription: null,
        openingHours: null,
        source: 'Example register',
        importedAt: toTimestamp(clock.now()),
        ...aed,
      });
    },

    suspendUser(email: string): void {
      state.suspendedEmails.add(emailSchema.parse(email));
    },

    /** Invalidates `token` and closes its streams. */
    revokeSession: (token: string): void => revokeSession(state, token),

    /** Ends every open stream, as a restarting server does. */
    closeStreams(): void {
      for (const stream of state.streams) stream.close();
    },

    setIpCountry(country: string | null): void {
      state.ipCountry = country;
    },

    setSmsGatewayFailing(isFailing: boolean): void {
      state.isSmsGatewayFailing = isFailing;
    },

    setMailFailing(isFailing: boolean): void {
      state.isMailFailing = isFailing;
    },
  };
}

export type FakeServer = ReturnType<typeof createFakeServer>;
