import type { ReactNode } from 'react';
import { EmptyState } from '../../../components/states/EmptyState';
import { useAppNavigation } from '../../../routing/useAppNavigation';

export function EmptyFleetState(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="qr-code-outline"
      title="No devices yet"
      description="A tablet joins by scanning an enrollment code with Tabard."
      action={{
        label: 'Create an enrollment code',
        onPress: () => navigation.navigate('EnrollmentTab'),
      }}
    />
  );
}
