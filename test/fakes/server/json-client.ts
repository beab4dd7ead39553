export type Fetch = (url: string | URL, init?: RequestInit) => Promise<Response>;

export interface JsonResponse {
  status: number;
  headers: Headers;
  /** The parsed JSON, or undefined for an empty body. */
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- tests assert on the shape.
  body: any;
}

export type SendRequest = (method: string, path: string, body?: unknown) => Promise<JsonResponse>;

/** A JSON client for the API at `baseUrl`, signed in if `token` is given. */
export function createJsonClient(fetch: Fetch, baseUrl: string, token?: string): SendRequest {
  return async (method, path, body) => {
    const response = await fetch(`${baseUrl}${path}`, {
      method,
      headers: {
        ...(token !== undefined && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    const { status, headers } = response;
    return { status, headers, body: text === '' ? undefined : JSON.parse(text) };
  };
}
