import { summarizeUsage } from '../../../src/components/device/summarizeUsage';

it.each([
  [0, 1000, '0%', undefined],
  [799, 1000, '79%', undefined],
  [800, 1000, '80%', 'Near limit'],
  [996, 1000, '99%', 'Near limit'],
  [1000, 1000, '100%', 'Limit reached'],
  [1500, 1000, '150%', 'Limit reached'],
  [0, 0, '0 MB', undefined],
  [1, 0, '1 MB', 'Limit reached'],
  [2500, null, '2.5 GB', undefined],
])(
  'shows %i MB under the limit %s as %s with the badge %s',
  (usedMb, limitMb, expectedHeadline, expectedLabel) => {
    const { headline, badge } = summarizeUsage(usedMb, limitMb);

    expect([headline, badge?.label]).toEqual([expectedHeadline, expectedLabel]);
  },
);

it.each([
  [3950, 5000, '3,950 MB of 5 GB'],
  [1000, 1049, '1 GB of 1,049 MB'],
])(
  'describes %i MB of %i MB without rounding',
  (usedMb, limitMb, expectedText) => {
    expect(summarizeUsage(usedMb, limitMb).description).toBe(expectedText);
  },
);
