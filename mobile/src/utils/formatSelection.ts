import { formatNumber } from './formatNumber';

const MAX_NAME_COUNT = 3;

/** "Sales, Warehouse and 2 more" */
export function formatNames(names: string[], totalCount: number): string {
  const unnamedCount = totalCount - names.length;
  return unnamedCount > 0
    ? `${names.join(', ')} and ${formatNumber(unnamedCount)} more`
    : names.join(', ');
}

/** `items` may lack a selected id whose page has not loaded. */
export function formatSelection(
  selectedIds: string[],
  items: { id: string; name: string }[],
): string {
  const names = items
    .filter(item => selectedIds.includes(item.id))
    .slice(0, MAX_NAME_COUNT)
    .map(item => item.name);
  return names.length === 0
    ? `${formatNumber(selectedIds.length)} selected`
    : formatNames(names, selectedIds.length);
}
