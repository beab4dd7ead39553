import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import { DAY_MS, SECOND_MS } from '@nearhand/domain/duration';

import type { App } from './route-schemas';

export async function registerResponseHeaders(app: App, webOrigins: string[]): Promise<void> {
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
    },
    frameguard: { action: 'deny' },
  });
  await app.register(cors, {
    origin: webOrigins,
    methods: ['GET', 'POST', 'PATCH', 'DELETE'],
    exposedHeaders: ['Retry-After'],
    maxAge: DAY_MS / SECOND_MS,
    // The strict check answers in plain text, which is not this API's error format.
    strictPreflight: false,
  });
}
