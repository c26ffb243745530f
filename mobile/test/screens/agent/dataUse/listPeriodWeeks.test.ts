import { listPeriodWeeks } from '../../../../src/screens/agent/dataUse/listPeriodWeeks';

it('puts a period that starts on a Friday in the fifth column', () => {
  const [firstWeek] = listPeriodWeeks('2026-12-18');

  expect(firstWeek?.findIndex(day => day !== null)).toBe(4);
});

it.each([
  ['2026-12-18', '2027-01-17'],
  ['2027-02-01', '2027-02-28'],
  ['2028-02-28', '2028-03-27'],
])('ends the period from %s on %s', (periodStart, expectedLastDay) => {
  const days = listPeriodWeeks(periodStart)
    .flat()
    .filter(day => day !== null);

  expect(days.pop()?.format('YYYY-MM-DD')).toBe(expectedLastDay);
});
