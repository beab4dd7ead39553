import type { TestDatabase } from '@test/support/database';

import { parseDatabaseUrl } from '../../../server/db/database-url';
import { startProxyForTest } from './lifecycle';

export async function startDatabaseProxy(database: TestDatabase) {
  const config = parseDatabaseUrl(database.url);
  const { host = '', port = Number(process.env.PGPORT || 5432), user = '', password = '' } = config;
  const proxy = await startProxyForTest(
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
