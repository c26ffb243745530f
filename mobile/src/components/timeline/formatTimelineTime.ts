import dayjs from 'dayjs';
import { formatDate, type Timestamp } from '../../utils/formatTime';

export function formatDayHeading(timestamp: Timestamp, now: Timestamp): string {
  const day = dayjs(timestamp);
  if (day.isSame(now, 'day')) {
    return 'Today';
  }
  return day.add(1, 'day').isSame(now, 'day')
    ? 'Yesterday'
    : `${day.format('dddd')}, ${formatDate(timestamp)}`;
}

/** "14:05" on the day of `headingTimestamp`, otherwise "8 Jan, 14:05". */
export function formatEntryTime(
  timestamp: Timestamp,
  headingTimestamp = timestamp,
): string {
  const time = dayjs(timestamp);
  return time.format(
    time.isSame(headingTimestamp, 'day') ? 'HH:mm' : 'D MMM, HH:mm',
  );
}
