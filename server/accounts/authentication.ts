import { DAY_MS } from '@nearhand/domain/duration';
import { SESSION_TTL_MS } from '@nearhand/domain/limits';
import DataLoader from 'dataloader';
import { eq, sql } from 'drizzle-orm';

import type { Context } from '../context';
import { ApiError } from '../http/api-error';
import type { App } from '../http/route-schemas';
import { hashText } from '../lib/hash';
import { sessions } from './tables';

/** `lastUsedAt` is written at most this often, so that a request normally costs one read. */
const SESSION_RENEWAL_INTERVAL_MS = DAY_MS;
/** How long a stream's session lookup waits for others to share its query. */
const STREAM_BATCH_WINDOW_MS = 20;

type StoredSession = typeof sessions.$inferSelect;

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
  const sessionsQuery = database
    .select()
    .from(sessions)
    .where(sql`${sessions.tokenHash} = any(${sql.placeholder('tokenHashes')})`)
    .prepare('find_sessions');

  /** In the order of `tokens`. */
  async function findSessions(tokens: readonly string[]): Promise<(StoredSession | undefined)[]> {
    const tokenHashes = tokens.map(hashText);
    const rows = await sessionsQuery.execute({ tokenHashes });
    const sessionsByHash = new Map(rows.map((session) => [session.tokenHash, session]));
    return tokenHashes.map((tokenHash) => sessionsByHash.get(tokenHash));
  }

  // After a restart all streams return at once. With a query each, they would fill the pool's
  // queue ahead of a new alert.
  const streamSessionLoader = new DataLoader(findSessions, {
    cache: false,
    batchScheduleFn: (runBatch) => setTimeout(runBatch, STREAM_BATCH_WINDOW_MS),
  });

  async function authenticateToken(token: string, isStream = false): Promise<SessionIdentity> {
    const session = isStream
      ? await streamSessionLoader.load(token)
      : (await findSessions([token]))[0];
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
    request.session = await authenticateToken(token, request.routeOptions.config.isStream);
  });
}
