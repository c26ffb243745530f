import { formatShare } from '../../src/utils/formatShare';

it.each([
  [0, '0%'],
  [1, '<1%'],
  [4850, '97%'],
  [4999, '>99%'],
  [5000, '100%'],
])('formats %i of 5,000 as %s', (count, expectedText) => {
  expect(formatShare(count, 5000)).toBe(expectedText);
});
