import { formatCode } from '../../src/utils/formatCode';

it.each([
  ['battery_worn', 'Battery worn'],
  ['kiosk.enable', 'Kiosk enable'],
])('formats %s as "%s"', (code, expectedLabel) => {
  expect(formatCode(code)).toBe(expectedLabel);
});
