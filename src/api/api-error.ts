import { type ErrorBody, errorBodySchema } from '@nearhand/domain/contract/errors';

/** A request that failed. `status` is null when no response arrived. */
export class ApiError extends Error {
  readonly status: number | null;
  readonly code: string;

  constructor(status: number | null, { code, message }: ErrorBody) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
  }
}

export function createUnreachableError(): ApiError {
  return new ApiError(null, { code: 'unreachable', message: 'No response from the server.' });
}

/** A body that is not in the server's error format came from a proxy or a captive portal. */
export function createResponseError(status: number, body: unknown): ApiError {
  const parsedBody = errorBodySchema.safeParse(body);
  return parsedBody.success ? new ApiError(status, parsedBody.data) : createUnreachableError();
}

/** Whether the server rejected the request with a 4xx status, so that a retry cannot succeed. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status !== null && error.status < 500;
}

/** The `catch` handler of a delete request, for which a 404 means that the goal is already met. */
export function ignoreNotFound(error: unknown): void {
  if (!isNotFound(error)) throw error;
}

export function isNotFound(error: unknown): boolean {
  return error instanceof ApiError && error.status === 404;
}

/** A 401 from a proxy must not sign the user out, so the body is checked too. */
export function isSessionRejection(status: number, body: unknown): boolean {
  return status === 401 && createResponseError(status, body).code === 'unauthorized';
}
