import { hash, randomUUID } from 'node:crypto';
import { platformSchema } from '@tabard/contract';
import type { DatabaseTransaction } from '../db/database';
import { encryptBytes } from '../encryption/cipher';
import { buildFileName } from './fileFormats';
import type { RenderedPayload } from './renderPayloads';

type PayloadSource =
  | { org_id: string; policy_id: string; policy_version: number }
  | { org_id: string; certificate_id: string; expires_at: string };

/** Stores one payload and its encrypted file for each platform. */
export async function storePayload(
  transaction: DatabaseTransaction,
  encryptionKey: Buffer,
  source: PayloadSource,
  { contents, ...payload }: RenderedPayload,
): Promise<void> {
  for (const platform of platformSchema.options) {
    const id = randomUUID();
    const fileName = buildFileName({ ...payload, platform });
    const filePath = `${id}/${fileName}`;
    await transaction
      .insertInto('payload_files')
      .values({
        file_path: filePath,
        encrypted_content: encryptBytes(encryptionKey, contents[platform]),
      })
      .execute();
    await transaction
      .insertInto('payloads')
      .values({
        ...source,
        ...payload,
        id,
        platform,
        file_name: fileName,
        file_path: filePath,
        sha256: hash('sha256', contents[platform]),
      })
      .execute();
  }
}

/** Deletes the files, which hold secrets. Their payload rows stay for the items that name them. */
export async function deletePayloadFiles(
  transaction: DatabaseTransaction,
  sourceColumn: 'policy_id' | 'certificate_id',
  sourceId: string,
): Promise<void> {
  await transaction
    .deleteFrom('payload_files')
    .using('payloads')
    .whereRef('payloads.file_path', '=', 'payload_files.file_path')
    .where(sourceColumn, '=', sourceId)
    .execute();
}
