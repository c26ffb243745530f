import type { ReactNode } from 'react';
import { Screen } from '../../../components/screen/Screen';
import { ScrollContent } from '../../../components/screen/ScrollContent';

export function MessageDetailScreen(): ReactNode {
  return (
    <Screen title="Message">
      <ScrollContent />
    </Screen>
  );
}
