/** Sends requests to the app in process. Every method resolves to `{status, data, headers, bytes}`. */
export class TestClient {
  /** `server` is `{app, context, clock}`. Without `tokens` the client is anonymous. */
  constructor(server, tokens = null) {
    this.server = server;
    this.tokens = tokens;
  }

  async request(method, url, body) {
    const response = await this.server.app.inject({
      method,
      url,
      body,
      headers: this.tokens
        ? { authorization: `Bearer ${this.tokens.access_token}` }
        : {},
    });
    const isJson =
      response.headers['content-type']?.startsWith('application/json');
    return {
      status: response.statusCode,
      data: isJson ? response.json() : response.body,
      headers: response.headers,
      bytes: response.rawPayload,
    };
  }

  get(url, query) {
    return this.request(
      'GET',
      query ? `${url}?${new URLSearchParams(query)}` : url,
    );
  }

  post(url, body) {
    return this.request('POST', url, body);
  }

  put(url, body) {
    return this.request('PUT', url, body);
  }

  patch(url, body) {
    return this.request('PATCH', url, body);
  }

  delete(url) {
    return this.request('DELETE', url);
  }

  /** Needed after the clock has advanced past the access token's hour. */
  async refreshTokens() {
    this.tokens = await getData(
      this.post('/auth/refresh', { refresh_token: this.tokens.refresh_token }),
    );
  }
}

/** Returns the body of a request that arranges a test, and throws when that request fails. */
export async function getData(pendingResponse) {
  const { status, data } = await pendingResponse;
  if (status >= 300) {
    throw new Error(
      `Expected status 2xx, got ${status}: ${JSON.stringify(data)}`,
    );
  }
  return data;
}
