export interface Reply<Body> {
  status: number;
  headers: Headers;
  body: Body;
}

export type ApiClient = ReturnType<typeof apiClient>;

/** Calls the API at `serverUrl` with paths such as `/feed`. No status makes it throw. */
export function apiClient(serverUrl: string, headers: Record<string, string> = {}) {
  const method =
    (name: string) =>
    async <Body = any>(path: string, body?: unknown): Promise<Reply<Body>> => {
      const response = await fetch(`${serverUrl}/api/v1${path}`, {
        method: name,
        headers: body === undefined ? headers : { 'content-type': 'application/json', ...headers },
        body: JSON.stringify(body),
      });
      const text = await response.text();
      return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
    };
  return {
    get: method('GET'),
    post: method('POST'),
    put: method('PUT'),
    patch: method('PATCH'),
    delete: method('DELETE'),
  };
}

export function bearer(accessToken: string): Record<string, string> {
  return { authorization: `Bearer ${accessToken}` };
}
