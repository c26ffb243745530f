import { USAGE_WARNING_PERCENT } from '@tabard/contract';
import type { ReactNode } from 'react';
import { Section } from '../../../components/cards/Section';
import { UsageCards } from '../../../components/device/UsageCards';
import { useUsageAccess } from '../../../hooks/agentHooks';
import { AgentScreen } from '../AgentScreen';
import { UsageAccessCard } from './UsageAccessCard';

const LIMIT_NOTE = `A warning shows from ${USAGE_WARNING_PERCENT}% of a limit. At the limit, your IT administrator is told; data is not cut off.`;
const UNSUPPORTED_NOTE =
  'This tablet cannot measure mobile data, so your company supplies the figures.';

export function DataUseScreen(): ReactNode {
  const usageAccess = useUsageAccess();
  return (
    <AgentScreen title="Data use">
      {({ usage, policies }) => (
        <>
          {usageAccess === 'denied' && <UsageAccessCard />}
          <UsageCards usage={usage} policies={policies} />
          <Section
            footnote={
              usageAccess === 'unsupported'
                ? `${UNSUPPORTED_NOTE} ${LIMIT_NOTE}`
                : LIMIT_NOTE
            }
          />
        </>
      )}
    </AgentScreen>
  );
}
