import { API_ERRORS, type ErrorCode } from '@nearhand/domain/contract/errors';

interface ApiErrorOptions {
  /** Replaces the default message of the code. */
  message?: string;
  retryAfterMs?: number;
  cause?: unknown;
}

/** A failure that is reported to the client as `{ code, message }`. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly retryAfterMs: number | undefined;

  constructor(code: ErrorCode, { message, retryAfterMs, cause }: ApiErrorOptions = {}) {
    super(message ?? API_ERRORS[code].message, { cause });
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}
