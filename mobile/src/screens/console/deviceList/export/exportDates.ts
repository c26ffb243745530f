import dayjs from 'dayjs';

const MONTHS_PER_QUARTER = 3;

interface DatePreset {
  label: string;
  /** YYYY-MM-DD */
  date: string;
}

/** The last day of each period that ended before `today`. */
export function listDatePresets(today: string): DatePreset[] {
  const day = dayjs(today);
  const monthStart = day.startOf('month');
  const quarterStart = monthStart.subtract(
    day.month() % MONTHS_PER_QUARTER,
    'month',
  );
  return [
    { label: 'Yesterday', periodStart: day },
    { label: 'End of last month', periodStart: monthStart },
    { label: 'End of last quarter', periodStart: quarterStart },
    { label: 'End of last year', periodStart: day.startOf('year') },
  ].map(({ label, periodStart }) => ({
    label,
    date: periodStart.subtract(1, 'day').format('YYYY-MM-DD'),
  }));
}
