import { SECOND_MS } from '@nearhand/domain/duration';
import type { z } from 'zod';

import { type Clock, resolveWithin } from '@/lib/clock';
import type { Network } from '@/services/network';

import { createResponseError, createUnreachableError, isSessionRejection } from './api-error';

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

export interface Credentials {
  /** Rejects while the keychain is locked. */
  getToken(): Promise<string | null>;
  /** Reports that the server answered 401 to `token`. */
  reportRejectedToken(token: string | null): void;
}

export interface ApiDependencies {
  clock: Clock;
  credentials: Credentials;
  network: Network;
}

interface ApiRequest<Result> {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  body?: object;
  /** Validates the response body. Omit it for a route that answers 204. */
  schema?: z.ZodType<Result>;
  /** Sends no token. */
  isPublic?: boolean;
}

/** Rejects only with an `ApiError`. */
export type SendRequest = <Result = void>(request: ApiRequest<Result>) => Promise<Result>;

export function buildAuthorizationHeader(token: string | null): Record<string, string> {
  return token === null ? {} : { Authorization: `Bearer ${token}` };
}

export function createClient({ clock, credentials, network }: ApiDependencies): SendRequest {
  async function fetchResponse(
    { method, path, body, isPublic = false }: ApiRequest<unknown>,
    signal: AbortSignal,
  ): Promise<{ status: number; data: unknown }> {
    const token = isPublic ? null : await credentials.getToken();
    const headers = buildAuthorizationHeader(token);
    if (body !== undefined) headers['Content-Type'] = 'application/json';
    const init = { method, headers, body: JSON.stringify(body), signal };
    const response = await network.fetch(network.apiUrl + path, init);
    // Neither a 204 nor a proxy's error page has a JSON body.
    const data: unknown = await response.json().catch(() => undefined);
    if (isSessionRejection(response.status, data)) credentials.reportRejectedToken(token);
    return { status: response.status, data };
  }

  return async <Result>(request: ApiRequest<Result>) => {
    const abortController = new AbortController();
    const response = await resolveWithin(fetchResponse(request, abortController.signal), {
      clock,
      timeoutMs: REQUEST_TIMEOUT_MS,
      fallback: null,
    }).catch(() => null);

    if (response === null) {
      abortController.abort();
      throw createUnreachableError();
    }
    if (response.status >= 300) throw createResponseError(response.status, response.data);
    if (request.schema === undefined && response.status === 204) return undefined as Result;

    const parsedBody = request.schema?.safeParse(response.data);
    if (!parsedBody?.success) throw createUnreachableError();
    return parsedBody.data;
  };
}
