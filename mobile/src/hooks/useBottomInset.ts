import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme';

/** The distance from the window's bottom edge to the lowest control. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom + spacing.xs, spacing.lg);
}
