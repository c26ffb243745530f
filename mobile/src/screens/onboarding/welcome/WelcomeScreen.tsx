import type { ReactNode } from 'react';
import { Screen } from '../../../components/screen/Screen';
import { ScrollContent } from '../../../components/screen/ScrollContent';

export function WelcomeScreen(): ReactNode {
  return (
    <Screen title="Welcome">
      <ScrollContent />
    </Screen>
  );
}
