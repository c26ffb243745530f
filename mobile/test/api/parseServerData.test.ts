import * as z from 'zod';
import { parseServerData } from '../../src/api/parseServerData';

const stateSchema = z.enum(['queued', 'done']);
const schema = z.object({
  items: z.array(z.object({ state: stateSchema.nullable() })),
  counts: z.record(stateSchema, z.int()),
  interval_min: z.int().min(5).max(240),
});
const VALID_JSON = {
  items: [{ state: 'done' }],
  counts: { queued: 0, done: 1 },
  interval_min: 5,
};

it.each([
  ['an unknown enum value', { items: [{ state: 'paused' }] }],
  ['an unknown record key', { counts: { queued: 0, done: 1, paused: 2 } }],
  ['a number below the known range', { interval_min: 1 }],
  ['a number above the known range', { interval_min: 1440 }],
])('passes %s through', (_description, fields) => {
  const json = { ...VALID_JSON, ...fields };

  expect(parseServerData(schema, json).data).toEqual(json);
});

it.each([
  ['a missing enum value', { items: [{}] }],
  ['a value of another type', { interval_min: '5' }],
  [
    'an invalid value beside an unknown enum value',
    { items: [{ state: 'paused' }], counts: null },
  ],
])('refuses %s', (_description, fields) => {
  const json = { ...VALID_JSON, ...fields };

  expect(parseServerData(schema, json).success).toBe(false);
});
