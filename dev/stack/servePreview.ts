import {
  createServer,
  mergeConfig,
  type InlineConfig,
  type ViteDevServer,
} from 'vite';
import { LOOPBACK_HOST } from './ports';

/** Serves the preview from its sources, with hot reload. */
export async function servePreview(
  config: InlineConfig,
  port: number,
): Promise<ViteDevServer> {
  const server = await createServer(
    mergeConfig(config, {
      server: { host: LOOPBACK_HOST, port, strictPort: true },
    }),
  );
  return server.listen();
}
