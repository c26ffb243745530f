import { formatSelection } from '../../src/utils/formatSelection';

const ITEMS = ['A', 'B', 'C', 'D'].map(name => ({
  id: name.toLowerCase(),
  name,
}));

it.each([
  [['a', 'c'], 'A, C'],
  [['a', 'b', 'c', 'd'], 'A, B, C and 1 more'],
  [['a', 'unloaded'], 'A and 1 more'],
  [['unloaded'], '1 selected'],
])('formats the ids %j as "%s"', (selectedIds, expectedText) => {
  expect(formatSelection(selectedIds, ITEMS)).toBe(expectedText);
});
