import { once } from 'node:events';
import type { ServerResponse } from 'node:http';

import { SECOND_MS } from '@nearhand/domain/duration';

import type { Context } from '../context';
import { awaitWithTimeout } from '../lib/timers';
import type { App } from './route-schemas';

const DRAIN_TIMEOUT_MS = 9000;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The response never finishes, so a shutdown does not wait for it. */
    isStream?: boolean;
  }
}

/** Records the route's pattern, never the URL, the client's address or the user. */
export function registerRequestLog(app: App, { metrics }: Context): void {
  app.addHook('onResponse', (request, reply, done) => {
    const labels = {
      method: request.method,
      route: request.routeOptions.url ?? 'unknown',
      status: reply.statusCode,
    };
    metrics.requestSeconds.observe(labels, reply.elapsedTime / SECOND_MS);
    request.log.info({ ...labels, durationMs: Math.round(reply.elapsedTime) }, 'Request answered');
    done();
  });
}

/** Makes `app.close()` wait for requests in flight before it destroys the connections. */
export function registerRequestDraining(app: App): void {
  const openResponses = new Set<ServerResponse>();
  app.addHook('onRequest', (request, { raw: response }, done) => {
    if (!request.routeOptions.config.isStream) {
      openResponses.add(response);
      response.on('close', () => openResponses.delete(response));
    }
    done();
  });

  app.addHook('preClose', async () => {
    const closeEvents = [...openResponses].map((response) => once(response, 'close'));
    await awaitWithTimeout(Promise.allSettled(closeEvents), DRAIN_TIMEOUT_MS).catch(() => {
      app.log.warn({ requestCount: openResponses.size }, 'Requests aborted at shutdown');
    });
  });
}
