import { once } from 'node:events';
import {
  type AddressInfo,
  connect,
  createServer,
  type NetConnectOpts,
  type Socket,
} from 'node:net';
import { pipeline } from 'node:stream';

/** `refuse` resets new connections; `stall` accepts them and never answers. */
type ProxyMode = 'forward' | 'refuse' | 'stall';

interface TcpProxy {
  port: number;
  /** The open client connections. */
  sockets: Set<Socket>;
  /** Applies to new connections. */
  setTarget(target: NetConnectOpts): void;
  /** Cuts the open connections. */
  setMode(mode: ProxyMode): void;
  close(): void;
}

export function parseAddress(url: string): NetConnectOpts {
  const { hostname, port } = new URL(url);
  return { host: hostname, port: Number(port) };
}

/** Listens on a free loopback port, and refuses connections until it has a target. */
export async function startTcpProxy(): Promise<TcpProxy> {
  const sockets = new Set<Socket>();
  let target: NetConnectOpts | null = null;
  let mode: ProxyMode = 'forward';

  const listener = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket)).on('error', () => socket.destroy());
    if (target === null || mode === 'refuse') socket.destroy();
    else if (mode === 'stall') socket.resume();
    else pipeline(socket, connect(target).setNoDelay(), socket, () => socket.destroy());
  }).listen(0, '127.0.0.1');
  await once(listener, 'listening');

  function destroySockets(): void {
    for (const socket of sockets) socket.destroy();
  }

  return {
    port: (listener.address() as AddressInfo).port,
    sockets,
    setTarget(nextTarget) {
      target = nextTarget;
    },
    setMode(nextMode) {
      mode = nextMode;
      destroySockets();
    },
    close() {
      destroySockets();
      listener.close();
    },
  };
}
