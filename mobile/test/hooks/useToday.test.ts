import { getCalendarDate } from '../../src/hooks/useToday';

it.each([
  ['2026-04-01T04:30:00Z', 'America/Chicago', '2026-03-31'],
  ['2026-04-01T05:10:00Z', 'America/Chicago', '2026-04-01'],
  ['2026-12-31T11:30:00Z', 'Pacific/Auckland', '2027-01-01'],
])('at %s the date in %s is %s', (timestamp, timeZone, expectedDate) => {
  expect(getCalendarDate(Date.parse(timestamp), timeZone)).toBe(expectedDate);
});

it("uses the tablet's date for a time zone that its system does not know", () => {
  const timeMs = new Date('2026-04-01T12:00:00').getTime();

  expect(getCalendarDate(timeMs, 'Europe/Unknown')).toBe('2026-04-01');
});
