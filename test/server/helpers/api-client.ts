import { randomUUID } from 'node:crypto';

/** Has more decimals than an alert, so that a leak of the exact position can be searched for. */
export const SCENE = { lat: 52.520816, lon: 13.409419 };
export const NEAR_SCENE = { lat: 52.527731, lon: 13.402267 };

interface RequestOptions {
  token?: string;
  body?: unknown;
  rawBody?: string;
  headers?: Record<string, string>;
}

export async function sendRequest(
  serverUrl: string,
  method: string,
  path: string,
  options: RequestOptions = {},
) {
  const { token, body, rawBody = JSON.stringify(body), headers } = options;
  const response = await fetch(serverUrl + path, {
    method,
    body: rawBody,
    headers: {
      ...(token === undefined ? {} : { authorization: `Bearer ${token}` }),
      ...(rawBody === undefined ? {} : { 'content-type': 'application/json' }),
      ...headers,
    },
  });
  const text = await response.text();
  return {
    status: response.status,
    headers: response.headers,
    text,
    body: text && JSON.parse(text),
  };
}

type ApiResponse = Awaited<ReturnType<typeof sendRequest>>;

export function buildUpload(overrides: object = {}) {
  return { id: randomUUID(), isTest: false, ...SCENE, accuracyM: 12, country: 'DE', ...overrides };
}

/** For example `{ 201: 1, 429: 4 }`. */
export function countStatuses(responses: ApiResponse[]) {
  const counts: Record<number, number> = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

export function runInParallel<Result>(count: number, run: (index: number) => Promise<Result>) {
  return Promise.all(Array.from({ length: count }, (_, index) => run(index)));
}
