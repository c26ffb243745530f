import { randomBytes } from 'node:crypto';
import { expect, it } from 'vitest';
import { verifyEncryptionKey } from '../../src/encryption/keys';
import { createTestServer } from '../support/createTestServer';

it('still accepts the first key after refusing another', async () => {
  const { db, config } = (await createTestServer()).context;

  await expect(verifyEncryptionKey(db, randomBytes(32))).rejects.toThrow(
    'ENCRYPTION_KEY is not the key',
  );

  await expect(
    verifyEncryptionKey(db, config.encryptionKey),
  ).resolves.toBeUndefined();
});
