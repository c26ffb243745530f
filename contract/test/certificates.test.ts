import { expect, it } from 'vitest';
import { newCertificateSchema } from '../src';

const LARGEST_INPUT = {
  name: 'a'.repeat(60),
  content_base64: 'A'.repeat(200_000),
};

it('accepts the longest name and the largest file', () => {
  expect(newCertificateSchema.safeParse(LARGEST_INPUT).success).toBe(true);
});

it.each([
  ['a blank name', 'name', ' '],
  ['a name of 61 characters', 'name', 'a'.repeat(61)],
  ['a control character in the name', 'name', 'Root\u0007CA'],
  ['an empty file', 'content_base64', ''],
  [
    'a file that is not base64',
    'content_base64',
    '-----BEGIN CERTIFICATE-----',
  ],
  ['a file over 150 kB', 'content_base64', 'A'.repeat(200_004)],
])('refuses %s', (_description, field, value) => {
  const { error } = newCertificateSchema.safeParse({
    ...LARGEST_INPUT,
    [field]: value,
  });

  expect(error.issues).toMatchObject([{ path: [field] }]);
});
