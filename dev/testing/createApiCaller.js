/** Sends requests through the server's HTTP handling. Each resolves to { status, body, headers }. */
export function createApiCaller(server, token) {
  /** options go to Fastify's inject. body is a Buffer when the response is not JSON. */
  async function sendRequest(method, url, payload, options = {}) {
    const headers = { ...(token && { authorization: `Bearer ${token}` }), ...options.headers };
    const response = await server.inject({ ...options, method, url, payload, headers });
    const isJson = response.headers['content-type']?.includes('json');
    return {
      status: response.statusCode,
      body: isJson ? response.json() : response.rawPayload,
      headers: response.headers,
    };
  }

  return {
    sendRequest,
    get: (url, options) => sendRequest('GET', url, undefined, options),
    post: (url, payload, options) => sendRequest('POST', url, payload, options),
    put: (url, payload) => sendRequest('PUT', url, payload),
    patch: (url, payload) => sendRequest('PATCH', url, payload),
    delete: (url) => sendRequest('DELETE', url),
  };
}
