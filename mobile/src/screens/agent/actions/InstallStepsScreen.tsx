import type { ReactNode } from 'react';
import { Screen } from '../../../components/screen/Screen';
import { ScrollContent } from '../../../components/screen/ScrollContent';

export function InstallStepsScreen(): ReactNode {
  return (
    <Screen title="Install">
      <ScrollContent />
    </Screen>
  );
}
