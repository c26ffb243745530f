import { expect, it } from 'vitest';
import { formatEnrollmentLink, parseEnrollmentLink } from '../src';

it('parses a formatted link whose server has a port and a path', () => {
  const link = {
    serverUrl: 'https://mdm.example.com:8443/r&d',
    code: 'ABCD2345',
  };

  expect(parseEnrollmentLink(formatEnrollmentLink(link))).toEqual(link);
});

it('converts the code to upper case', () => {
  const link = parseEnrollmentLink(
    'tabard://enroll?code=abcd2345&server=https://mdm.example.com',
  );

  expect(link?.code).toBe('ABCD2345');
});

it.each([
  'ABCD2345',
  'https://example.com/enroll?server=https://mdm.example.com&code=ABCD2345',
  'tabard://enroll?code=ABCD2345',
  'tabard://enroll?server=https://mdm.example.com',
])('returns null for %s', text => {
  expect(parseEnrollmentLink(text)).toBeNull();
});

it('reads a code that is written with its hyphen', () => {
  const link = parseEnrollmentLink(
    'tabard://enroll?server=https%3A%2F%2Ftabard.example.com&code=MDY4-WRA7',
  );

  expect(link?.code).toBe('MDY4WRA7');
});
