import { setTimeout as sleep } from 'node:timers/promises';

import { drizzle } from 'drizzle-orm/node-postgres';
import { Client, type ClientConfig } from 'pg';
import type { Logger } from 'pino';

import { CONNECTION_TIMEOUTS, type Database } from './database';

const RECONNECT_DELAY_MS = 500;
/** A connection that only listens would never notice a silently dropped route. */
const PING_INTERVAL_MS = 5000;

interface ListenerOptions {
  config: ClientConfig;
  logger: Logger;
  /** The handler of each NOTIFY channel. */
  channels: Record<string, (payload: string) => void>;
  /** Notifications sent while there was no connection are lost. */
  onConnect(database: Database): void;
  onDisconnect(): void;
}

/** Keeps one LISTEN connection open. Returns a function that stops it. */
export function startListener(options: ListenerOptions): () => Promise<void> {
  const { config, logger, channels, onConnect, onDisconnect } = options;
  let isStopped = false;
  let connectionAbort = new AbortController();

  async function listenUntilAborted(controller: AbortController): Promise<void> {
    const client = new Client({
      ...config,
      ...CONNECTION_TIMEOUTS,
      application_name: 'nearhand-listener',
    });
    client.on('error', (error) => controller.abort(error));
    client.on('notification', ({ channel, payload = '' }) => {
      try {
        channels[channel]?.(payload);
      } catch (error) {
        logger.error({ err: error, channel }, 'Notification handler failed');
      }
    });
    try {
      await client.connect();
      for (const channel of Object.keys(channels)) await client.query(`listen ${channel}`);
      onConnect(drizzle(client));
      for (;;) {
        await sleep(PING_INTERVAL_MS, undefined, { signal: controller.signal });
        await client.query('select 1');
      }
    } finally {
      onDisconnect();
      await client.end();
    }
  }

  async function reconnectUntilStopped(): Promise<void> {
    while (!isStopped) {
      connectionAbort = new AbortController();
      try {
        await listenUntilAborted(connectionAbort);
      } catch (error) {
        if (isStopped) return;
        logger.warn({ err: error }, 'LISTEN connection lost');
        await sleep(RECONNECT_DELAY_MS);
      }
    }
  }

  const completion = reconnectUntilStopped();
  return async () => {
    isStopped = true;
    connectionAbort.abort();
    await completion;
  };
}
