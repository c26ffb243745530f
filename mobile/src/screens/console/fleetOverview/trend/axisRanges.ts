import type { TrendDay } from './trendDays';

export interface AxisRange {
  min: number;
  max: number;
}

// Each has a whole-number midpoint with 100, for the middle grid line.
const PERCENT_AXIS_MINIMUMS = [98, 96, 90, 80, 60, 40, 20];

/** Starts just below the worst day, so that changes stay visible in a mostly compliant fleet. */
export function getPercentRange(days: TrendDay[]): AxisRange {
  const lowestPercent = Math.min(...days.map(day => day.compliantPercent));
  return {
    min: PERCENT_AXIS_MINIMUMS.find(minimum => minimum < lowestPercent) ?? 0,
    max: 100,
  };
}

/** From zero, with a round midpoint. Compliant devices are not counted, because they would dwarf the rest. */
export function getCountRange(days: TrendDay[]): AxisRange {
  const highestCount = Math.max(
    2,
    ...days.map(day => day.pending + day.noncompliant),
  );
  const midpoint = highestCount / 2;
  const magnitude = 10 ** Math.floor(Math.log10(midpoint));
  return { min: 0, max: 2 * Math.ceil(midpoint / magnitude) * magnitude };
}
