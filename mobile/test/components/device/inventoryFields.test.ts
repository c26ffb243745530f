import { formatInventoryValue } from '../../../src/components/device/inventoryFields';

it.each([
  ['platform', 'ios', 'iPadOS'],
  ['storage_total_mb', 64_000, '64 GB'],
  ['storage_total_mb', '64000', '64 GB'],
  ['battery_pct', 0, '0%'],
  ['is_passcode_set', false, 'Not set'],
  ['is_passcode_set', 'true', 'Set'],
  ['connection_type', 'cellular', 'Mobile data'],
  ['wifi_ssid', 'wifi', 'wifi'],
  ['security_patch_date', '2026-03-05', '5 Mar 2026'],
  ['carrier', null, null],
] as const)('formats %s %p as %p', (field, value, expectedText) => {
  expect(formatInventoryValue(field, value)).toBe(expectedText);
});
