export interface ApiRequestOptions {
  token?: string;
  body?: unknown;
  headers?: Record<string, string>;
}

/** Returns the parsed JSON body, or undefined for 204. Throws unless the status is 2xx. */
export async function requestApi<Result>(
  method: string,
  url: string,
  { token, body, headers }: ApiRequestOptions = {},
): Promise<Result> {
  const response = await fetch(url, {
    method,
    headers: {
      'content-type': 'application/json',
      // A pooled connection can be closed by the server just as it is reused.
      connection: 'close',
      ...(token && { authorization: `Bearer ${token}` }),
      ...headers,
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${url}: ${response.status} ${text}`);
  }
  return text ? JSON.parse(text) : (undefined as Result);
}
