import {
  androidProfileSchema,
  type AndroidProfile,
  type Payload,
} from '@tabard/contract';
import type { ApiClient } from '../api/client';
import { createDownloadUrl, downloadPayloadFile } from '../api/payloads';
import type { FileDownloader } from '../services/FileDownloader';

/** A verified payload, in the form that its installer takes. It can hold secrets. */
export type PayloadContent =
  | { type: 'apple_profile'; url: string }
  | { type: 'certificate_file'; path: string }
  | AndroidProfile
  // Android settings that only a newer app understands.
  | { type: 'unknown' };

interface DownloadContext {
  api: ApiClient;
  fileDownloader: FileDownloader;
}

/**
 * Resolves to null when the file does not match `payload.sha256`.
 * Only a `certificate_file` stays on disk, and the caller deletes it.
 */
export async function downloadPayload(
  context: DownloadContext,
  payload: Payload,
): Promise<PayloadContent | null> {
  const { api, fileDownloader } = context;
  const path = await downloadPayloadFile(api, fileDownloader, payload);
  let content: PayloadContent | null = null;
  try {
    if ((await fileDownloader.computeSha256(path)) === payload.sha256) {
      content = await readContent(context, payload, path);
    }
    return content;
  } finally {
    if (content?.type !== 'certificate_file') {
      await fileDownloader.deleteFile(path);
    }
  }
}

async function readContent(
  { api, fileDownloader }: DownloadContext,
  payload: Payload,
  path: string,
): Promise<PayloadContent> {
  if (payload.platform === 'ios') {
    // The browser cannot send the bearer token, so it gets a short-lived URL of the same bytes.
    const { url } = await createDownloadUrl(api, payload.id);
    return { type: 'apple_profile', url };
  }
  if (payload.kind === 'certificate') {
    return { type: 'certificate_file', path };
  }
  const settings = JSON.parse(await fileDownloader.readTextFile(path));
  return androidProfileSchema.safeParse(settings).data ?? { type: 'unknown' };
}
