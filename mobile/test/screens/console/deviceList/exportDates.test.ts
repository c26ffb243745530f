import {
  getCalendarDate,
  listDatePresets,
} from '../../../../src/screens/console/deviceList/export/exportDates';

it.each([
  ['2026-04-01T04:30:00Z', 'America/Chicago', '2026-03-31'],
  ['2026-04-01T05:10:00Z', 'America/Chicago', '2026-04-01'],
  ['2026-12-31T11:30:00Z', 'Pacific/Auckland', '2027-01-01'],
])('at %s the date in %s is %s', (timestamp, timeZone, expectedDate) => {
  expect(getCalendarDate(Date.parse(timestamp), timeZone)).toBe(expectedDate);
});

it.each([
  ['2027-01-01', 'Yesterday', '2026-12-31'],
  ['2028-03-31', 'End of last month', '2028-02-29'],
  ['2026-03-31', 'End of last quarter', '2025-12-31'],
  ['2026-04-01', 'End of last quarter', '2026-03-31'],
  ['2026-12-31', 'End of last quarter', '2026-09-30'],
  ['2026-12-31', 'End of last year', '2025-12-31'],
])('on %s, "%s" is %s', (today, label, expectedDate) => {
  expect(listDatePresets(today)).toContainEqual({ label, date: expectedDate });
});
