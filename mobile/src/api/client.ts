import { tokenPairSchema } from '@tabard/contract';
import { onlineManager } from '@tanstack/react-query';
import axios, {
  type AxiosError,
  type AxiosInstance,
  type AxiosResponse,
} from 'axios';
import * as z from 'zod';
import { ApiError, convertToApiError } from './ApiError';
import { parseBody } from './responses';

/** For console writes and exports that can cover a whole fleet. */
export const BULK_REQUEST_TIMEOUT_MS = 120_000;

// An access token is replaced this long before it expires, so that it cannot expire in transit.
const EXPIRY_MARGIN_MS = 60_000;

export const sessionTokensSchema = tokenPairSchema.extend({
  /** By the tablet's clock. Tokens that were stored without it count as expired. */
  expiresAtMs: z.number().default(0),
});
export type SessionTokens = z.infer<typeof sessionTokensSchema>;

/** Rejects only with `ApiError`. */
export type ApiClient = AxiosInstance;

interface ClientOptions {
  serverUrl: string;
  timeoutMs: number;
  /** Aborting it rejects every current and later request. */
  signal?: AbortSignal;
}

interface AuthenticatedClientOptions extends ClientOptions {
  tokens: SessionTokens;
  onTokensRefreshed?(tokens: SessionTokens): void;
  /** Called with each final error. `unauthorized` is final only after a token refresh. */
  onError?(error: ApiError): void;
}

export function parseTokens(response: AxiosResponse<unknown>): SessionTokens {
  const tokens = parseBody(tokenPairSchema, response);
  return { ...tokens, expiresAtMs: Date.now() + tokens.expires_in * 1000 };
}

function createHttpClient({
  serverUrl,
  timeoutMs,
  signal,
}: ClientOptions): AxiosInstance {
  const client = axios.create({
    baseURL: serverUrl,
    timeout: timeoutMs,
    signal,
  });
  client.interceptors.request.use(config => {
    if (!onlineManager.isOnline()) {
      throw new ApiError('network', 'You are offline. Connect and try again.');
    }
    if (config.method === 'post') {
      // The server refuses an empty body that an HTTP stack or a proxy sends with chunked encoding.
      config.data ??= {};
    }
    return config;
  });
  return client;
}

export function createAnonymousClient(options: ClientOptions): ApiClient {
  const client = createHttpClient(options);
  client.interceptors.response.use(null, error => {
    throw convertToApiError(error);
  });
  return client;
}

export function createApiClient(
  options: AuthenticatedClientOptions,
): ApiClient {
  const client = createHttpClient(options);
  const anonymousClient = createAnonymousClient(options);
  let { tokens } = options;
  let pendingRefresh: Promise<void> | null = null;

  function getAuthorization(): string {
    return `Bearer ${tokens.access_token}`;
  }

  async function requestNewTokens(): Promise<void> {
    const response = await anonymousClient.post('/auth/refresh', {
      refresh_token: tokens.refresh_token,
    });
    tokens = parseTokens(response);
    options.onTokensRefreshed?.(tokens);
  }

  /** Concurrent requests share one refresh. */
  function refreshTokens(): Promise<void> {
    pendingRefresh ??= requestNewTokens().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  client.interceptors.request.use(async config => {
    if (Date.now() >= tokens.expiresAtMs - EXPIRY_MARGIN_MS) {
      await refreshTokens();
    }
    config.headers.setAuthorization(getAuthorization());
    return config;
  });

  // The tablet's clock can be set back, so a 401 is also answered with a refresh.
  client.interceptors.response.use(null, async (error: AxiosError) => {
    const { config } = error;
    const apiError = convertToApiError(error);
    if (apiError.code !== 'unauthorized' || !config) {
      throw apiError;
    }
    // A slow request can be refused for a token that has been replaced since it was sent.
    if (config.headers.Authorization === getAuthorization()) {
      await refreshTokens();
    }
    config.headers.setAuthorization(getAuthorization());
    return anonymousClient.request(config);
  });

  client.interceptors.response.use(null, (error: ApiError) => {
    options.onError?.(error);
    throw error;
  });

  return client;
}
