import type { ReactNode } from 'react';
import { EmptyState } from './EmptyState';

export function NoMatchState({ onClear }: { onClear: () => void }): ReactNode {
  return (
    <EmptyState
      icon="search-outline"
      title="No matches"
      description="Nothing fits this search or filter."
      action={{ label: 'Show all', onPress: onClear }}
    />
  );
}
