import type { ReactNode } from 'react';
import { Screen } from '../../../components/screen/Screen';
import { ScrollContent } from '../../../components/screen/ScrollContent';

export function ActionsScreen(): ReactNode {
  return (
    <Screen title="Actions">
      <ScrollContent />
    </Screen>
  );
}
