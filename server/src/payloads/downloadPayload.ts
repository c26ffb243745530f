import { sql } from 'kysely';
import { listActionItems } from '../actions/listActionItems';
import type { AgentSession } from '../auth/Session';
import { isUnexpired } from '../certificates/validity';
import type { ServerContext } from '../context';
import { lockAgentDevice } from '../devices/lockDevices';
import { decryptBytes } from '../encryption/cipher';
import { createNotFoundError } from '../http/ApiError';
import { getFileFormat } from './fileFormats';

export interface PayloadFile {
  fileName: string;
  contentType: string;
  content: Buffer;
}

/** Returns the id of the current item that entitles the tablet to `payloadId`, or throws 404. */
export async function getPayloadItemId(
  { runAgentTransaction, clock }: ServerContext,
  session: AgentSession,
  payloadId: string,
): Promise<string> {
  const items = await runAgentTransaction(async transaction => {
    await lockAgentDevice(transaction, session);
    return listActionItems(transaction, session.deviceId, clock.now());
  });
  const item = items.find(({ payload }) => payload.id === payloadId);
  if (!item) {
    throw createNotFoundError('File');
  }
  return item.id;
}

/** Returns the file of a current item and records its first download. */
export async function downloadItemFile(
  { runAgentTransaction, clock, config }: ServerContext,
  itemId: string,
): Promise<PayloadFile> {
  const now = clock.now();
  const payload = await runAgentTransaction(transaction =>
    transaction
      .updateTable('action_items')
      .from('payloads')
      .innerJoin(
        'payload_files',
        'payload_files.file_path',
        'payloads.file_path',
      )
      .set({ downloaded_at: sql`coalesce(downloaded_at, ${now})` })
      .whereRef('payloads.id', '=', 'action_items.payload_id')
      .where('action_items.id', '=', itemId)
      .where('state', '<>', 'cancelled')
      .where(isUnexpired('payloads', now))
      .returning(['platform', 'type', 'file_name', 'encrypted_content'])
      .executeTakeFirstOrThrow(() => createNotFoundError('File')),
  );
  return {
    fileName: payload.file_name,
    contentType: getFileFormat(payload).contentType,
    content: decryptBytes(config.encryptionKey, payload.encrypted_content),
  };
}

export async function downloadPayload(
  context: ServerContext,
  session: AgentSession,
  payloadId: string,
): Promise<PayloadFile> {
  const itemId = await getPayloadItemId(context, session, payloadId);
  return downloadItemFile(context, itemId);
}
