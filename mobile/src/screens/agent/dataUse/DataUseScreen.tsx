import type { ReactNode } from 'react';
import { useUsageAccess } from '../../../hooks/agentHooks';
import { AgentScreen } from '../AgentScreen';
import { UsageAccessCard } from './UsageAccessCard';
import { UsageColumns } from './UsageColumns';

export function DataUseScreen(): ReactNode {
  const usageAccess = useUsageAccess();
  return (
    <AgentScreen title="Data use">
      {({ usage, policies }) => (
        <>
          {usageAccess === 'denied' && <UsageAccessCard />}
          <UsageColumns usage={usage} policies={policies} />
        </>
      )}
    </AgentScreen>
  );
}
