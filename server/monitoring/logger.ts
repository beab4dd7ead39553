import { type LevelWithSilent, type Logger, pino } from 'pino';

const MAX_CAUSE_DEPTH = 3;
/** A symbolic code such as ECONNRESET, or a SQLSTATE. */
const ERROR_CODE = /^([A-Z_]{3,40}|[0-9A-Z]{5})$/;

interface LoggedError {
  type: string;
  code?: string;
  frames?: string[];
  cause?: LoggedError;
}

/**
 * Keeps an allowlist of fields. The message is dropped: the database driver, the mail server and
 * the gateways all quote their input, which holds coordinates, addresses and phone numbers.
 */
function serializeError(error: unknown, depth = 0): LoggedError {
  if (typeof error !== 'object' || error === null) return { type: typeof error };
  const { code, message, stack, cause } = error as NodeJS.ErrnoException;
  return {
    type: error.constructor?.name,
    code: typeof code === 'string' && ERROR_CODE.test(code) ? code : undefined,
    frames:
      String(stack)
        .replace(message, '')
        .match(/(?<=^ {4}at ).+/gm) ?? undefined,
    cause: cause && depth < MAX_CAUSE_DEPTH ? serializeError(cause, depth + 1) : undefined,
  };
}

export function createLogger(level: LevelWithSilent): Logger {
  return pino({
    level,
    serializers: { err: serializeError },
    // Fastify attaches the request, with its URL and IP address, to its own warnings.
    redact: { paths: ['req'], remove: true },
  });
}
