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

it('does not round the used amount to the limit', () => {
  expect(summarizeUsage(4980, 5000).description).toBe('4,980 MB of 5 GB');
});
