import { formatNumber } from './formatNumber';

const MAX_NAME_COUNT = 3;

/** "Sales, Warehouse and 2 more". `items` may lack a selected id whose page has not loaded. */
export function formatSelection(
  selectedIds: string[],
  items: { id: string; name: string }[],
): string {
  const names = items
    .filter(item => selectedIds.includes(item.id))
    .slice(0, MAX_NAME_COUNT)
    .map(item => item.name);
  const unnamedCount = selectedIds.length - names.length;
  if (names.length === 0) {
    return `${formatNumber(unnamedCount)} selected`;
  }
  return unnamedCount === 0
    ? names.join(', ')
    : `${names.join(', ')} and ${formatNumber(unnamedCount)} more`;
}
