import type { ReactNode } from 'react';
import { Screen } from '../../../components/screen/Screen';
import { ScrollContent } from '../../../components/screen/ScrollContent';

export function PoliciesScreen(): ReactNode {
  return (
    <Screen title="Policies">
      <ScrollContent />
    </Screen>
  );
}
