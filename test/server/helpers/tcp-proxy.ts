import { once } from 'node:events';
import {
  type AddressInfo,
  connect,
  createServer,
  type NetConnectOpts,
  type Socket,
} from 'node:net';
import { pipeline } from 'node:stream';

import type { TestDatabase } from '@test/support/database';

import { parseDatabaseUrl } from '../../../server/db/database-url';
import { addCleanup } from './lifecycle';

/** `refuse` resets new connections; `stall` accepts them and never answers. */
type ProxyMode = 'forward' | 'refuse' | 'stall';

/** A loopback proxy in front of `target`. Changing its mode cuts the open connections. */
export async function startTcpProxy(target: NetConnectOpts) {
  const sockets = new Set<Socket>();
  let mode: ProxyMode = 'forward';

  const listener = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket)).on('error', () => socket.destroy());
    if (mode === 'refuse') socket.destroy();
    if (mode === 'stall') socket.resume();
    if (mode === 'forward')
      pipeline(socket, connect(target).setNoDelay(), socket, () => socket.destroy());
  }).listen(0, '127.0.0.1');
  await once(listener, 'listening');

  function setMode(nextMode: ProxyMode) {
    mode = nextMode;
    for (const socket of sockets) socket.destroy();
  }
  addCleanup(() => {
    setMode('refuse');
    listener.close();
  });
  return { port: (listener.address() as AddressInfo).port, sockets, setMode };
}

export async function startDatabaseProxy(database: TestDatabase) {
  const config = parseDatabaseUrl(database.url);
  const { host = '', port = Number(process.env.PGPORT || 5432), user = '', password = '' } = config;
  const proxy = await startTcpProxy(
    host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );
  const query = new URLSearchParams({
    user,
    password: String(password),
    // A certificate names the database's host, not the proxy.
    sslmode: config.ssl ? 'no-verify' : 'disable',
  });
  return { ...proxy, url: `postgres://127.0.0.1:${proxy.port}/${config.database}?${query}` };
}
