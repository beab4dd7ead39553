import type { OutgoingHttpHeaders } from 'node:http';

import { z } from 'zod';

import type { App } from '../http/route-schemas';
import type { StreamHub } from './stream-hub';

const STREAM_RESPONSE = {
  description: 'Server-Sent Events: `snapshot` first, then `alert`, `ended` and `changed`',
  content: { 'text/event-stream': { schema: z.string() } },
};

export function registerAlertStreamRoute(app: App, hub: StreamHub): void {
  app.get(
    '/alerts',
    {
      exposeHeadRoute: false,
      schema: { summary: 'Open the alert stream', response: { 200: STREAM_RESPONSE } },
    },
    (request, reply) => {
      reply.hijack();
      // Without chunked encoding the body ends with the connection, so one buffer can be written
      // to every socket as it is.
      reply.raw.removeHeader('transfer-encoding');
      reply.raw.writeHead(200, {
        ...(reply.getHeaders() as OutgoingHttpHeaders),
        'content-type': 'text/event-stream; charset=utf-8',
        connection: 'close',
        // Stops nginx from buffering the events.
        'x-accel-buffering': 'no',
      });
      reply.raw.flushHeaders();
      hub.addStream(request.socket, request.session);
    },
  );
}
