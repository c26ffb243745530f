import { expect, it } from 'vitest';
import { deviceTargetSchema, MAX_TARGET_DEVICE_IDS } from '../src';

const DEVICE_ID = '5f0c2d1e-8a47-4b6c-9d3e-7f1a2b3c4d5e';

it.each([
  ['device ids', { device_ids: [DEVICE_ID] }],
  ['a filter', { filter: { compliance: 'pending' } }],
  ['an empty filter', { filter: {} }],
])('accepts a target with %s', (_description, target) => {
  expect(deviceTargetSchema.parse(target)).toEqual(target);
});

it.each([
  ['neither ids nor a filter', {}],
  ['both ids and a filter', { device_ids: [DEVICE_ID], filter: {} }],
  ['no ids', { device_ids: [] }],
  [
    'too many ids',
    { device_ids: Array(MAX_TARGET_DEVICE_IDS + 1).fill(DEVICE_ID) },
  ],
  ['a misspelt filter key', { filter: { complience: 'pending' } }],
])('refuses a target with %s', (_description, target) => {
  expect(deviceTargetSchema.safeParse(target).success).toBe(false);
});
