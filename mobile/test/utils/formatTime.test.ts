import {
  formatDate,
  formatDateTime,
  formatDuration,
  formatRelativeTime,
} from '../../src/utils/formatTime';

const NOW = '2026-03-10T12:00:00Z';

it.each([
  ['2026-03-10T12:05:00Z', 'just now'],
  ['2026-03-10T11:59:01Z', 'just now'],
  ['2026-03-10T11:48:00Z', '12 min ago'],
  ['2026-03-10T11:00:00Z', '1 hour ago'],
  ['2026-03-09T12:00:01Z', '23 hours ago'],
  ['2026-03-09T12:00:00Z', '1 day ago'],
  ['2026-01-24T12:00:00Z', '45 days ago'],
])('formats %s relative to noon on 10 March as "%s"', (timestamp, expected) => {
  expect(formatRelativeTime(timestamp, NOW)).toBe(expected);
});

it('formats a duration of seconds as "under a minute"', () => {
  expect(formatDuration('2026-03-10T11:59:30Z', NOW)).toBe('under a minute');
});

it('formats a calendar date', () => {
  expect(formatDate('2026-03-01')).toBe('1 Mar 2026');
});

it("formats a date and time in the tablet's time zone", () => {
  const timestampMs = new Date(2026, 2, 10, 14, 5).getTime();

  expect(formatDateTime(timestampMs)).toBe('10 Mar 2026, 14:05');
});
