import { fastify, type FastifyInstance } from 'fastify';
import { collectDefaultMetrics } from 'prom-client';

import type { Metrics } from './metrics';

/** A separate app, so that the metrics are never served on the public port. */
export function buildMetricsApp({ registry }: Metrics): FastifyInstance {
  collectDefaultMetrics({ register: registry });
  return fastify({ forceCloseConnections: true }).get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
}
