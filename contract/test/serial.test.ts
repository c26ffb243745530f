import { expect, it } from 'vitest';
import { isPlaceholderSerial } from '../src';

it.each([
  'unknown',
  ' Unknown ',
  '0123456789abcdef',
  '',
  '00000000-0000-0000-0000-000000000000',
])('treats "%s" as a placeholder', serial => {
  expect(isPlaceholderSerial(serial)).toBe(true);
});

it.each(['TB7K2Q01', 'dd96dec43fb81c97', '00000001'])(
  'accepts "%s"',
  serial => {
    expect(isPlaceholderSerial(serial)).toBe(false);
  },
);
