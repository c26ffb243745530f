import { expect, it } from 'vitest';
import { buildMegabytesSchema } from '../../src/imports/csv/amounts';

const megabytesSchema = buildMegabytesSchema(undefined);

it.each([
  ['0', 0],
  ['0,00', 0],
  ['1234', 1234],
  ['850 MB', 850],
  ['1 234', 1234],
  ['1\u202F234,5', 1234],
  ["1'234", 1234],
  ['1,234.00', 1234],
  ['1.234,00', 1234],
  ['1234.567', 1234],
  ['1,234,567', 1_234_567],
  ['1.234.567', 1_234_567],
  ['1.234E+03', 1234],
  ['999.9', 999],
  ['0.125', 1],
  ['.50', 1],
  ['８５０．２５', 850],
])('reads %j as %i MB', (cell, expectedMegabytes) => {
  expect(megabytesSchema.parse(cell)).toBe(expectedMegabytes);
});

it.each(['1.234', '1,234', '850.000 MB'])('refuses %j as ambiguous', cell => {
  expect(() => megabytesSchema.parse(cell)).toThrow(
    'could mark thousands or decimals',
  );
});

it.each([
  ['point', 850],
  ['comma', 850_125],
])(
  'reads 850.125 with a decimal %s as %i MB',
  (separator, expectedMegabytes) => {
    expect(buildMegabytesSchema(separator).parse('850.125')).toBe(
      expectedMegabytes,
    );
  },
);

it.each([
  '',
  'MB',
  '.',
  'n/a',
  '-5',
  '1.2 GB',
  '85%',
  '1.2E+03',
  '1,2,3',
  '12 34',
])('refuses %j as not an amount in MB', cell => {
  expect(() => megabytesSchema.parse(cell)).toThrow('Enter an amount in MB');
});

it('refuses an amount that is too large to store', () => {
  expect(() => megabytesSchema.parse('5000000000')).toThrow(
    'from 0 to 1,000,000,000',
  );
});
