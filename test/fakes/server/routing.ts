import { type ErrorCode, isErrorCode } from '@nearhand/domain/contract/errors';
import { idSchema } from '@nearhand/domain/contract/fields';
import type { z } from 'zod';

import type { State, StoredUser } from './state';

export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly headers: Record<string, string>;

  constructor(code: ErrorCode, headers: Record<string, string> = {}) {
    super(code);
    this.code = code;
    this.headers = headers;
  }
}

export interface PublicRequest {
  state: State;
  body: unknown;
}

export interface UserRequest extends PublicRequest {
  user: StoredUser;
  token: string;
  /** The values of the path's `:id` segments, in order. */
  pathIds: string[];
  signal?: AbortSignal | null;
}

/** Handlers keyed by method and path pattern, such as `GET /incidents/:id`. */
export type Routes<RouteRequest> = Record<string, (request: RouteRequest) => Response>;

export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const code = result.error.issues.map(({ message }) => message).find(isErrorCode);
  throw new ApiError(code ?? 'invalid_input');
}

/** Finds the route for `requestLine`, which is a method and a path such as `GET /me`. */
export function matchRoute<RouteRequest>(routes: Routes<RouteRequest>, requestLine: string) {
  for (const [pattern, handler] of Object.entries(routes)) {
    const match = new RegExp(`^${pattern.replaceAll(':id', '([^/]+)')}$`).exec(requestLine);
    if (match) {
      return { handler, parsePathIds: () => match.slice(1).map((id) => parseInput(idSchema, id)) };
    }
  }
  return undefined;
}

export function replyJson(body: unknown, status = 200, headers = {}): Response {
  return new Response(JSON.stringify(body), {
    status,
    headers: { 'content-type': 'application/json; charset=utf-8', ...headers },
  });
}

export function replyNoContent(): Response {
  return new Response(null, { status: 204 });
}
