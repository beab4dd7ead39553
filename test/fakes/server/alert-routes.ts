import { STREAM_HEARTBEAT_INTERVAL_MS, STREAMS_PER_USER_MAX } from '@nearhand/domain/limits';

import { listStreams, sendSnapshot } from './events';
import type { Routes, UserRequest } from './routing';
import type { OpenStream } from './state';

/** Registers a stream that writes to `controller`. Returns a function that unregisters it. */
function registerStream(
  { state, user, token, signal }: UserRequest,
  controller: ReadableStreamDefaultController<Uint8Array>,
): () => void {
  const writeFrame = (frame: string): void =>
    controller.enqueue(new TextEncoder().encode(`${frame}\n\n`));

  let cancelHeartbeat = state.clock.setTimer(STREAM_HEARTBEAT_INTERVAL_MS, sendHeartbeat);
  function sendHeartbeat(): void {
    writeFrame(': heartbeat');
    cancelHeartbeat = state.clock.setTimer(STREAM_HEARTBEAT_INTERVAL_MS, sendHeartbeat);
  }

  function unregister(): void {
    cancelHeartbeat();
    state.streams.delete(stream);
  }

  const stream: OpenStream = {
    user,
    token,
    send: ({ kind, ...data }) => writeFrame(`event: ${kind}\ndata: ${JSON.stringify(data)}`),
    close() {
      unregister();
      controller.close();
    },
  };
  signal?.addEventListener('abort', () => {
    unregister();
    controller.error(signal.reason);
  });

  state.streams.add(stream);
  for (const oldest of listStreams(state, [user]).slice(0, -STREAMS_PER_USER_MAX)) oldest.close();
  sendSnapshot(state, stream);
  return unregister;
}

export const alertRoutes: Routes<UserRequest> = {
  'GET /alerts': (request) => {
    let unregister: () => void;
    const body = new ReadableStream<Uint8Array>({
      start(controller) {
        unregister = registerStream(request, controller);
      },
      cancel: () => unregister(),
    });
    return new Response(body, { headers: { 'content-type': 'text/event-stream' } });
  },
};
