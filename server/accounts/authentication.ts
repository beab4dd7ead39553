import { DAY_MS } from '@nearhand/domain/duration';
import { SESSION_TTL_MS } from '@nearhand/domain/limits';
import { eq, sql } from 'drizzle-orm';

import type { Context } from '../context';
import { ApiError } from '../http/api-error';
import type { App } from '../http/route-schemas';
import { hashText } from '../lib/hash';
import { sessions } from './tables';

/** `lastUsedAt` is written at most this often, so that a request normally costs one read. */
const SESSION_RENEWAL_INTERVAL_MS = DAY_MS;

export interface SessionIdentity {
  id: string;
  userId: string;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that is not a `PUBLIC_ROUTE`. */
    session: SessionIdentity;
  }
}

export function registerAuthentication(app: App, { database, clock }: Context): void {
  const sessionQuery = database
    .select({ id: sessions.id, userId: sessions.userId, lastUsedAt: sessions.lastUsedAt })
    .from(sessions)
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session');

  async function authenticateToken(token: string): Promise<SessionIdentity> {
    const [session] = await sessionQuery.execute({ tokenHash: hashText(token) });
    if (session === undefined) throw new ApiError('unauthorized');
    const idleMs = clock.now() - session.lastUsedAt.getTime();
    if (idleMs >= SESSION_TTL_MS) throw new ApiError('unauthorized');
    if (idleMs >= SESSION_RENEWAL_INTERVAL_MS) {
      const lastUsedAt = new Date(clock.now());
      await database.update(sessions).set({ lastUsedAt }).where(eq(sessions.id, session.id));
    }
    return { id: session.id, userId: session.userId };
  }

  app.decorateRequest('session');
  app.addHook('onRequest', async (request) => {
    const isPublic = request.is404 || request.routeOptions.schema?.security?.length === 0;
    if (isPublic) return;
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    if (token === undefined) throw new ApiError('unauthorized');
    request.session = await authenticateToken(token);
  });
}
