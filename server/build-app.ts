import { REQUEST_BODY_MAX_BYTES } from '@nearhand/domain/limits';
import { fastify, type FastifyBaseLogger, LogController } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';

import { registerAuthentication } from './accounts/authentication';
import { createMailer } from './accounts/mailer';
import { registerAuthRoutes, registerProfileRoutes } from './accounts/routes';
import { registerAlertStreamRoute } from './alerts/routes';
import type { StreamHub } from './alerts/stream-hub';
import type { Context } from './context';
import { registerCountryRoute } from './country/routes';
import { registerGroupRoutes } from './groups/routes';
import { registerHistoryRoutes } from './history/routes';
import { ApiError } from './http/api-error';
import { registerBodyParsers } from './http/body-parsers';
import { handleError } from './http/error-handler';
import { registerOpenApi } from './http/openapi';
import { registerRequestDraining, registerRequestLog } from './http/request-tracking';
import { registerResponseHeaders } from './http/response-headers';
import type { App } from './http/route-schemas';
import { registerIncidentRoutes } from './incidents/routes';
import { registerFalseAlarmRoute } from './moderation/routes';
import { registerHealthRoute } from './monitoring/routes';
import type { Settings } from './settings';

/** The time a client has to send its request. It does not limit an open stream. */
const REQUEST_TIMEOUT_MS = 30_000;

export async function buildApp(context: Context, settings: Settings, hub: StreamHub): Promise<App> {
  const loggerInstance: FastifyBaseLogger = context.logger;
  const app: App = fastify({
    https: settings.tls,
    trustProxy: settings.trustedProxies,
    bodyLimit: REQUEST_BODY_MAX_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    forceCloseConnections: true,
    frameworkErrors: handleError,
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found');
  });
  registerBodyParsers(app);
  // Before the requests are drained, so that phones move to another server at once.
  app.addHook('preClose', async () => hub.close());
  registerRequestLog(app, context);
  registerRequestDraining(app);
  await registerResponseHeaders(app, settings.webOrigins);
  registerAuthentication(app, context);

  await registerOpenApi(app);
  registerHealthRoute(app, context);
  registerCountryRoute(app);
  registerAuthRoutes(app, context, createMailer(settings.smtp, settings.mailFrom));
  registerProfileRoutes(app, context);
  registerGroupRoutes(app, context);
  registerIncidentRoutes(app, context);
  registerFalseAlarmRoute(app, context);
  registerHistoryRoutes(app, context);
  registerAlertStreamRoute(app, hub);
  return app;
}
