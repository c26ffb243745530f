import {
  getCountRange,
  getPercentRange,
} from '../../../../src/screens/console/fleetOverview/trend/axisRanges';
import {
  describeChange,
  listTrendDays,
} from '../../../../src/screens/console/fleetOverview/trend/trendDays';
import { buildTrend } from './buildTrend';

it('leaves out the days before the fleet had devices', () => {
  const days = listTrendDays(buildTrend([3, 1, 0]));

  expect(days).toMatchObject([
    { dayIndex: 29, total: 4, compliantPercent: 75 },
  ]);
});

it.each([
  [100, 98],
  [97, 96],
  [80, 60],
  [0, 0],
])(
  'with a worst day of %i%% starts the share axis at %i%%',
  (percent, expectedMin) => {
    const days = listTrendDays(
      buildTrend([percent, 0, 100 - percent], [100, 0, 0]),
    );

    expect(getPercentRange(days)).toEqual({ min: expectedMin, max: 100 });
  },
);

it.each([
  [0, 0, 2],
  [2, 1, 4],
  [16, 3, 20],
  [110, 40, 160],
])(
  'with %i pending and %i non-compliant among thousands ends the count axis at %i',
  (pending, noncompliant, expectedMax) => {
    const days = listTrendDays(buildTrend([4850, pending, noncompliant]));

    expect(getCountRange(days)).toEqual({ min: 0, max: expectedMax });
  },
);

it.each([
  [974, 'Up 0.4 points since 29 Apr'],
  [960, 'Down 1 point since 29 Apr'],
  [970, 'No change since 29 Apr'],
])(
  'describes a change from 970 to %i compliant of 1,000',
  (compliant, expectedText) => {
    const [firstDay, lastDay] = listTrendDays(
      buildTrend([970, 30, 0], [compliant, 1000 - compliant, 0]),
    );

    expect(describeChange(firstDay, lastDay)).toBe(expectedText);
  },
);
