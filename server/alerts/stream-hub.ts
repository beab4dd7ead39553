import { randomUUID } from 'node:crypto';
import type { Writable } from 'node:stream';
import { isDeepStrictEqual } from 'node:util';

import { STREAM_HEARTBEAT_INTERVAL_MS } from '@nearhand/domain/limits';

import type { SessionIdentity } from '../accounts/authentication';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { splitIntoBatches } from '../lib/batches';
import { broadcastFrame, encodeFrame, HEARTBEAT_FRAME, type Stream, writeFrame } from './stream';
import type { EventMessage, StreamMessage } from './stream-messages';
import {
  loadStreamStates,
  registerStreams,
  type StreamState,
  unregisterStreams,
} from './stream-queries';
import { TopicIndex } from './topic-index';
import { toUserTopic } from './topics';

const SYNC_BATCH_SIZE = 500;
const SYNC_RETRY_DELAY_MS = 1000;

/**
 * Holds this process's alert streams.
 *
 * A sync reads a stream's subscriptions and open offers from the database. Syncs and events run
 * in one queue, so an event is either reflected in a snapshot or written after it, never lost
 * between the two. Syncs are batched and use the LISTEN connection, so that a reconnect storm
 * costs few queries and an exhausted pool does not block the queue.
 */
export class StreamHub {
  private readonly streams = new Set<Stream>();
  private readonly topicIndex = new TopicIndex();
  /** Streams that were opened, closed or changed since their last sync. */
  private readonly dirtyStreams = new Set<Stream>();
  private readonly heartbeatTimer = setInterval(
    () => this.sendHeartbeats(),
    STREAM_HEARTBEAT_INTERVAL_MS,
  ).unref();
  /** Null while the LISTEN connection is down. */
  private connection: Database | null = null;
  private queueTail = Promise.resolve();
  private isSyncQueued = false;
  private isClosed = false;

  constructor(private readonly context: Pick<Context, 'clock' | 'logger' | 'metrics'>) {}

  /** The response headers must already be written to `socket`. */
  addStream(socket: Writable, { id: sessionId, userId }: SessionIdentity): void {
    if (this.isClosed) socket.destroy();
    if (socket.destroyed) return;
    const stream: Stream = {
      id: randomUUID(),
      sessionId,
      userId,
      socket,
      topics: [],
      isRegistered: false,
      needsSnapshot: true,
    };
    this.streams.add(stream);
    // Indexed at once, so that a sync request during the first sync is not missed.
    this.topicIndex.setTopics(stream, [toUserTopic(userId)]);
    this.context.metrics.openStreams.set(this.streams.size);
    socket.on('close', () => this.removeStream(stream));
    this.scheduleSync([stream]);
  }

  handleMessage(message: StreamMessage): void {
    if (message.type === 'event') this.scheduleEvent(message);
    else this.scheduleSync(this.topicIndex.findStreams(message.topics));
  }

  /** Sends every stream a new snapshot, since events were lost while there was no connection. */
  resume(connection: Database): void {
    this.connection = connection;
    for (const stream of this.streams) stream.needsSnapshot = true;
    this.scheduleSync(this.streams);
  }

  pause(): void {
    this.connection = null;
  }

  async close(): Promise<void> {
    this.isClosed = true;
    clearInterval(this.heartbeatTimer);
    await this.queueTail;
    for (const stream of this.streams) this.removeStream(stream);
    await this.queueTail;
  }

  private removeStream(stream: Stream): void {
    if (!this.streams.delete(stream)) return;
    stream.socket.destroy();
    this.topicIndex.setTopics(stream, []);
    this.context.metrics.openStreams.set(this.streams.size);
    // A stream that opened and closed during an outage has no row, and must not accumulate.
    if (this.connection === null && !stream.isRegistered) this.dirtyStreams.delete(stream);
    else this.scheduleSync([stream]);
  }

  private sendHeartbeats(): void {
    // Without heartbeats, phones notice that this server cannot deliver, and reconnect.
    if (this.connection !== null) void broadcastFrame(this.streams, HEARTBEAT_FRAME);
  }

  private enqueueTask(task: () => Promise<void>): void {
    this.queueTail = this.queueTail.then(task).catch((error: unknown) => {
      this.context.logger.error({ err: error }, 'Stream task failed');
    });
  }

  private scheduleEvent({ topics, event, excludedUserId }: EventMessage): void {
    const observeDuration = this.context.metrics.fanOutSeconds.startTimer();
    this.enqueueTask(async () => {
      await broadcastFrame(this.topicIndex.findStreams(topics), encodeFrame(event), excludedUserId);
      if (event.kind === 'alert') observeDuration();
    });
  }

  private scheduleSync(streams: Iterable<Stream>): void {
    for (const stream of streams) this.dirtyStreams.add(stream);
    if (this.isSyncQueued) return;
    this.isSyncQueued = true;
    this.enqueueTask(() => this.syncDirtyStreams());
  }

  private async syncDirtyStreams(): Promise<void> {
    this.isSyncQueued = false;
    const { connection } = this;
    if (connection === null) return;
    const streams = [...this.dirtyStreams];
    this.dirtyStreams.clear();
    try {
      // Closed streams go first, so that they do not count towards their user's limit.
      await unregisterStreams(
        connection,
        streams.filter((stream) => !this.streams.has(stream)),
      );
      const openStreams = streams.filter((stream) => this.streams.has(stream));
      for (const batch of splitIntoBatches(openStreams, SYNC_BATCH_SIZE)) {
        await this.syncBatch(connection, batch);
      }
    } catch (error) {
      setTimeout(() => this.scheduleSync(streams), SYNC_RETRY_DELAY_MS).unref();
      throw error;
    }
  }

  private async syncBatch(connection: Database, streams: Stream[]): Promise<void> {
    await registerStreams(
      connection,
      streams.filter(({ isRegistered }) => !isRegistered),
    );
    const now = this.context.clock.now();
    const states = await loadStreamStates(connection, streams, now);
    for (const stream of streams) {
      stream.isRegistered = true;
      const state = states.get(stream.id);
      if (state === undefined) this.removeStream(stream);
      else if (this.streams.has(stream)) this.applyState(stream, state, now);
    }
  }

  private applyState(stream: Stream, { topics, alerts }: StreamState, now: number): void {
    if (!stream.needsSnapshot && isDeepStrictEqual(stream.topics, topics)) return;
    stream.needsSnapshot = false;
    this.topicIndex.setTopics(stream, topics);
    writeFrame(stream, encodeFrame({ kind: 'snapshot', now: new Date(now).toISOString(), alerts }));
  }
}
