import { formatInitials } from '../../src/utils/formatInitials';

it.each([
  ['Priya Raman', 'PR'],
  [' émile  van der Berg ', 'ÉB'],
  ['Cher', 'C'],
  ['𠮷田', '𠮷'],
  ['', ''],
])('abbreviates "%s" to "%s"', (name, expected) => {
  expect(formatInitials(name)).toBe(expected);
});
