import { exitWithError, OperatorError } from '@tabard/server/src/OperatorError';
import axios from 'axios';
import { createPreviewConfig } from './stack/createPreviewConfig';
import { DEFAULT_PORTS, formatLoopbackUrl, resolvePort } from './stack/ports';
import { servePreview } from './stack/servePreview';

// The production server sends no CORS headers, so the browser reaches it through the preview's origin.
const PROXY_PATH = '/api';

async function assertServerHealthy(serverUrl: string): Promise<void> {
  await axios.get('/health', { baseURL: serverUrl }).catch((error: Error) => {
    throw new OperatorError(
      `GET /health failed at ${serverUrl}: ${error.message}. Run "npm start" first, or set SERVER_URL.`,
      { cause: error },
    );
  });
}

async function main(): Promise<void> {
  const serverUrl =
    process.env.SERVER_URL || formatLoopbackUrl(DEFAULT_PORTS.server);
  await assertServerHealthy(serverUrl);
  const previewPort = await resolvePort('PREVIEW_PORT', DEFAULT_PORTS.preview);
  const previewUrl = formatLoopbackUrl(previewPort);
  const proxy = {
    [PROXY_PATH]: {
      target: serverUrl,
      changeOrigin: true,
      rewrite: (path: string) => path.slice(PROXY_PATH.length),
    },
  };
  await servePreview(
    { ...createPreviewConfig(previewUrl + PROXY_PATH), server: { proxy } },
    previewPort,
  );
  console.log(
    `Open ${previewUrl} to use the server at ${serverUrl}. Each browser tab is one tablet.`,
  );
}

await main().catch(exitWithError);
