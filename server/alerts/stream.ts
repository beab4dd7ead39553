import type { Writable } from 'node:stream';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import type { ServerEvent } from '@nearhand/domain/contract/alerts';

import type { Topic } from './topics';

/** A reader this far behind, on top of the kernel's buffer, is dropped and reconnects. */
const MAX_BUFFERED_BYTES = 64 * 1024;
/** About half a millisecond of writes, so that requests are still served during a fan-out. */
const WRITES_PER_YIELD = 32;

export const HEARTBEAT_FRAME = Buffer.from(': heartbeat\n\n');

export interface Stream {
  readonly id: string;
  readonly sessionId: string;
  readonly userId: string;
  readonly socket: Writable;
  topics: Topic[];
  /** False until the first sync. Nothing is broadcast to it before, so its snapshot comes first. */
  isRegistered: boolean;
  /** True for a new stream, and after events may have been lost. */
  needsSnapshot: boolean;
}

export function encodeFrame({ kind, ...data }: ServerEvent): Buffer {
  return Buffer.from(`event: ${kind}\ndata: ${JSON.stringify(data)}\n\n`);
}

export function writeFrame({ socket }: Stream, frame: Buffer): void {
  if (socket.writableLength > MAX_BUFFERED_BYTES) socket.destroy();
  else if (socket.writable) socket.write(frame);
}

/** Writes the same buffer to every stream. */
export async function broadcastFrame(
  streams: Iterable<Stream>,
  frame: Buffer,
  excludedUserId?: string,
): Promise<void> {
  let writeCount = 0;
  for (const stream of streams) {
    if (!stream.isRegistered || stream.userId === excludedUserId) continue;
    writeFrame(stream, frame);
    writeCount += 1;
    if (writeCount % WRITES_PER_YIELD === 0) await yieldToEventLoop();
  }
}
