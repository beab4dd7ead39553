import { randomInt, randomUUID } from 'node:crypto';

import type { Profile } from '@nearhand/domain/contract/profile';
import type { ProfilePatch } from '@nearhand/domain/contract/profile-patch';
import {
  ALERT_RADIUS_KM,
  JOIN_CODE_ALPHABET,
  JOIN_CODE_LENGTH,
  SESSION_TTL_MS,
} from '@nearhand/domain/limits';

import { refreshSnapshots } from './events';
import { ApiError, type UserRequest } from './routing';
import { type State, type StoredUser, toTimestamp } from './state';

export function generateJoinCode(): string {
  const pickCharacter = (): string =>
    JOIN_CODE_ALPHABET.charAt(randomInt(JOIN_CODE_ALPHABET.length));
  return Array.from({ length: JOIN_CODE_LENGTH }, pickCharacter).join('');
}

export function findOrCreateUser(state: State, email: string): StoredUser {
  const existingUser = state.users.find((user) => user.email === email);
  if (existingUser) return existingUser;
  const user: StoredUser = {
    id: randomUUID(),
    email,
    firstName: null,
    isResponder: false,
    responderCountry: null,
    alertRadiusKm: ALERT_RADIUS_KM.default,
    testNumber: null,
    countryOverride: null,
    pushEndpoint: null,
    pushSessionToken: null,
    createdAt: toTimestamp(state.clock.now()),
    group: { id: randomUUID(), joinCode: generateJoinCode(), members: [] },
  };
  state.users.push(user);
  return user;
}

export function buildProfile(state: State, user: StoredUser): Profile {
  const { group, pushSessionToken, ...fields } = user;
  const isSuspended = state.suspendedEmails.has(fields.email);
  return { ...fields, isSuspended, gateways: state.gateways };
}

export function updateProfile(
  { state, user, token }: Pick<UserRequest, 'state' | 'user' | 'token'>,
  patch: ProfilePatch,
): void {
  if (patch.pushEndpoint) {
    // A push endpoint belongs to one account at a time.
    const previousOwner = state.users.find((other) => other.pushEndpoint === patch.pushEndpoint);
    if (previousOwner) previousOwner.pushEndpoint = null;
    user.pushSessionToken = token;
  }
  Object.assign(user, patch);
  if (!user.isResponder) user.responderCountry = null;
  if ('isResponder' in patch || 'responderCountry' in patch) refreshSnapshots(state, user);
}

/** Returns the bearer token. */
export function createSession(state: State, user: StoredUser): string {
  const token = randomUUID();
  state.sessionsByToken.set(token, { user, lastUsedAt: state.clock.now() });
  return token;
}

export function authenticate(state: State, token: string): StoredUser {
  const session = state.sessionsByToken.get(token);
  if (!session || state.clock.now() >= session.lastUsedAt + SESSION_TTL_MS) {
    throw new ApiError('unauthorized');
  }
  session.lastUsedAt = state.clock.now();
  return session.user;
}

export function revokeSession(state: State, token: string): void {
  state.sessionsByToken.delete(token);
  for (const stream of state.streams) if (stream.token === token) stream.close();
}
