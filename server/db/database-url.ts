import type { ClientConfig } from 'pg';
import { parse, toClientConfig } from 'pg-connection-string';

import { isLoopbackHost } from '../lib/addresses';

/** Requires verified TLS unless the host is local or the URL sets `sslmode`. */
export function parseDatabaseUrl(url: string): ClientConfig {
  if (!/^postgres(ql)?:\/\//.test(url)) throw new Error('must start with postgres://');
  const options = parse(url);
  // An explicit default, because the driver would fall back on PGHOST, which may be remote.
  const host = options.host || 'localhost';
  const config = { ...toClientConfig(options), host };
  const isLocal = host.startsWith('/') || isLoopbackHost(host);
  return isLocal || options.sslmode ? config : { ...config, ssl: config.ssl || true };
}
