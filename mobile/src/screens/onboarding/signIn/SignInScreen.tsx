import type { ReactNode } from 'react';
import { Screen } from '../../../components/screen/Screen';
import { ScrollContent } from '../../../components/screen/ScrollContent';

export function SignInScreen(): ReactNode {
  return (
    <Screen title="Sign in">
      <ScrollContent />
    </Screen>
  );
}
