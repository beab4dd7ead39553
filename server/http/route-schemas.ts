import type { IncomingMessage, Server, ServerResponse } from 'node:http';

import { idSchema } from '@nearhand/domain/contract/fields';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

/** A Fastify instance whose routes are typed by their zod schemas. */
export type App = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Every route requires a session unless its schema includes this. */
export const PUBLIC_ROUTE = { security: [] };

export const NO_CONTENT = { 204: z.undefined().describe('No content') };

export const idParamsSchema = z.object({ id: idSchema });
