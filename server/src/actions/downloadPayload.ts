import { sql } from 'kysely';
import type { AgentSession } from '../auth/Session';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { runAgentWrite } from '../deviceState/agentWrite';
import { getDeviceView } from '../deviceState/deviceView';
import { reconcileStaleDevices } from '../deviceState/reconciliationQueue';
import { decryptBytes } from '../encryption/cipher';
import { ApiError, createNotFoundError } from '../http/ApiError';
import { getFileFormat } from '../payloads/fileFormats';

export interface PayloadFile {
  fileName: string;
  contentType: string;
  content: Buffer;
}

/** A lost tablet that is still enrolled must not receive the credentials that were rotated because of it. */
async function assertNotLost(db: Database, deviceId: string): Promise<void> {
  const asset = await db
    .selectFrom('assets')
    .select('asset_state')
    .where('device_id', '=', deviceId)
    .executeTakeFirst();
  if (asset?.asset_state === 'lost') {
    throw new ApiError(
      'forbidden',
      'This tablet was reported lost. Ask your IT administrator to mark it as found.',
    );
  }
}

/** Returns the id of the current item that entitles the tablet to `payloadId`, or throws 404. */
export async function getPayloadItemId(
  context: ServerContext,
  session: AgentSession,
  payloadId: string,
): Promise<string> {
  const { action_items } = await runAgentWrite(
    context,
    session,
    ({ transaction }) => getDeviceView(transaction, session.deviceId),
  );
  const item = action_items.find(({ payload }) => payload.id === payloadId);
  if (!item) {
    throw createNotFoundError('File');
  }
  await assertNotLost(context.agentDb, session.deviceId);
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
