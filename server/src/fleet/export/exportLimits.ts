import { ApiError } from '../../http/ApiError';
import { MINUTE_MS } from '../../time';
import type { ExportFile } from './exportDevices';

// An export holds a pooled database connection until its client has read the whole file.
const MAX_CONCURRENT_EXPORTS = 4;
const EXPORT_TIMEOUT_MS = 10 * MINUTE_MS;
export const EXPORT_IDLE_TIMEOUT_MS = MINUTE_MS;

type ExportLimiter = (
  startExport: () => Promise<ExportFile>,
) => Promise<ExportFile>;

/** The limiter throws 429 past `MAX_CONCURRENT_EXPORTS`, and aborts an export after `EXPORT_TIMEOUT_MS`. */
export function createExportLimiter(): ExportLimiter {
  let activeCount = 0;
  return async startExport => {
    if (activeCount >= MAX_CONCURRENT_EXPORTS) {
      throw new ApiError(
        'rate_limited',
        'Other exports are still running. Try again in a minute.',
      );
    }
    activeCount += 1;
    const file = await startExport().catch((error: unknown) => {
      activeCount -= 1;
      throw error;
    });
    const timer = setTimeout(() => {
      file.content.destroy(
        new Error(`The export exceeded ${EXPORT_TIMEOUT_MS} ms`),
      );
    }, EXPORT_TIMEOUT_MS);
    file.content.once('close', () => {
      clearTimeout(timer);
      activeCount -= 1;
    });
    return file;
  };
}
