import type { ReactNode } from 'react';
import { Screen } from '../../../components/screen/Screen';
import { ScrollContent } from '../../../components/screen/ScrollContent';

export function HomeScreen(): ReactNode {
  return (
    <Screen title="Home">
      <ScrollContent />
    </Screen>
  );
}
