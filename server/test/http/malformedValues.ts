import fc from 'fast-check';
import { encodeCursor } from '../support/validRequests';

const NIL_ID = '00000000-0000-0000-0000-000000000000';

const TEXTS = [
  '',
  ' ',
  '\0',
  'nul\0in the text',
  '\ud800',
  'lone \udfff surrogate',
  '\uffff',
  '\u0301',
  'line\r\nbreak',
  '\\',
  '＼',
  '%_',
  `'"`,
  '<&]]>',
  '{a,b}',
  '__proto__',
  'ß'.repeat(60),
  'İ'.repeat(100),
  '😀'.repeat(30),
  'x'.repeat(5000),
];
const NUMBERS = [
  0,
  -1,
  0.5,
  2 ** 15,
  2 ** 31 - 1,
  2 ** 31,
  -(2 ** 31) - 1,
  2 ** 53,
  2 ** 63,
  Number.MAX_VALUE,
  Number.MIN_VALUE,
  'NaN',
  'Infinity',
  '1e999',
];
const IDS = [
  NIL_ID,
  'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF',
  `${NIL_ID}\n`,
  `{${NIL_ID}}`,
  NIL_ID.slice(1),
];
const DATES = [
  '0000-01-01',
  '1970-01-01',
  '2027-02-29',
  '2027-13-01',
  '9998-12-31',
  '9999-12-31',
  '+275760-09-13',
];
const TIMES = [
  '',
  'T00:00:00+23:59',
  'T23:59:59.999999999-23:59',
  'T23:59:60Z',
  'T24:00:00Z',
];
const OTHER_TYPES = [undefined, null, true, [], [null], [[]], {}];

const textArbitrary = fc.oneof(
  fc.constantFrom(...TEXTS),
  fc.string({ unit: 'binary' }),
);
const scalarArbitrary = fc.oneof(
  { arbitrary: textArbitrary, weight: 3 },
  { arbitrary: fc.constantFrom(...NUMBERS), weight: 2 },
  fc.constantFrom(...IDS),
  fc
    .tuple(fc.constantFrom(...DATES), fc.constantFrom(...TIMES))
    .map(parts => parts.join('')),
);

/** Correctly encoded, so that the sort key inside is what the server has to refuse. */
export const cursorArbitrary = fc
  .oneof(scalarArbitrary, fc.tuple(scalarArbitrary, fc.constantFrom(...IDS)))
  .map(encodeCursor);

export const valueArbitrary = fc.oneof(
  { arbitrary: scalarArbitrary, weight: 6 },
  fc.constantFrom(...OTHER_TYPES),
);

/** Every field gets each of these, whatever the seed. */
export const REQUIRED_VALUES = [
  'nul\0in the text',
  'lone \udfff surrogate',
  2 ** 31,
  null,
];
