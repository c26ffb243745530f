import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { deriveKey } from './keys';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Returns the nonce, the ciphertext and the authentication tag, in that order. */
export function encryptBytes(encryptionKey: Buffer, plaintext: Buffer): Buffer {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(
    ALGORITHM,
    deriveKey(encryptionKey, 'storage'),
    nonce,
  );
  return Buffer.concat([
    nonce,
    cipher.update(plaintext),
    cipher.final(),
    cipher.getAuthTag(),
  ]);
}

export function decryptBytes(
  encryptionKey: Buffer,
  encryptedBytes: Buffer,
): Buffer {
  const nonce = encryptedBytes.subarray(0, NONCE_BYTES);
  const ciphertext = encryptedBytes.subarray(NONCE_BYTES, -TAG_BYTES);
  const decipher = createDecipheriv(
    ALGORITHM,
    deriveKey(encryptionKey, 'storage'),
    nonce,
  );
  decipher.setAuthTag(encryptedBytes.subarray(-TAG_BYTES));
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]);
}
