import type { ReactNode } from 'react';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';

export function AccountScreen(): ReactNode {
  return (
    <Screen title="Account">
      <ScrollContent />
    </Screen>
  );
}
