import type { ReactNode } from 'react';
import { Screen } from '../../../components/screen/Screen';
import { ScrollContent } from '../../../components/screen/ScrollContent';

export function DeviceScreen(): ReactNode {
  return (
    <Screen title="Device">
      <ScrollContent />
    </Screen>
  );
}
