import { SECOND_MS } from '@nearhand/domain/duration';
import type { PushReceiver } from '@nearhand/domain/push-gateway';

import { createEmitter } from '@/lib/emitter';

const RECONNECT_DELAY_MS = 2 * SECOND_MS;

/** Holds one socket to the dev hub, as a phone does to its push service, and sends nothing on it. */
export function createPushReceiver(hubUrl: string, endpoint: string): PushReceiver {
  const pushes = createEmitter<unknown>();

  function openSocket(): void {
    const socket = new WebSocket(`${hubUrl.replace(/^http/, 'ws')}/pushes/${endpoint}`);
    socket.onmessage = (event) => void pushes.emit(JSON.parse(event.data));
    socket.onclose = () => setTimeout(openSocket, RECONNECT_DELAY_MS);
  }

  openSocket();
  return { register: async () => endpoint, onReceive: pushes.subscribe };
}
