import type { FleetSummary } from '@tabard/contract';
import dayjs from 'dayjs';
import { formatCount, formatNumber } from '../../../../utils/formatNumber';
import { formatShare } from '../../../../utils/formatShare';

export type TrendDay = FleetSummary['trend'][number] & {
  /** Its position among all the days of the trend. */
  dayIndex: number;
  total: number;
  compliantPercent: number;
};

/** A day without devices has no compliant share, so it is left out instead of drawn as 0%. */
export function listTrendDays(trend: FleetSummary['trend']): TrendDay[] {
  return trend.flatMap((day, dayIndex) => {
    const total = day.compliant + day.pending + day.noncompliant;
    return total === 0
      ? []
      : {
          ...day,
          dayIndex,
          total,
          compliantPercent: (day.compliant / total) * 100,
        };
  });
}

/** "7 Jan" */
export function formatDay(date: string): string {
  return dayjs(date).format('D MMM');
}

export function describeChange(firstDay: TrendDay, day: TrendDay): string {
  if (day.date === firstDay.date) {
    return day.dayIndex === 0
      ? 'Start of this period'
      : 'First day with devices';
  }
  const change = Number(
    (day.compliantPercent - firstDay.compliantPercent).toFixed(1),
  );
  const period = `since ${formatDay(firstDay.date)}`;
  if (change === 0) {
    return `No change ${period}`;
  }
  return `${change > 0 ? 'Up' : 'Down'} ${formatCount(Math.abs(change), 'point')} ${period}`;
}

/** What a screen reader says for one day of the chart. */
export function describeDay(day: TrendDay): string {
  return `${formatDay(day.date)}: ${formatShare(day.compliant, day.total)} compliant, ${formatNumber(day.pending)} pending, ${formatNumber(day.noncompliant)} non-compliant`;
}
