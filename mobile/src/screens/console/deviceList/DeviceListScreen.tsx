import type { ReactNode } from 'react';
import { Screen } from '../../../components/screen/Screen';
import { ScrollContent } from '../../../components/screen/ScrollContent';

export function DeviceListScreen(): ReactNode {
  return (
    <Screen title="Devices">
      <ScrollContent />
    </Screen>
  );
}
