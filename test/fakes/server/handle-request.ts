import { API_ERRORS } from '@nearhand/domain/contract/errors';
import { REQUEST_BODY_MAX_BYTES } from '@nearhand/domain/limits';

import { accountRoutes } from './account-routes';
import { authenticate } from './accounts';
import { alertRoutes } from './alert-routes';
import { groupRoutes } from './group-routes';
import { historyRoutes } from './history-routes';
import { incidentRoutes } from './incident-routes';
import { publicRoutes } from './public-routes';
import { responseRoutes } from './response-routes';
import { ApiError, matchRoute, replyJson } from './routing';
import type { State } from './state';

const userRoutes = {
  ...accountRoutes,
  ...alertRoutes,
  ...groupRoutes,
  ...historyRoutes,
  ...incidentRoutes,
  ...responseRoutes,
};

function parseBody(body: RequestInit['body']): unknown {
  if (!body) return undefined;
  if (typeof body !== 'string') throw new TypeError('init.body must be a JSON string.');
  if (Buffer.byteLength(body) > REQUEST_BODY_MAX_BYTES) throw new ApiError('body_too_large');
  try {
    return JSON.parse(body);
  } catch {
    throw new ApiError('invalid_input');
  }
}

function routeRequest(state: State, url: string | URL, init: RequestInit): Response {
  const requestLine = `${init.method?.toUpperCase() ?? 'GET'} ${new URL(String(url)).pathname}`;
  const publicRoute = matchRoute(publicRoutes, requestLine);
  if (publicRoute) return publicRoute.handler({ state, body: parseBody(init.body) });

  const route = matchRoute(userRoutes, requestLine);
  if (!route) throw new ApiError('not_found');
  const token = new Headers(init.headers).get('authorization')?.replace(/^Bearer /, '') ?? '';
  return route.handler({
    state,
    token,
    user: authenticate(state, token),
    pathIds: route.parsePathIds(),
    body: parseBody(init.body),
    signal: init.signal,
  });
}

export function handleRequest(state: State, url: string | URL, init: RequestInit): Response {
  try {
    return routeRequest(state, url, init);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const { status, message } = API_ERRORS[error.code];
    return replyJson({ code: error.code, message }, status, error.headers);
  }
}
