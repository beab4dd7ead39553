import { randomUUID } from 'node:crypto';

import type { Session } from '@nearhand/domain/contract/auth';
import type { Profile } from '@nearhand/domain/contract/profile';
import type { ProfilePatch } from '@nearhand/domain/contract/profile-patch';

import { type Backend, startBackend } from '../../../dev/server/start-backend';
import type { SmsMessage } from '../../../server/sms-gateway';
import { createTestDatabase, type TestDatabase } from '../../support/database';

export interface User extends Session {
  /** Calls the API as this user, and rejects unless it answers with a 2xx status. */
  request<Result>(method: string, path: string, body?: object): Promise<Result>;
}

export interface TestBackend extends Backend {
  database: TestDatabase;
  /** What the server handed to the SMS gateway. */
  texts: SmsMessage[];
  advanceClock(durationMs: number): void;
  /** The newest code mailed to `email`. */
  getSignInCode(email: string): string;
  /** Signs a new user in with a mailed code, then applies `profilePatch`. */
  createUser(profilePatch: ProfilePatch, email?: string): Promise<User>;
}

function createRequest(apiUrl: string, token?: string): User['request'] {
  return async (method, path, body) => {
    const headers = new Headers();
    if (token) headers.set('authorization', `Bearer ${token}`);
    if (body) headers.set('content-type', 'application/json');
    const response = await fetch(apiUrl + path, { method, headers, body: JSON.stringify(body) });
    if (!response.ok)
      throw new Error(`${method} ${path}: ${response.status} ${await response.text()}`);
    return response.status === 204 ? undefined : response.json();
  };
}

/** Starts the backend of `npm run dev` on free ports and a database of its own. */
export async function startTestBackend(appUrl: string): Promise<TestBackend> {
  const database = await createTestDatabase();
  let clockOffsetMs = 0;
  const backend = await startBackend({
    environment: {
      DATABASE_URL: database.url,
      DATABASE_POOL_SIZE: '4',
      PORT: '0',
      LOG_LEVEL: 'error',
    },
    appUrl,
    clock: { now: () => Date.now() + clockOffsetMs },
    host: '127.0.0.1',
    hubPort: 0,
  }).catch(async (error: unknown) => {
    await database.drop();
    throw error;
  });

  const codesByEmail = new Map<string, string | null>();
  const texts: SmsMessage[] = [];
  backend.activities.subscribe((activity) => {
    if (activity.kind === 'mail') codesByEmail.set(activity.to, activity.code);
    if (activity.kind === 'text') texts.push({ to: activity.to, body: activity.body });
  });

  function getSignInCode(email: string): string {
    const code = codesByEmail.get(email);
    if (!code) throw new Error(`The mail sink has no sign-in code for ${email}`);
    return code;
  }

  async function createUser(
    profilePatch: ProfilePatch,
    email = `${randomUUID()}@example.org`,
  ): Promise<User> {
    const requestAnonymously = createRequest(backend.apiUrl);
    await requestAnonymously('POST', '/auth/code', { email });
    const code = getSignInCode(email);
    const { token } = await requestAnonymously<Session>('POST', '/auth/verify', { email, code });
    const request = createRequest(backend.apiUrl, token);
    return { token, request, profile: await request<Profile>('PATCH', '/me', profilePatch) };
  }

  return {
    ...backend,
    database,
    texts,
    getSignInCode,
    createUser,
    advanceClock(durationMs) {
      clockOffsetMs += durationMs;
    },
    async close() {
      await backend.close();
      await database.drop();
    },
  };
}
