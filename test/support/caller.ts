import { fillPath } from '@chatpace/contract';

/** Calls the server over HTTP, as the holder of `token` or as a visitor. */
export function callerOf(serverUrl, token = undefined) {
  const headers = token ? { authorization: `Bearer ${token}` } : {};

  /** Resolves to `{ status, body, code }`, whatever the status. */
  async function attempt(endpoint, { params, query = {}, body } = {}) {
    const search = new URLSearchParams(Object.entries(query).filter(([, value]) => value !== undefined));
    const json = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${serverUrl}${fillPath(endpoint.path, params)}?${search}`, {
      method: endpoint.method,
      headers: { ...headers, ...(json && { 'content-type': 'application/json' }) },
      body: json ? JSON.stringify(body) : body,
    });
    const answer = await response.json();
    return { status: response.status, body: answer, code: answer.error?.code };
  }

  return {
    attempt,
    /** Resolves to the answer, and throws on a refusal. */
    async call(endpoint, input = undefined) {
      const { status, body } = await attempt(endpoint, input);
      if (status >= 400) throw new Error(`${endpoint.method} ${endpoint.path}: ${status} ${JSON.stringify(body)}`);
      return body;
    },
    /** For what is not JSON: pages and photos. */
    fetch: (path, init = {}) =>
      fetch(serverUrl + path, { redirect: 'manual', ...init, headers: { ...headers, ...init.headers } }),
  };
}
