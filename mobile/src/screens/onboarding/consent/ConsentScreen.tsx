import type { ReactNode } from 'react';
import { Screen } from '../../../components/screen/Screen';
import { ScrollContent } from '../../../components/screen/ScrollContent';

export function ConsentScreen(): ReactNode {
  return (
    <Screen title="Consent">
      <ScrollContent />
    </Screen>
  );
}
