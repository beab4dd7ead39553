import type { PushPayload } from '@nearhand/domain/contract/alerts';
import type { Coordinates } from '@nearhand/domain/geo';
import type { Page } from '@playwright/test';

import type { PhoneMessage } from '../../../dev/protocol';

export interface RecordedRequest {
  /** An HTTP method, or `WS` for a WebSocket's handshake and for each frame that the page sends. */
  method: string;
  url: string;
  headers: Record<string, string>;
  body: string | null;
}

/** Each list is oldest first, and survives reloads. */
export interface Recordings {
  requests: RecordedRequest[];
  receivedPushes: PushPayload[];
  dialedNumbers: string[];
  composedMessages: { to: string; body: string }[];
  /** Uncaught exceptions, unhandled rejections and caught render errors. */
  errors: string[];
}

declare global {
  interface Window {
    recordPhoneMessage(message: PhoneMessage): void;
  }
}

export async function startRecording(page: Page): Promise<Recordings> {
  const recordings: Recordings = {
    requests: [],
    receivedPushes: [],
    dialedNumbers: [],
    composedMessages: [],
    errors: [],
  };
  const { requests, receivedPushes, dialedNumbers, composedMessages, errors } = recordings;

  page.context().on('request', (request) => {
    // A blob is read from memory.
    if (request.url().startsWith('blob:')) return;
    requests.push({
      method: request.method(),
      url: request.url(),
      headers: request.headers(),
      body: request.postData(),
    });
  });
  page.on('websocket', (socket) => {
    const handshake = { method: 'WS', url: socket.url(), headers: {}, body: null };
    requests.push(handshake);
    socket.on('framesent', ({ payload }) => requests.push({ ...handshake, body: String(payload) }));
    socket.on('framereceived', ({ payload }) => {
      if (socket.url().includes('/pushes/')) receivedPushes.push(JSON.parse(String(payload)));
    });
  });

  page.on('pageerror', (error) => errors.push(error.stack || error.message));
  page.on('console', (message) => {
    if (message.text().includes('"render_failed"')) errors.push(message.text());
  });

  // Outside a frame, the dialer and composer stand-ins post their messages to their own window.
  await page.exposeFunction('recordPhoneMessage', (message: PhoneMessage) => {
    if (message.kind === 'call') dialedNumbers.push(message.to);
    if (message.kind === 'composer') composedMessages.push({ to: message.to, body: message.body });
  });
  await page.addInitScript(() => {
    window.addEventListener('message', (event) => window.recordPhoneMessage(event.data));
  });
  return recordings;
}

/** Whether the URL, a header or the body holds either coordinate, to within 0.1 degrees. */
export function containsPosition(request: RecordedRequest, { lat, lon }: Coordinates): boolean {
  const decimals = JSON.stringify(request).match(/\d+\.\d+/g) ?? [];
  return decimals.some((decimal) =>
    [lat, lon].some((degrees) => Math.abs(Number(decimal) - degrees) < 0.1),
  );
}
