import dayjs from 'dayjs';
import { formatDate } from '../../../utils/formatTime';

/** Days are YYYY-MM-DD in the organisation's time zone, and both are included. */
export interface DateRange {
  label: string;
  from: string;
  to?: string;
}

/** The ranges have no last day, so they keep listing new events after midnight. */
export function listRangePresets(today: string): DateRange[] {
  return [
    { label: 'Today', dayCount: 1 },
    { label: 'Last 7 days', dayCount: 7 },
    { label: 'Last 30 days', dayCount: 30 },
  ].map(({ label, dayCount }) => ({
    label,
    from: dayjs(today)
      .subtract(dayCount - 1, 'day')
      .format('YYYY-MM-DD'),
  }));
}

export function buildDateRange(from: string, to: string): DateRange {
  const label =
    from === to ? formatDate(from) : `${formatDate(from)} – ${formatDate(to)}`;
  return { label, from, to };
}
