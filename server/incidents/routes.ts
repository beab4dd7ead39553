import {
  messageRequestSchema,
  newIncidentSchema,
  notePatchSchema,
  respondRequestSchema,
} from '@nearhand/domain/contract/incident-requests';
import { acceptorViewSchema, reporterViewSchema } from '@nearhand/domain/contract/incident-views';
import { z } from 'zod';

import type { Context } from '../context';
import { type App, idParamsSchema, NO_CONTENT } from '../http/route-schemas';
import { createIncident } from './create-incident';
import { endOwnIncident } from './end-incident';
import { updateNote } from './note';
import { respondToIncident } from './respond';
import { recordComposerResult, retrySms } from './sms';
import { buildAcceptorView, buildReporterView, getIncidentView } from './views';

const REPORTER_ROUTE = { params: idParamsSchema, response: { 200: reporterViewSchema } };

const END_ROUTES = [
  { url: '/incidents/:id/cancel', status: 'cancelled', summary: 'Cancel an alert' },
  { url: '/incidents/:id/close', status: 'closed', summary: 'Close an alert: help has arrived' },
] as const;

export function registerIncidentRoutes(app: App, context: Context): void {
  app.post(
    '/incidents',
    {
      schema: {
        summary: 'Raise an alert',
        body: newIncidentSchema,
        response: { 200: reporterViewSchema, 201: reporterViewSchema },
      },
    },
    async ({ session, body }, reply) => {
      const { incident, isNew } = await createIncident(context, session.userId, body);
      return reply.code(isNew ? 201 : 200).send(await buildReporterView(context, incident));
    },
  );

  app.get(
    '/incidents/:id',
    {
      schema: {
        summary: "Get the reporter's or the acceptor's view",
        params: idParamsSchema,
        response: { 200: z.union([reporterViewSchema, acceptorViewSchema]) },
      },
    },
    ({ session, params }) => getIncidentView(context, session.userId, params.id),
  );

  app.patch(
    '/incidents/:id',
    { schema: { ...REPORTER_ROUTE, summary: 'Set the note for acceptors', body: notePatchSchema } },
    async ({ session, params, body }) => {
      const incident = await updateNote(context, session.userId, params.id, body.note);
      return buildReporterView(context, incident);
    },
  );

  app.post(
    '/incidents/:id/message',
    {
      schema: {
        ...REPORTER_ROUTE,
        summary: "Retry the coordinates message, or record the composer's result",
        body: messageRequestSchema.nullish(),
      },
    },
    async ({ session, params, body }) => {
      const incident = body?.result
        ? await recordComposerResult(context, session.userId, params.id, body.result)
        : await retrySms(context, session.userId, params.id);
      return buildReporterView(context, incident);
    },
  );

  for (const { url, status, summary } of END_ROUTES) {
    app.post(url, { schema: { ...REPORTER_ROUTE, summary } }, async ({ session, params }) => {
      const incident = await endOwnIncident(context, session.userId, params.id, status);
      return buildReporterView(context, incident);
    });
  }

  app.post(
    '/incidents/:id/respond',
    {
      schema: {
        summary: 'Accept, decline, withdraw or report arrival',
        params: idParamsSchema,
        body: respondRequestSchema,
        response: { 200: acceptorViewSchema, ...NO_CONTENT },
      },
    },
    async ({ session, params, body }, reply) => {
      const incident = await respondToIncident(context, session.userId, params.id, body);
      if (body.action !== 'accept') return reply.code(204).send(undefined);
      return buildAcceptorView(context, incident, session.userId);
    },
  );
}
