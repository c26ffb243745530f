import type { ReactNode } from 'react';
import { Screen } from '../../../components/screen/Screen';
import { ScrollContent } from '../../../components/screen/ScrollContent';

export function MembersScreen(): ReactNode {
  return (
    <Screen title="Members">
      <ScrollContent />
    </Screen>
  );
}
