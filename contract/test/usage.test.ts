import { expect, it } from 'vitest';
import { getUsageLevel } from '../src/usage';

it.each([
  [799, 1000, 'normal'],
  [7999, 10_000, 'normal'],
  [800, 1000, 'warning'],
  [9999, 10_000, 'warning'],
  [1000, 1000, 'limit_reached'],
  [0, 0, 'normal'],
  [1, 0, 'limit_reached'],
  [1_000_000, null, 'normal'],
  [null, 0, 'normal'],
])(
  'rates %s MB against a limit of %s as %s',
  (usedMb, limitMb, expectedLevel) => {
    expect(getUsageLevel(usedMb, limitMb)).toBe(expectedLevel);
  },
);
