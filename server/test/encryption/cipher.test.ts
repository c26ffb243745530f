import { randomBytes } from 'node:crypto';
import { expect, it } from 'vitest';
import { decryptBytes, encryptBytes } from '../../src/encryption/cipher';

const key = randomBytes(32);
const plaintext = Buffer.from('Wi-Fi password for Süd');

it.each([0, 1, 100_000])('decrypts %i bytes to the original', byteCount => {
  const bytes = randomBytes(byteCount);

  const decryptedBytes = decryptBytes(key, encryptBytes(key, bytes));

  expect(decryptedBytes.equals(bytes)).toBe(true);
});

it('does not contain the plaintext', () => {
  expect(encryptBytes(key, plaintext).includes(plaintext)).toBe(false);
});

it('encrypts the same plaintext differently each time', () => {
  expect(encryptBytes(key, plaintext)).not.toEqual(
    encryptBytes(key, plaintext),
  );
});

it('refuses another key', () => {
  const encryptedBytes = encryptBytes(key, plaintext);

  expect(() => decryptBytes(randomBytes(32), encryptedBytes)).toThrow(
    'unable to authenticate',
  );
});

it('refuses a change to any one byte', () => {
  const encryptedBytes = encryptBytes(key, plaintext);

  for (const index of encryptedBytes.keys()) {
    const tamperedBytes = Buffer.from(encryptedBytes);
    tamperedBytes[index] ^= 1;

    expect(() => decryptBytes(key, tamperedBytes)).toThrow(
      'unable to authenticate',
    );
  }
});

it('refuses truncated bytes', () => {
  const truncatedBytes = encryptBytes(key, plaintext).subarray(0, -1);

  expect(() => decryptBytes(key, truncatedBytes)).toThrow(
    'unable to authenticate',
  );
});
