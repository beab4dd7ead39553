import { API_ERRORS, isErrorCode } from '@nearhand/domain/contract/errors';
import { SECOND_MS } from '@nearhand/domain/duration';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isDatabaseUnavailable } from '../db/database';
import { ApiError } from './api-error';

function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  if (isDatabaseUnavailable(error)) return new ApiError('database_unavailable');

  const issue = error.validation?.[0];
  if (issue?.message !== undefined) {
    if (isErrorCode(issue.message)) return new ApiError(issue.message);
    const field = issue.instancePath.slice(1) || error.validationContext;
    return new ApiError('invalid_input', { message: `${field}: ${issue.message}` });
  }

  if (error.statusCode === 413) return new ApiError('body_too_large');
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError('invalid_input', { message: error.message });
  }
  return new ApiError('internal_error');
}

export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, retryAfterMs } = toApiError(error);
  const { status } = API_ERRORS[code];
  if (status >= 500) request.log.error({ err: error, code }, 'Request failed');
  if (retryAfterMs !== undefined) reply.header('retry-after', Math.ceil(retryAfterMs / SECOND_MS));
  reply.code(status).send({ code, message });
}
