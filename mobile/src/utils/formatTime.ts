import dayjs from 'dayjs';
import { formatCount } from './formatNumber';

/** ISO 8601 text, or milliseconds since the epoch. */
export type Timestamp = string | number;

/** "7 Jan 2027" */
export function formatDate(timestamp: Timestamp): string {
  return dayjs(timestamp).format('D MMM YYYY');
}

/** "7 Jan 2027, 14:05" */
export function formatDateTime(timestamp: Timestamp): string {
  return dayjs(timestamp).format('D MMM YYYY, HH:mm');
}

/** "12 min", "3 hours", "45 days": the largest whole unit. */
export function formatDuration(start: Timestamp, end: Timestamp): string {
  const minuteCount = dayjs(end).diff(start, 'minute');
  const hourCount = Math.floor(minuteCount / 60);
  const dayCount = Math.floor(hourCount / 24);
  if (dayCount >= 1) {
    return formatCount(dayCount, 'day');
  }
  if (hourCount >= 1) {
    return formatCount(hourCount, 'hour');
  }
  return minuteCount >= 1 ? `${minuteCount} min` : 'under a minute';
}

/** "12 min ago". A future time reads "just now", because the server's clock can be ahead. */
export function formatRelativeTime(
  timestamp: Timestamp,
  now: Timestamp,
): string {
  return dayjs(now).diff(timestamp, 'minute') < 1
    ? 'just now'
    : `${formatDuration(timestamp, now)} ago`;
}
