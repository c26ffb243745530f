import type { ReactNode } from 'react';
import { Screen } from '../../../components/screen/Screen';
import { ScrollContent } from '../../../components/screen/ScrollContent';

export function FleetOverviewScreen(): ReactNode {
  return (
    <Screen title="Fleet overview">
      <ScrollContent />
    </Screen>
  );
}
