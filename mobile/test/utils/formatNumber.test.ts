import {
  formatCount,
  formatExactMegabytes,
  formatMegabytes,
} from '../../src/utils/formatNumber';

describe('formatCount', () => {
  it.each([
    [0, '0 devices'],
    [1, '1 device'],
    [5000, '5,000 devices'],
  ])('formats %d as "%s"', (count, expected) => {
    expect(formatCount(count, 'device')).toBe(expected);
  });

  it('uses an irregular plural', () => {
    expect(formatCount(2, 'policy', 'policies')).toBe('2 policies');
  });
});

describe('formatMegabytes', () => {
  it.each([
    [0, '0 MB'],
    [999, '999 MB'],
    [1000, '1 GB'],
    [41_234, '41.2 GB'],
    [1_000_000, '1 TB'],
  ])('formats %d as "%s"', (megabytes, expected) => {
    expect(formatMegabytes(megabytes)).toBe(expected);
  });
});

it.each([
  [850, '850 MB'],
  [1049, '1,049 MB'],
  [1500, '1.5 GB'],
  [3950, '3,950 MB'],
  [5000, '5 GB'],
])('formats %i MB without rounding as %s', (megabytes, expectedText) => {
  expect(formatExactMegabytes(megabytes)).toBe(expectedText);
});
