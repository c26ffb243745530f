import type { ReactNode } from 'react';
import { Screen } from '../../../components/screen/Screen';
import { ScrollContent } from '../../../components/screen/ScrollContent';

export function AlertsScreen(): ReactNode {
  return (
    <Screen title="Alerts">
      <ScrollContent />
    </Screen>
  );
}
