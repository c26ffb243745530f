import type { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';
import { MINUTE_MS } from '../time';
import { ApiError } from './ApiError';
import type { ApiServer } from './ApiServer';

// An export holds a pooled database connection until its client has read the whole file.
const MAX_CONCURRENT_EXPORTS = 4;
const EXPORT_TIMEOUT_MS = 10 * MINUTE_MS;
const EXPORT_IDLE_TIMEOUT_MS = MINUTE_MS;

declare module 'fastify' {
  interface FastifyInstance {
    activeExportCount: number;
  }
}

export interface ExportFile {
  fileName: string;
  content: Readable;
}

export function registerCsvExports(app: ApiServer): void {
  app.decorate('activeExportCount', 0);
}

/** Throws 429 past `MAX_CONCURRENT_EXPORTS`, and aborts an export that stalls or takes too long. */
export async function sendCsvExport(
  reply: FastifyReply,
  startExport: () => Promise<ExportFile>,
): Promise<FastifyReply> {
  const { server } = reply;
  if (server.activeExportCount >= MAX_CONCURRENT_EXPORTS) {
    throw new ApiError(
      'rate_limited',
      'Other exports are still running. Try again in a minute.',
    );
  }
  server.activeExportCount += 1;
  const { fileName, content } = await startExport().catch((error: unknown) => {
    server.activeExportCount -= 1;
    throw error;
  });
  const timer = setTimeout(() => {
    content.destroy(new Error(`The export exceeded ${EXPORT_TIMEOUT_MS} ms`));
  }, EXPORT_TIMEOUT_MS);
  content.once('close', () => {
    clearTimeout(timer);
    server.activeExportCount -= 1;
  });
  reply.raw.setTimeout(EXPORT_IDLE_TIMEOUT_MS, () => reply.raw.destroy());
  return reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(content);
}
