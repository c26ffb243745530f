import type { ProxyOptions } from 'vite';

export const API_PROXY_PATH = '/api';

/** The production server sends no CORS headers, so the browser reaches it through the preview's origin. */
export function createApiProxy(
  serverUrl: string,
): Record<string, ProxyOptions> {
  return {
    [API_PROXY_PATH]: {
      target: serverUrl,
      changeOrigin: true,
      rewrite: path => path.slice(API_PROXY_PATH.length),
    },
  };
}
