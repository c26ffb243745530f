import type { ReactNode } from 'react';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { EmptyState } from '../../components/states/EmptyState';
import { useSessionActions } from '../../context/SessionContext';
import { BrandedLayout } from './BrandedLayout';
import { ResetAppButton } from './ResetAppButton';

export function LaunchErrorScreen(): ReactNode {
  const { refreshSession } = useSessionActions();
  return (
    <BrandedLayout>
      <Screen width="form" footer={<ResetAppButton />}>
        <ScrollContent>
          <EmptyState
            icon="lock-closed-outline"
            title="Tabard could not start"
            description="The tablet's secure storage could not be read. If trying again does not help, restart the tablet."
            action={{ label: 'Try again', onPress: refreshSession }}
          />
        </ScrollContent>
      </Screen>
    </BrandedLayout>
  );
}
