import type { OutgoingHttpHeaders } from 'node:http';

import { z } from 'zod';

import { ApiError } from '../http/api-error';
import type { App } from '../http/route-schemas';
import type { StreamHub } from './stream-hub';

const STREAM_RESPONSE = {
  description: 'Server-Sent Events: `snapshot` first, then `alert`, `ended` and `changed`',
  content: { 'text/event-stream': { schema: z.string() } },
};

const STREAM_HEADERS = {
  'content-type': 'text/event-stream; charset=utf-8',
  connection: 'close',
  // Stops nginx from buffering the events.
  'x-accel-buffering': 'no',
};

export function registerAlertStreamRoute(app: App, hub: StreamHub): void {
  app.get(
    '/alerts',
    {
      config: { isStream: true },
      exposeHeadRoute: false,
      schema: { summary: 'Open the alert stream', response: { 200: STREAM_RESPONSE } },
    },
    (request, reply) => {
      const { socket } = reply.raw;
      if (socket === null) {
        throw new ApiError('invalid_input', {
          message: 'The stream cannot be a pipelined request',
        });
      }
      reply.headers(STREAM_HEADERS).hijack();
      // Without chunked encoding the body ends with the connection, so one buffer can be written
      // to every socket as it is.
      reply.raw.removeHeader('transfer-encoding');
      reply.raw.writeHead(200, reply.getHeaders() as OutgoingHttpHeaders);
      reply.raw.flushHeaders();
      // Lets the response and Fastify's objects be collected while the stream stays open.
      reply.raw.detachSocket(socket);
      hub.addStream(socket, request.session);
    },
  );
}
