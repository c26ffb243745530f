import { createHmac, timingSafeEqual } from 'node:crypto';
import type { DownloadUrl } from '@tabard/contract';
import * as z from 'zod';
import type { AgentSession } from '../auth/Session';
import type { ServerContext } from '../context';
import { deriveKey } from '../encryption/keys';
import { ApiError } from '../http/ApiError';
import { addMilliseconds, MINUTE_MS } from '../time';
import {
  downloadItemFile,
  getPayloadItemId,
  type PayloadFile,
} from './downloadPayload';

const DOWNLOAD_URL_LIFETIME_MS = 5 * MINUTE_MS;

export const signedQuerySchema = z.object({
  expires: z.coerce.number().int().describe('Unix time in milliseconds'),
  signature: z.hash('sha256'),
});

function computeSignature(
  encryptionKey: Buffer,
  itemId: string,
  expiresAtMs: number,
): Buffer {
  return createHmac('sha256', deriveKey(encryptionKey, 'download-url'))
    .update(`${itemId}:${expiresAtMs}`)
    .digest();
}

/**
 * The URL names the action item, not the payload, so it stops working when the item is cancelled.
 * Closing an enrollment cancels all of its items.
 */
export async function createDownloadUrl(
  context: ServerContext,
  session: AgentSession,
  payloadId: string,
): Promise<DownloadUrl> {
  const { config, clock } = context;
  const itemId = await getPayloadItemId(context, session, payloadId);
  const expiresAt = addMilliseconds(clock.now(), DOWNLOAD_URL_LIFETIME_MS);
  const expires = expiresAt.getTime();
  const signature = computeSignature(config.encryptionKey, itemId, expires);
  return {
    url: `${config.publicUrl}/downloads/${itemId}?expires=${expires}&signature=${signature.toString('hex')}`,
    expires_at: expiresAt.toISOString(),
  };
}

export async function downloadSignedFile(
  context: ServerContext,
  itemId: string,
  { expires, signature }: z.infer<typeof signedQuerySchema>,
): Promise<PayloadFile> {
  const isSignatureValid = timingSafeEqual(
    Buffer.from(signature, 'hex'),
    computeSignature(context.config.encryptionKey, itemId, expires),
  );
  if (!isSignatureValid || expires <= context.clock.now().getTime()) {
    throw new ApiError(
      'not_found',
      'This link is no longer valid. Open the item in Tabard again.',
    );
  }
  return downloadItemFile(context, itemId);
}
