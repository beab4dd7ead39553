import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';

import { STREAMS_CHANNEL } from '../../../server/alerts/stream-messages';
import { toUserTopic } from '../../../server/alerts/topics';
import type { TestUser } from './users';
import { waitForAssertion } from './wait-for-assertion';

async function publishToUser(user: TestUser, event: object) {
  const message = { type: 'event', topics: [toUserTopic(user.id)], event };
  await user.server.database.query('select pg_notify($1, $2)', [
    STREAMS_CHANNEL,
    JSON.stringify(message),
  ]);
}

/** Opens GET /alerts and resolves after the first event. The server's shutdown closes it. */
export async function openStream(user: TestUser, headers: Record<string, string> = {}) {
  const request = get(`${user.server.url}/alerts`, {
    agent: false,
    headers: { authorization: `Bearer ${user.token}`, ...headers },
  });
  const [response] = (await once(request, 'response')) as [IncomingMessage];
  const markerId = randomUUID();
  let markerCount = 0;

  const stream = {
    response,
    events: [] as Record<string, unknown>[],
    isClosed: false,
    waitForEvent: (expected: object) =>
      waitForAssertion(() =>
        expect(stream.events).toContainEqual(expect.objectContaining(expected)),
      ),
    waitForClose: () => waitForAssertion(() => expect(stream.isClosed).toBe(true)),
    /** Resolves with every event committed so far, by sending a marker event after them. */
    async flushEvents() {
      const expectedCount = markerCount + 1;
      await publishToUser(user, { kind: 'changed', incidentId: markerId });
      await waitForAssertion(() => expect(markerCount).toBe(expectedCount));
      return stream.events;
    },
  };

  let partialFrame = '';
  response.setEncoding('utf8').on('data', (chunk) => {
    const frames = (partialFrame + chunk).split('\n\n');
    partialFrame = frames.pop() ?? '';
    for (const frame of frames) {
      const [, kind, data] = frame.match(/^event: (\w+)\ndata: (.*)$/) ?? [];
      if (data?.includes(markerId)) markerCount += 1;
      else if (data) stream.events.push({ kind, ...JSON.parse(data) });
    }
  });
  const markClosed = () => {
    stream.isClosed = true;
  };
  request.on('error', markClosed);
  response.on('close', markClosed);

  while (stream.events.length === 0) await once(response, 'data');
  return stream;
}
