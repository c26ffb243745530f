import { useSignedInSession } from '../context/SessionContext';
import { useNow } from './useNow';

/** The date in `timeZone`, as YYYY-MM-DD. */
export function getCalendarDate(timeMs: number, timeZone: string): string {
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

/** YYYY-MM-DD, in the organisation's time zone. */
export function useToday(): string {
  const timeZone = useSignedInSession().account.organisation.time_zone;
  return getCalendarDate(useNow(), timeZone);
}
