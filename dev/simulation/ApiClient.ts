import type { LoginRequest, TokenPair } from '@tabard/contract';
import type { ServerContext } from '@tabard/server/src/context';
import type { ApiServer } from '@tabard/server/src/http/ApiServer';

type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface InProcessServer {
  app: ApiServer;
  context: ServerContext;
}

/** Calls the API in process as one member. Methods return the JSON body, and throw unless the status is 2xx. */
export class ApiClient {
  private tokens: TokenPair | null = null;
  private accessExpiryMs = 0;
  private pendingRefresh: Promise<void> | null = null;

  private constructor(private readonly server: InProcessServer) {}

  static async logIn(
    server: InProcessServer,
    { email, password }: LoginRequest,
  ): Promise<ApiClient> {
    const client = new ApiClient(server);
    await client.requestTokens('/auth/login', { email, password });
    return client;
  }

  get<Result>(url: string): Promise<Result> {
    return this.sendAuthenticatedRequest('GET', url);
  }

  post<Result>(url: string, body?: object): Promise<Result> {
    return this.sendAuthenticatedRequest('POST', url, body);
  }

  put<Result>(url: string, body: object): Promise<Result> {
    return this.sendAuthenticatedRequest('PUT', url, body);
  }

  patch<Result>(url: string, body: object): Promise<Result> {
    return this.sendAuthenticatedRequest('PATCH', url, body);
  }

  async delete(url: string): Promise<void> {
    await this.sendAuthenticatedRequest('DELETE', url);
  }

  private async requestTokens(url: string, body: object): Promise<void> {
    this.tokens = await this.sendRequest<TokenPair>('POST', url, body);
    this.accessExpiryMs =
      this.server.context.clock.now().getTime() + this.tokens.expires_in * 1000;
  }

  private async sendAuthenticatedRequest<Result>(
    method: HttpMethod,
    url: string,
    body?: object,
  ): Promise<Result> {
    if (
      this.tokens &&
      this.server.context.clock.now().getTime() >= this.accessExpiryMs
    ) {
      // A refresh replaces the access token, so concurrent requests share one.
      this.pendingRefresh ??= this.requestTokens('/auth/refresh', {
        refresh_token: this.tokens.refresh_token,
      });
      await this.pendingRefresh;
      this.pendingRefresh = null;
    }
    return this.sendRequest(method, url, body);
  }

  private async sendRequest<Result>(
    method: HttpMethod,
    url: string,
    body?: object,
  ): Promise<Result> {
    const response = await this.server.app.inject({
      method,
      url,
      body,
      headers: this.tokens
        ? { authorization: `Bearer ${this.tokens.access_token}` }
        : {},
    });
    if (response.statusCode >= 300) {
      throw new Error(
        `${method} ${url} returned ${response.statusCode}: ${response.body}`,
      );
    }
    // A 204 has no body, and callers do not read a downloaded file.
    const isJson = String(response.headers['content-type']).startsWith(
      'application/json',
    );
    return JSON.parse(isJson ? response.body : 'null');
  }
}
