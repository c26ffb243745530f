import { hkdfSync } from 'node:crypto';
import type { Database } from '../db/database';
import { OperatorError } from '../OperatorError';

/** Each purpose has its own 32-byte key, so that no output of one is valid for another. */
export function deriveKey(
  encryptionKey: Buffer,
  purpose: 'storage' | 'download-url' | 'fingerprint',
): Buffer {
  return Buffer.from(hkdfSync('sha256', encryptionKey, '', purpose, 32));
}

/** The first start stores the key's fingerprint. Every later start must match it. */
export async function verifyEncryptionKey(
  db: Database,
  encryptionKey: Buffer,
): Promise<void> {
  const fingerprint = deriveKey(encryptionKey, 'fingerprint');
  await db
    .insertInto('encryption_key_check')
    .values({ fingerprint })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  const storedCheck = await db
    .selectFrom('encryption_key_check')
    .select('fingerprint')
    .executeTakeFirstOrThrow();
  if (!storedCheck.fingerprint.equals(fingerprint)) {
    throw new OperatorError(
      'ENCRYPTION_KEY is not the key that this database was created with',
    );
  }
}
