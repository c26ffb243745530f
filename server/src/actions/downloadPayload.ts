import { sql } from 'kysely';
import type { AgentSession } from '../auth/Session';
import type { ServerContext } from '../context';
import { runAgentWrite } from '../deviceState/agentWrite';
import { listActionItems } from '../deviceState/deviceView';
import { reconcileStaleDevices } from '../deviceState/reconciliationQueue';
import { decryptBytes } from '../encryption/cipher';
import { createNotFoundError } from '../http/ApiError';
import { getFileFormat } from '../payloads/fileFormats';

export interface PayloadFile {
  fileName: string;
  contentType: string;
  content: Buffer;
}

/** Returns the id of the current item that entitles the tablet to `payloadId`, or throws 404. */
export async function getPayloadItemId(
  context: ServerContext,
  session: AgentSession,
  payloadId: string,
): Promise<string> {
  const items = await runAgentWrite(context, session, ({ transaction }) =>
    listActionItems(transaction, session.deviceId),
  );
  const item = items.find(({ payload }) => payload.id === payloadId);
  if (!item) {
    throw createNotFoundError('File');
  }
  return item.id;
}

/** Returns the file of a current item and records its first download. */
export async function downloadItemFile(
  context: ServerContext,
  itemId: string,
): Promise<PayloadFile> {
  const { agentDb, clock, config } = context;
  const item = await agentDb
    .selectFrom('action_items')
    .select('device_id')
    .where('id', '=', itemId)
    .executeTakeFirstOrThrow(() => createNotFoundError('File'));
  await reconcileStaleDevices(context, [item.device_id]);
  const payload = await agentDb
    .updateTable('action_items')
    .from('payloads')
    .innerJoin('payload_files', 'payload_files.file_path', 'payloads.file_path')
    .set({ downloaded_at: sql`coalesce(downloaded_at, ${clock.now()})` })
    .whereRef('payloads.id', '=', 'action_items.payload_id')
    .where('action_items.id', '=', itemId)
    .where('state', '<>', 'cancelled')

    .returning(['platform', 'type', 'file_name', 'encrypted_content'])
    .executeTakeFirstOrThrow(() => createNotFoundError('File'));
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
