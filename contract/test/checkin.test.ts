import { expect, it } from 'vitest';
import { checkinRequestSchema, MAX_CHECKIN_BATCH_SIZE } from '../src';

const COMMAND_ID = '3f1c9a52-7b0e-4d6a-9c11-5e2f8a4b7d90';

it.each([
  ['storage_free_mb', '12,5'],
  ['storage_total_mb', 2 ** 31],
  ['battery_pct', -100],
  ['platform', 'windows'],
  ['model', 'iPad\0'],
  ['ip', 'unknown'],
])('reads an invalid %s as null', (field, value) => {
  const request = checkinRequestSchema.parse({ inventory: { [field]: value } });

  expect(request.inventory).toHaveProperty(field, null);
});

it('describes every inventory field as optional in its JSON Schema', () => {
  const { properties } = checkinRequestSchema.toJSONSchema({ io: 'input' });

  expect(properties.inventory).not.toHaveProperty('required');
});

it('drops invalid acks one by one', () => {
  const request = checkinRequestSchema.parse({
    inventory: {},
    acked_command_ids: [null, 'not-an-id', COMMAND_ID],
  });

  expect(request.acked_command_ids).toEqual([COMMAND_ID]);
});

it('refuses a batch above MAX_CHECKIN_BATCH_SIZE', () => {
  const result = checkinRequestSchema.safeParse({
    inventory: {},
    acked_command_ids: Array(MAX_CHECKIN_BATCH_SIZE + 1).fill(COMMAND_ID),
  });

  expect(result.success).toBe(false);
});
