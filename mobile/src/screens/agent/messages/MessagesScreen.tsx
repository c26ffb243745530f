import type { ReactNode } from 'react';
import { Screen } from '../../../components/screen/Screen';
import { ScrollContent } from '../../../components/screen/ScrollContent';

export function MessagesScreen(): ReactNode {
  return (
    <Screen title="Messages">
      <ScrollContent />
    </Screen>
  );
}
