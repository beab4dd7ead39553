import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

const CACHE_MAX_AGE_SECONDS = 3600;

/** Serves a single-page app on a free loopback port. */
export async function serveDirectory(directory: string): Promise<{ url: string; close(): void }> {
  const handleRequest = sirv(directory, { single: true, maxAge: CACHE_MAX_AGE_SECONDS });
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
