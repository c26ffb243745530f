import dayjs from 'dayjs';

type DayCounts = [compliant: number, pending: number, noncompliant: number];

/** 1 to 30 April 2026. `latestCounts` are the last days; the earlier ones have no devices. */
export function buildTrend(...latestCounts: DayCounts[]) {
  const emptyCounts = Array<DayCounts>(30 - latestCounts.length).fill([
    0, 0, 0,
  ]);
  return [...emptyCounts, ...latestCounts].map(
    ([compliant, pending, noncompliant], dayIndex) => ({
      date: dayjs('2026-04-01').add(dayIndex, 'day').format('YYYY-MM-DD'),
      compliant,
      pending,
      noncompliant,
    }),
  );
}
