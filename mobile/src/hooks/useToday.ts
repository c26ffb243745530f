import dayjs from 'dayjs';
import { useSignedInSession } from '../context/SessionContext';
import { useNow } from './useNow';

function formatZonedDate(timeMs: number, timeZone: string): string {
  const [month, day, year] = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  })
    .format(timeMs)
    .split('/');
  return `${year}-${month}-${day}`;
}

/** The date in `timeZone`, as YYYY-MM-DD. It is the tablet's date when its system does not know `timeZone`. */
export function getCalendarDate(timeMs: number, timeZone: string): string {
  try {
    return formatZonedDate(timeMs, timeZone);
  } catch {
    // Hermes uses the system's time zone database, which can be older than the server's.
    return dayjs(timeMs).format('YYYY-MM-DD');
  }
}

/** YYYY-MM-DD, in the organisation's time zone. */
export function useToday(): string {
  const timeZone = useSignedInSession().account.organisation.time_zone;
  return getCalendarDate(useNow(), timeZone);
}
