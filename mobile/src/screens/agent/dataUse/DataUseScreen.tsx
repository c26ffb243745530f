import type { ReactNode } from 'react';
import { Screen } from '../../../components/screen/Screen';
import { ScrollContent } from '../../../components/screen/ScrollContent';

export function DataUseScreen(): ReactNode {
  return (
    <Screen title="Data use">
      <ScrollContent />
    </Screen>
  );
}
