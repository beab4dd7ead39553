import { randomUUID } from 'node:crypto';

import { JOIN_CODE_ALPHABET, JOIN_CODE_LENGTH } from '@nearhand/domain/limits';
import type { TestDatabase } from '@test/support/database';

import { hashText } from '../../../server/lib/hash';
import { generateRandomCode } from '../../../server/lib/random-code';
import { buildUpload, NEAR_SCENE, sendRequest } from './api-client';

export const TEST_NUMBER = '+493023125042';

interface Server {
  url: string;
  database: TestDatabase;
  clock?: { now(): number };
}

interface UserOptions {
  firstName?: string;
  /** Switches the user on as a responder in this country. */
  country?: string;
}

const usedJoinCodes = new Set<string>();

function generateUniqueJoinCode(): string {
  const joinCode = generateRandomCode(JOIN_CODE_ALPHABET, JOIN_CODE_LENGTH);
  if (usedJoinCodes.has(joinCode)) return generateUniqueJoinCode();
  usedJoinCodes.add(joinCode);
  return joinCode;
}

function generateAccount() {
  return {
    id: randomUUID(),
    email: `${randomUUID()}@example.org`,
    token: randomUUID(),
    pushEndpoint: `endpoint-${randomUUID()}`,
    groupId: randomUUID(),
    joinCode: generateUniqueJoinCode(),
  };
}

type Account = ReturnType<typeof generateAccount>;

/** Returns a client that sends `account`'s requests to `server`. */
export function connectUser(server: Server, account: Account) {
  const request = (method: string, path: string, body?: unknown) =>
    sendRequest(server.url, method, path, { token: account.token, body });
  return {
    ...account,
    server,
    request,
    /** Resolves with the incident's id. */
    async raiseAlert(overrides?: object): Promise<string> {
      const response = await request('POST', '/incidents', buildUpload(overrides));
      expect(response).toMatchObject({ status: 201 });
      return response.body.id;
    },
    cancelAlert: (incidentId: string) => request('POST', `/incidents/${incidentId}/cancel`),
    getIncident: (incidentId: string) => request('GET', `/incidents/${incidentId}`),
    sendResponse: (incidentId: string, action: string, position = NEAR_SCENE) =>
      request('POST', `/incidents/${incidentId}/respond`, { action, ...position }),
    joinGroup: (owner: Account) => request('POST', '/groups/join', { code: owner.joinCode }),
  };
}

export type TestUser = ReturnType<typeof connectUser>;

/** Inserts signed-in users with push endpoints directly: mail would be too slow for thousands. */
export async function createUsers(server: Server, count: number, options: UserOptions = {}) {
  const { firstName = 'Robin', country = null } = options;
  const accounts = Array.from({ length: count }, generateAccount);
  const rows = accounts.map((account) => ({ ...account, tokenHash: hashText(account.token) }));
  await server.database.query(
    `with accounts as (
       select * from json_to_recordset($1) as (
         id uuid, email text, "tokenHash" text, "pushEndpoint" text, "groupId" uuid, "joinCode" text)
     ), profiles as (
       insert into user_profiles
         (id, email, push_endpoint, first_name, responder_country, is_responder, created_at)
       select id, email, "pushEndpoint", $2, $3::text, $3::text is not null, $4 from accounts
     ), groups as (
       insert into test_groups (id, owner_id, join_code, created_at)
       select "groupId", id, "joinCode", $4 from accounts
     )
     insert into sessions (token_hash, user_id, last_used_at)
     select "tokenHash", id, $4 from accounts`,
    [JSON.stringify(rows), firstName, country, new Date((server.clock ?? Date).now())],
  );
  return accounts.map((account) => connectUser(server, account));
}

export async function createUser(server: Server, options?: UserOptions) {
  const [user] = await createUsers(server, 1, options);
  return user as TestUser;
}

/** A responder in Germany, where `SCENE` lies. */
export function createResponder(server: Server, options?: UserOptions) {
  return createUser(server, { country: 'DE', ...options });
}
