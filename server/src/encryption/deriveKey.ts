import { hkdfSync } from 'node:crypto';

/** Each purpose has its own 32-byte key, so that no output of one is valid for another. */
export function deriveKey(
  encryptionKey: Buffer,
  purpose: 'storage' | 'download-url' | 'fingerprint',
): Buffer {
  return Buffer.from(hkdfSync('sha256', encryptionKey, '', purpose, 32));
}
