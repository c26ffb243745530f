import { listDatePresets } from '../../../../src/screens/console/deviceList/export/exportDates';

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
