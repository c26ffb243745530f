import type { ReactNode } from 'react';
import { Screen } from '../../../components/screen/Screen';
import { ScrollContent } from '../../../components/screen/ScrollContent';

export function EnrollmentScreen(): ReactNode {
  return (
    <Screen title="Enrollment">
      <ScrollContent />
    </Screen>
  );
}
