import { hash, randomUUID } from 'node:crypto';
import {
  PAYLOAD_TYPE_LABELS,
  platformSchema,
  type Payload,
  type PayloadType,
} from '@tabard/contract';
import type { DatabaseTransaction } from '../db/database';
import { encryptBytes } from '../encryption/cipher';
import { buildFileName } from './fileFormats';

type PayloadSource =
  { policy_id: string; policy_version: number } | { certificate_id: string };

export interface RenderedPayload extends Omit<
  Payload,
  'id' | 'platform' | 'file_name' | 'sha256'
> {
  embedded_identity_name?: string;
  contents: Record<Payload['platform'], Buffer>;
  isSupportedOnAndroid: boolean;
}

export function buildPayloadName(type: PayloadType, subject: string): string {
  return `${PAYLOAD_TYPE_LABELS[type]} '${subject}'`;
}

/** Stores one payload and its encrypted file for each platform. */
export async function storePayload(
  transaction: DatabaseTransaction,
  encryptionKey: Buffer,
  source: PayloadSource & { org_id: string },
  { contents, isSupportedOnAndroid, ...payload }: RenderedPayload,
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
        is_supported: platform === 'ios' || isSupportedOnAndroid,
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
  source: PayloadSource,
): Promise<void> {
  await transaction
    .deleteFrom('payload_files')
    .using('payloads')
    .whereRef('payloads.file_path', '=', 'payload_files.file_path')
    .where(eb => eb.and(source))
    .execute();
}
