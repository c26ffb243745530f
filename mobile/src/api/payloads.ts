import {
  downloadUrlSchema,
  type DownloadUrl,
  type Payload,
} from '@tabard/contract';
import type { FileDownloader } from '../services/FileDownloader';
import type { ApiClient } from './client';
import { downloadFile } from './downloadFile';
import { parseBody } from './responses';

export async function createDownloadUrl(
  api: ApiClient,
  payloadId: string,
): Promise<DownloadUrl> {
  const response = await api.post(`/payloads/${payloadId}/download-url`);
  return parseBody(downloadUrlSchema, response);
}

/** Returns the path of the file, which the caller deletes after use. */
export function downloadPayloadFile(
  api: ApiClient,
  fileDownloader: FileDownloader,
  payload: Payload,
): Promise<string> {
  return downloadFile(api, fileDownloader, {
    url: `/payloads/${payload.id}/file`,
    fileName: payload.file_name,
  });
}
