import { exitWithError, OperatorError } from '@tabard/server/src/OperatorError';
import axios from 'axios';
import { API_PROXY_PATH, createApiProxy } from './stack/createApiProxy';
import { createPreviewConfig } from './stack/createPreviewConfig';
import { DEFAULT_PORTS, formatLoopbackUrl, resolvePort } from './stack/ports';
import { servePreview } from './stack/servePreview';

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
  const proxy = createApiProxy(serverUrl);
  await servePreview(
    { ...createPreviewConfig(previewUrl + API_PROXY_PATH), server: { proxy } },
    previewPort,
  );
  console.log(
    `Open ${previewUrl} to use the server at ${serverUrl}. Each browser tab is one tablet.`,
  );
}

await main().catch(exitWithError);
