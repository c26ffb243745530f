import type { ReactNode } from 'react';
import { Screen } from '../../../components/screen/Screen';
import { ScrollContent } from '../../../components/screen/ScrollContent';

export function ComposeScreen(): ReactNode {
  return (
    <Screen title="Compose">
      <ScrollContent />
    </Screen>
  );
}
