import swagger from '@fastify/swagger';
import { errorBodySchema } from '@nearhand/domain/contract/errors';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import manifest from '../package.json';
import { type App, PUBLIC_ROUTE } from './route-schemas';

const ERROR_RESPONSES = { default: errorBodySchema.describe('An error') };

/** Describes the routes that are registered after this call. */
export async function registerOpenApi(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Nearhand API', version: manifest.version },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
    transform: ({ schema, ...route }) => {
      const response = { ...(schema.response as object), ...ERROR_RESPONSES };
      return jsonSchemaTransform({ ...route, schema: { ...schema, response } });
    },
  });

  app.get('/openapi.json', { schema: { ...PUBLIC_ROUTE, summary: 'Get this description' } }, () =>
    app.swagger(),
  );
}
