import { useHasLargeText } from './useHasLargeText';
import { useWindowLayout } from './useWindowLayout';

/** True when a list's rows have the width for a table's columns. */
export function useHasTableRows(): boolean {
  const { isWide } = useWindowLayout();
  const hasLargeText = useHasLargeText();
  return isWide && !hasLargeText;
}
