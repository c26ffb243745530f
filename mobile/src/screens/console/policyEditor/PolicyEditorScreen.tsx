import type { ReactNode } from 'react';
import { Screen } from '../../../components/screen/Screen';
import { ScrollContent } from '../../../components/screen/ScrollContent';

export function PolicyEditorScreen(): ReactNode {
  return (
    <Screen title="Policy">
      <ScrollContent />
    </Screen>
  );
}
