/**
 * `request` resolves to `{ status, headers, data, error, text }` for any status. `get`, `post`,
 * `put`, `patch` and `delete` resolve to `data` and throw on failure.
 */
export function createApiClient(baseUrl, token?) {
  async function request(method, path, body?, extraHeaders = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { "Content-Type": "application/json" }),
        ...extraHeaders,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const { status, headers } = response;
    const text = await response.text();
    const { data, error } = headers.get("Content-Type")?.includes("json") ? JSON.parse(text) : {};
    return { status, headers, data, error, text };
  }

  const bindMethod = (method) => async (path, body?, extraHeaders?) => {
    const { status, data, text } = await request(method, path, body, extraHeaders);
    if (status >= 400) throw new Error(`${method} ${path} returned status ${status}: ${text}`);
    return data;
  };

  return {
    request,
    get: bindMethod("GET"),
    post: bindMethod("POST"),
    put: bindMethod("PUT"),
    patch: bindMethod("PATCH"),
    delete: bindMethod("DELETE"),
  };
}
