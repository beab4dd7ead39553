import { randomInt, randomUUID } from 'node:crypto';

import type { Session } from '@nearhand/domain/contract/auth';
import type { Profile } from '@nearhand/domain/contract/profile';
import type { ProfilePatch } from '@nearhand/domain/contract/profile-patch';
import {
  ALERT_RADIUS_KM,
  JOIN_CODE_ALPHABET,
  JOIN_CODE_LENGTH,
  SESSION_TTL_MS,
} from '@nearhand/domain/limits';

import { refreshSnapshots } from './events';
import { ApiError } from './routing';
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
    createdAt: toTimestamp(state.clock.now()),
    group: { id: randomUUID(), joinCode: generateJoinCode(), members: [] },
  };
  state.users.push(user);
  return user;
}

export function buildProfile(state: State, { group, ...fields }: StoredUser): Profile {
  const isSuspended = state.suspendedEmails.has(fields.email);
  return { ...fields, isSuspended, gateways: state.gateways };
}

export function updateProfile(state: State, user: StoredUser, patch: ProfilePatch): void {
  const previousCountry = user.responderCountry;
  // A push endpoint belongs to one account at a time.
  const previousOwner = state.users.find(({ pushEndpoint }) => pushEndpoint === patch.pushEndpoint);
  if (previousOwner) previousOwner.pushEndpoint = null;

  Object.assign(user, patch);
  if (!user.isResponder) user.responderCountry = null;
  if (user.responderCountry !== previousCountry) refreshSnapshots(state, user);
}

export function createSession(state: State, user: StoredUser): Session {
  const token = randomUUID();
  state.sessionsByToken.set(token, { user, lastUsedAt: state.clock.now() });
  return { token, profile: buildProfile(state, user) };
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
