import type { ReactNode } from 'react';
import { Screen } from '../../../components/screen/Screen';
import { ScrollContent } from '../../../components/screen/ScrollContent';

export function ScannerScreen(): ReactNode {
  return (
    <Screen title="Scan enrollment code">
      <ScrollContent />
    </Screen>
  );
}
