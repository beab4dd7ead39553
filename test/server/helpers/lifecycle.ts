import type { NetConnectOpts } from 'node:net';

import { createTestDatabase } from '@test/support/database';
import { startTcpProxy } from '@test/support/tcp-proxy';
import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from '@test/support/test-server';

const cleanups: (() => unknown)[] = [];

afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
});

/** Runs `cleanup` after the current test, in reverse order of registration. */
export function addCleanup(cleanup: () => unknown) {
  cleanups.push(cleanup);
}

export async function createDatabaseForTest() {
  const database = await createTestDatabase();
  addCleanup(database.drop);
  return database;
}

export async function startServerForTest(options?: TestServerOptions) {
  const server = await startTestServer(options);
  addCleanup(server.close);
  return server;
}

export async function startProxyForTest(target: NetConnectOpts) {
  const proxy = await startTcpProxy();
  addCleanup(proxy.close);
  proxy.setTarget(target);
  return proxy;
}

/** One server for all tests of the enclosing block. Its fields are set before the first test. */
export function useSharedServer(options?: TestServerOptions) {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterAll(() => server.close());
  return server;
}
