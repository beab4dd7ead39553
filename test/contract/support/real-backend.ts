import { randomUUID } from 'node:crypto';

import type { Session } from '@nearhand/domain/contract/auth';
import { SESSION_TTL_MS } from '@nearhand/domain/limits';
import { startTestServer } from '@test/support/test-server';
import { notInArray } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';

import { userProfiles } from '../../../server/accounts/tables';
import { aeds } from '../../../server/aeds/tables';
import { parseDatabaseUrl } from '../../../server/db/database-url';
import { connectClient } from '../../../server/db/migrate';
import { addSuspension } from '../../../server/moderation/suspensions';
import type { StartBackend } from './backend';

/** The SMTP sink delays each greeting by 100 ms, so users sign in ahead of need, in parallel. */
const SIGN_IN_BATCH_SIZE = 15;

function rejectSend(): never {
  throw new Error('The SMS gateway is unavailable');
}

export const startRealBackend: StartBackend = async (clock, gateways) => {
  const server = await startTestServer({
    clock,
    hasPushGateway: gateways.push,
    hasSmsGateway: gateways.sms,
  });
  const client = await connectClient(parseDatabaseUrl(server.database.url));
  const database = drizzle(client);
  let unusedSessions: Session[] = [];

  async function createSession(): Promise<Session> {
    const session = unusedSessions.pop();
    if (session && clock.now() < Date.parse(session.profile.createdAt) + SESSION_TTL_MS) {
      return session;
    }
    const emails = Array.from({ length: SIGN_IN_BATCH_SIZE }, () => `${randomUUID()}@example.org`);
    unusedSessions = await Promise.all(emails.map((email) => server.signIn(email)));
    return createSession();
  }

  return {
    url: server.url,
    fetch,
    createSession,
    getSignInCode: server.getSignInCode,
    listTexts: () => server.smsGateway.sent.map(({ to, body }) => ({ to, text: body })),
    listPushes: () => server.pushGateway.sent,
    async addAed(aed) {
      await database.insert(aeds).values({ ...aed, importedAt: new Date(aed.importedAt) });
    },
    suspendUser: (email) => addSuspension(database, email),
    setSmsGatewayFailing(isFailing) {
      server.smsGateway.onSend = isFailing ? rejectSend : null;
    },
    async reset() {
      const unusedUserIds = unusedSessions.map(({ profile }) => profile.id);
      await database.delete(userProfiles).where(notInArray(userProfiles.id, unusedUserIds));
      await database.delete(aeds);
      server.smsGateway.onSend = null;
    },
    async close() {
      await client.end();
      await server.close();
    },
  };
};
