import websocket from '@fastify/websocket';
import { fastify, type FastifyInstance } from 'fastify';
import { z } from 'zod';

import { createEmitter, type Emitter } from '@/lib/emitter';

import { isLoopbackHost } from '../../server/lib/addresses';
import { type HubMessage, isRole, PUSH_MODES, type ServerActivity } from '../protocol';
import type { StandInPushSender } from './push-sender';
import { registerRehearsalPage } from './rehearsal-page';
import type { TestLogins } from './test-logins';

interface HubOptions {
  appUrl: string;
  activities: Emitter<ServerActivity>;
  pushSender: StandInPushSender;
  testLogins: TestLogins;
}

async function registerRehearsalRoutes(hub: FastifyInstance, options: HubOptions): Promise<void> {
  const { appUrl, activities, pushSender, testLogins } = options;
  const messages = createEmitter<HubMessage>();
  activities.subscribe(messages.emit);

  // These routes give out sign-in codes, so they refuse other machines and other sites' pages.
  hub.addHook('onRequest', async (request, reply) => {
    const { origin = `http://${request.host}` } = request.headers;
    const isLocal = isLoopbackHost(request.ip) && isLoopbackHost(request.hostname);
    if (!isLocal || origin !== `http://${request.host}`) {
      return reply.code(403).send('The rehearsal page answers only on localhost.');
    }
  });

  registerRehearsalPage(hub, appUrl);

  hub.get('/messages', { websocket: true }, (socket) => {
    const sendMessage = (message: HubMessage): void => socket.send(JSON.stringify(message));
    sendMessage({ kind: 'pushMode', mode: pushSender.mode });
    socket.on('close', messages.subscribe(sendMessage));
  });

  hub.put<{ Params: { mode: string } }>('/push-mode/:mode', async (request, reply) => {
    const { data: mode } = z.enum(PUSH_MODES).safeParse(request.params.mode);
    if (mode === undefined) return reply.callNotFound();
    pushSender.mode = mode;
    await messages.emit({ kind: 'pushMode', mode });
    return { mode };
  });

  hub.post<{ Params: { role: string } }>('/sign-in-codes/:role', async (request, reply) => {
    const { role } = request.params;
    if (!isRole(role)) return reply.callNotFound();
    return { code: await testLogins.requestSignInCode(role) };
  });

  hub.get('/caller-group', async () => ({ joinCode: await testLogins.findCallerJoinCode() }));
}

/** The dev hub delivers stand-in pushes to phones, and serves the rehearsal page. */
export async function buildHub(options: HubOptions): Promise<FastifyInstance> {
  const hub = fastify({ forceCloseConnections: true });
  await hub.register(websocket, {
    // The default waits for a closing handshake, which a phone that is offline never answers.
    async preClose() {
      for (const socket of hub.websocketServer.clients) socket.terminate();
    },
  });
  hub.get<{ Params: { endpoint: string } }>(
    '/pushes/:endpoint',
    { websocket: true },
    (socket, request) => {
      const unsubscribe = options.pushSender.subscribe(request.params.endpoint, (payload) =>
        socket.send(JSON.stringify(payload)),
      );
      socket.on('close', unsubscribe);
    },
  );
  await hub.register(registerRehearsalRoutes, options);
  return hub;
}
