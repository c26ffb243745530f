import { expect, it } from 'vitest';
import { listChanges } from '../../src/audit/describeWrite';

it.each([
  [
    'a nested value',
    { wifi: { ssid: 'A', is_hidden: false } },
    { wifi: { ssid: 'B', is_hidden: false } },
    ['wifi.ssid', 'A', 'B'],
  ],
  [
    'a removed section',
    { vpn: { server: 'a' } },
    { vpn: null },
    ['vpn.server', 'a', null],
  ],
  [
    'a list',
    { groups: ['A'] },
    { groups: ['A', 'B'] },
    ['groups', 'A', 'A, B'],
  ],
  ['a zero', { limit: null }, { limit: 0 }, ['limit', null, '0']],
  ['a new record', null, { name: 'A', groups: [] }, ['name', null, 'A']],
  [
    'a replaced password',
    { wifi: { password: 'a' } },
    { wifi: { password: 'b' } },
    ['wifi.password', null, 'changed'],
  ],
  [
    'a removed secret',
    { vpn: { shared_secret: 'a' } },
    null,
    ['vpn.shared_secret', null, 'changed'],
  ],
])(
  'describes %s',
  (_title, oldRecord, newRecord, [field, old_value, new_value]) => {
    expect(listChanges(oldRecord, newRecord)).toEqual([
      { field, old_value, new_value },
    ]);
  },
);

it('leaves out an unchanged secret', () => {
  expect(listChanges({ password: 'a' }, { password: 'a' })).toEqual([]);
});
