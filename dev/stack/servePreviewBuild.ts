import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build, mergeConfig, preview, type InlineConfig } from 'vite';
import { createPreviewConfig } from './createPreviewConfig';
import { formatLoopbackUrl, LOOPBACK_HOST, probePort } from './ports';

export interface ServedPreview {
  url: string;
  stop(): Promise<void>;
}

/** Builds the preview into a temporary directory and serves it on a free port. It has no default server. */
export async function servePreviewBuild(
  overrides: InlineConfig = {},
): Promise<ServedPreview> {
  // NODE_ENV selects React's build, and only the development build reports warnings.
  process.env.NODE_ENV = overrides.mode ?? 'development';
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'tabard-preview-'));
  const config = mergeConfig(createPreviewConfig(), {
    ...overrides,
    build: {
      outDir: outputDirectory,
      emptyOutDir: true,
      minify: false,
      chunkSizeWarningLimit: Infinity,
    },
  });
  await build(config);
  const port = await probePort(0);
  const server = await preview({
    ...config,
    preview: { host: LOOPBACK_HOST, port, strictPort: true },
  });
  return {
    url: formatLoopbackUrl(port),
    async stop() {
      await server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
