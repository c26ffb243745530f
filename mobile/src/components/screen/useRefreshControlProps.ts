import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';
import { usePalette } from '../../theme';

/** The control spins until `onRefresh` settles. A background refetch never shows the spinner. */
export function useRefreshControlProps(
  onRefresh: (() => Promise<unknown>) | undefined,
): RefreshControlProps {
  const palette = usePalette();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    refreshing: isRefreshing,
    tintColor: palette.text.muted,
    colors: [palette.primary],
    progressBackgroundColor: palette.surface,
    onRefresh() {
      setIsRefreshing(true);
      void onRefresh?.().finally(() => setIsRefreshing(false));
    },
  };
}
