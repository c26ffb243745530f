import type { ReactNode } from 'react';
import { Screen } from '../../../components/screen/Screen';
import { ScrollContent } from '../../../components/screen/ScrollContent';

export function EnrollDeviceScreen(): ReactNode {
  return (
    <Screen title="Enroll this device">
      <ScrollContent />
    </Screen>
  );
}
