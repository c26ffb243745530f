import { tokenPairSchema, type TokenPair } from '@tabard/contract';
import { onlineManager } from '@tanstack/react-query';
import axios, { type AxiosError, type AxiosInstance } from 'axios';
import { ApiError, convertToApiError } from './ApiError';
import { parseBody } from './responses';

/** For console writes and exports that can cover a whole fleet. */
export const BULK_REQUEST_TIMEOUT_MS = 120_000;

const LOCK_WAIT_TIMEOUT_FACTOR = 3;

/** Rejects only with `ApiError`. */
export type ApiClient = AxiosInstance;

interface ClientOptions {
  serverUrl: string;
  timeoutMs: number;
  /** Aborting it rejects every current and later request. */
  signal?: AbortSignal;
}

interface AuthenticatedClientOptions extends ClientOptions {
  tokens: TokenPair;
  onTokensRefreshed?(tokens: TokenPair): void;
  /** Called with each final error. `unauthorized` is final only after a token refresh. */
  onError?(error: ApiError): void;
}

/** For an agent request that locks its device row, which a fleet-wide write can hold for about 40 s. */
export function getLockWaitTimeoutMs(api: ApiClient): number {
  return Number(api.defaults.timeout) * LOCK_WAIT_TIMEOUT_FACTOR;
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

  /** `timeout` is that of the refused request, because both wait for the server's connection pool. */
  async function refreshTokens(timeout?: number): Promise<void> {
    try {
      const response = await anonymousClient.post(
        '/auth/refresh',
        { refresh_token: tokens.refresh_token },
        { timeout },
      );
      tokens = parseBody(tokenPairSchema, response);
      options.onTokensRefreshed?.(tokens);
    } finally {
      pendingRefresh = null;
    }
  }

  client.interceptors.request.use(config => {
    config.headers.setAuthorization(getAuthorization());
    return config;
  });

  client.interceptors.response.use(null, async (error: AxiosError) => {
    const { config } = error;
    const apiError = convertToApiError(error);
    if (apiError.code !== 'unauthorized' || !config) {
      throw apiError;
    }
    // A slow request can be refused for a token that has been replaced since it was sent.
    if (config.headers.Authorization === getAuthorization()) {
      pendingRefresh ??= refreshTokens(config.timeout);
    }
    await pendingRefresh;
    config.headers.setAuthorization(getAuthorization());
    return anonymousClient.request(config);
  });

  client.interceptors.response.use(null, (error: ApiError) => {
    options.onError?.(error);
    throw error;
  });

  return client;
}
