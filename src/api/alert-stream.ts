import { type ServerEvent, serverEventSchema } from '@nearhand/domain/contract/alerts';
import { STREAM_HEARTBEAT_INTERVAL_MS } from '@nearhand/domain/limits';
import { createParser, type EventSourceMessage } from 'eventsource-parser';

import { isSessionRejection } from './api-error';
import { type ApiDependencies, buildAuthorizationHeader, REQUEST_TIMEOUT_MS } from './client';

/** A dead mobile connection reports no error; a missed heartbeat is the only sign of it. */
const SILENCE_TIMEOUT_MS = STREAM_HEARTBEAT_INTERVAL_MS + REQUEST_TIMEOUT_MS;

export interface StreamHandlers {
  onEvent(event: ServerEvent): void;
  /** Called once, unless the caller closed the stream itself. */
  onDisconnect(): void;
}

/** Opens `/alerts` once, without reconnecting. Returns a function that closes the stream. */
export function openAlertStream(
  { clock, credentials, network }: ApiDependencies,
  { onEvent, onDisconnect }: StreamHandlers,
): () => void {
  const abortController = new AbortController();
  const { signal } = abortController;
  let cancelWatchdog = clock.setTimer(REQUEST_TIMEOUT_MS, handleDisconnect);

  function closeStream(): void {
    cancelWatchdog();
    abortController.abort();
  }

  function handleDisconnect(): void {
    if (signal.aborted) return;
    closeStream();
    onDisconnect();
  }

  function handleMessage({ event, data }: EventSourceMessage): void {
    // An event that this version does not know is skipped.
    const parsedEvent = serverEventSchema.safeParse({ ...JSON.parse(data), kind: event });
    if (parsedEvent.success) onEvent(parsedEvent.data);
  }

  async function readStream(): Promise<void> {
    const token = await credentials.getToken();
    const headers = { Accept: 'text/event-stream', ...buildAuthorizationHeader(token) };
    const response = await network.fetch(`${network.apiUrl}/alerts`, { headers, signal });
    if (!response.ok && isSessionRejection(response.status, await response.json())) {
      credentials.reportRejectedToken(token);
    }
    if (!response.ok || response.body === null) return;

    const parser = createParser({ onEvent: handleMessage });
    const decoder = new TextDecoder();
    const reader = response.body.getReader();
    for (;;) {
      const { done, value } = await reader.read();
      if (done || signal.aborted) return;
      cancelWatchdog();
      cancelWatchdog = clock.setTimer(SILENCE_TIMEOUT_MS, handleDisconnect);
      parser.feed(decoder.decode(value, { stream: true }));
    }
  }

  readStream().then(handleDisconnect, handleDisconnect);
  return closeStream;
}
