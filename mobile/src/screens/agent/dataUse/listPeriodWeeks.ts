import dayjs, { type Dayjs } from 'dayjs';

export const WEEKDAY_LABELS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const DAYS_PER_WEEK = WEEKDAY_LABELS.length;

/** The month that begins at `periodStart`, in weeks from Monday. A day outside it is null. */
export function listPeriodWeeks(periodStart: string): (Dayjs | null)[][] {
  const firstDay = dayjs(periodStart);
  const dayCount = firstDay.daysInMonth();
  const firstWeekdayIndex = WEEKDAY_LABELS.indexOf(firstDay.format('ddd'));
  const weekCount = Math.ceil((firstWeekdayIndex + dayCount) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    WEEKDAY_LABELS.map((_label, weekdayIndex) => {
      const dayIndex =
        weekIndex * DAYS_PER_WEEK + weekdayIndex - firstWeekdayIndex;
      return dayIndex >= 0 && dayIndex < dayCount
        ? firstDay.add(dayIndex, 'day')
        : null;
    }),
  );
}
