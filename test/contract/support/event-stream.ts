import { type ServerEvent, serverEventSchema } from '@nearhand/domain/contract/alerts';

import type { Backend } from './backend';

interface EventStream {
  /** The next event, or undefined once the server has closed the stream. */
  readEvent(): Promise<ServerEvent | undefined>;
  /** Skips to the next event of `kind`. */
  readUntil(kind: ServerEvent['kind']): Promise<ServerEvent | undefined>;
}

async function* parseEvents(body: AsyncIterable<string>): AsyncGenerator<ServerEvent, undefined> {
  let incompleteFrame = '';
  for await (const chunk of body) {
    const frames = (incompleteFrame + chunk).split('\n\n');
    incompleteFrame = frames.pop() ?? '';
    for (const frame of frames) {
      const [, kind, data] = /^event: (.*)\ndata: (.*)$/m.exec(frame) ?? [];
      if (data === undefined) continue;
      const event = { kind, ...JSON.parse(data) };
      // Equality also shows that the event has no field beyond its schema.
      expect(serverEventSchema.parse(event)).toEqual(event);
      yield event;
    }
  }
}

export async function openEventStream(
  backend: Backend,
  token: string,
  signal: AbortSignal,
): Promise<EventStream> {
  const headers = { authorization: `Bearer ${token}` };
  const response = await backend.fetch(`${backend.url}/alerts`, { headers, signal });
  if (!response.ok || !response.body) throw new Error(`GET /alerts: status ${response.status}`);
  expect(response.headers.get('content-type')).toMatch(/^text\/event-stream/);

  const events = parseEvents(response.body.pipeThrough(new TextDecoderStream()));
  const readEvent = async () => (await events.next()).value;
  return {
    readEvent,
    async readUntil(kind) {
      let event = await readEvent();
      while (event && event.kind !== kind) event = await readEvent();
      return event;
    },
  };
}
