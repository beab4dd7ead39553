import { isLoopbackHost } from '../lib/addresses';

const SUBMISSION_PORT = 587;
const IMPLICIT_TLS_PORT = 465;
const QUERY_PARAMETERS = ['requireTLS', 'ignoreTLS'];

export interface SmtpOptions {
  host: string;
  port: number;
  secure: boolean;
  requireTLS: boolean;
  ignoreTLS: boolean;
  auth?: { user: string; pass: string };
}

/** Requires TLS, implicit or by STARTTLS, unless the host is loopback. */
export function parseSmtpUrl(text: string): SmtpOptions {
  if (!/^smtps?:\/\/[^/?]/.test(text)) throw new Error('must be smtp://HOST or smtps://HOST');
  const { protocol, hostname, port, username, password, searchParams } = new URL(text);
  if ([...searchParams.keys()].some((name) => !QUERY_PARAMETERS.includes(name))) {
    throw new Error(`takes no query parameter other than ${QUERY_PARAMETERS.join(' and ')}`);
  }
  const host = hostname.replace(/^\[|\]$/g, '');
  const secure = protocol === 'smtps:';
  const requireTLS = !isLoopbackHost(host) || searchParams.get('requireTLS') === 'true';
  const ignoreTLS = searchParams.get('ignoreTLS') === 'true';
  if (requireTLS && ignoreTLS) throw new Error('ignoreTLS is allowed only for a loopback host');

  const defaultPort = secure ? IMPLICIT_TLS_PORT : SUBMISSION_PORT;
  const auth = { user: decodeURIComponent(username), pass: decodeURIComponent(password) };
  return {
    host,
    port: port === '' ? defaultPort : Number(port),
    secure,
    requireTLS,
    ignoreTLS,
    auth: username === '' ? undefined : auth,
  };
}
