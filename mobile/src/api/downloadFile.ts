import type {
  DownloadResult,
  FileDownloader,
} from '../services/FileDownloader';
import { ApiError, createNetworkError } from './ApiError';
import { getAccount } from './auth';
import type { ApiClient } from './client';

interface FileRequest {
  url: string;
  fileName: string;
  params?: object;
  timeout?: number;
}

const SESSION_ERROR_STATUSES = [401, 410];

/** `fileDownloader` stands in as the axios adapter, so that the client's interceptors apply. */
async function requestFile(
  api: ApiClient,
  fileDownloader: FileDownloader,
  { fileName, ...request }: FileRequest,
): Promise<DownloadResult> {
  const response = await api.request<DownloadResult>({
    ...request,
    async adapter(config) {
      const data = await fileDownloader.downloadFile({
        url: api.getUri(config),
        headers: { Authorization: String(config.headers.Authorization) },
        fileName,
        timeoutMs: Number(config.timeout),
      });
      if (config.signal?.aborted) {
        await fileDownloader.deleteFile(data.path);
      }
      return {
        data,
        status: data.statusCode,
        statusText: '',
        headers: {},
        config,
      };
    },
  });
  return response.data;
}

/** Returns the path of the file. Rejects with `ApiError`. */
export async function downloadFile(
  api: ApiClient,
  fileDownloader: FileDownloader,
  request: FileRequest,
): Promise<string> {
  let result = await requestFile(api, fileDownloader, request);
  if (SESSION_ERROR_STATUSES.includes(result.statusCode)) {
    // A failed download has no body to tell the server from a captive portal.
    // An ordinary request has one, and refreshes the token or ends the session.
    await getAccount(api);
    result = await requestFile(api, fileDownloader, request);
  }
  if (result.statusCode === 404) {
    throw new ApiError('not_found', 'This file is no longer available.');
  }
  if (result.statusCode !== 200) {
    throw new ApiError(
      'unavailable',
      'The file could not be downloaded. Try again.',
    );
  }
  if (result.contentType?.toLowerCase().includes('html')) {
    await fileDownloader.deleteFile(result.path);
    throw createNetworkError();
  }
  return result.path;
}
