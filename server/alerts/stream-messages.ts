import type { PushPayload } from '@nearhand/domain/contract/alerts';
import { sql } from 'drizzle-orm';

import type { Database } from '../db/database';
import { splitIntoBatches } from '../lib/batches';
import { type Topic, toUserTopic } from './topics';

/** The NOTIFY channel. PostgreSQL delivers to every server at commit, in commit order. */
export const STREAMS_CHANNEL = 'nearhand_streams';

/** Keeps a payload under NOTIFY's limit of 8,000 bytes. */
const TOPICS_PER_MESSAGE = 150;

export interface EventMessage {
  type: 'event';
  topics: Topic[];
  event: PushPayload;
  excludedUserId?: string;
}

export type StreamMessage = EventMessage | { type: 'sync'; topics: Topic[] };

async function publishMessage(database: Database, message: StreamMessage): Promise<void> {
  for (const topics of splitIntoBatches(message.topics, TOPICS_PER_MESSAGE)) {
    const payload = JSON.stringify({ ...message, topics });
    await database.execute(sql`select pg_notify(${STREAMS_CHANNEL}, ${payload})`);
  }
}

export function publishEvent(
  database: Database,
  message: Omit<EventMessage, 'type'>,
): Promise<void> {
  return publishMessage(database, { type: 'event', ...message });
}

/** Makes every server reload the session and subscriptions of these users' streams. */
export function requestStreamSync(database: Database, userIds: string[]): Promise<void> {
  return publishMessage(database, { type: 'sync', topics: userIds.map(toUserTopic) });
}
