import type { DeviceView } from '@tabard/contract';
import type { ReactNode } from 'react';
import { CardColumns } from '../../../components/cards/CardColumns';
import { Section } from '../../../components/cards/Section';
import { UsageCards } from '../../../components/device/UsageCards';
import { UsagePeriodGroup } from '../../../components/device/UsagePeriodGroup';
import { useUsageAccess } from '../../../hooks/agentHooks';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { AgentScreen } from '../AgentScreen';
import { LimitRulesGroup } from './LimitRulesGroup';
import { PeriodCalendar } from './PeriodCalendar';
import { UsageAccessCard } from './UsageAccessCard';

const UNSUPPORTED_NOTE =
  'This tablet cannot measure mobile data, so your company supplies the figures.';

/** Two columns in a landscape window. A portrait one has the height for a single column and a large calendar. */
function UsageSections({
  usage,
  policies,
}: Pick<DeviceView, 'usage' | 'policies'>): ReactNode {
  const usageAccess = useUsageAccess();
  const { isWide, hasSidebar } = useWindowLayout();
  const hasLimit =
    usage.home_limit_mb !== null || usage.roaming_limit_mb !== null;
  const figures = (
    <Section
      title="Mobile data"
      footnote={usageAccess === 'unsupported' ? UNSUPPORTED_NOTE : undefined}
    >
      <UsageCards usage={usage} policies={policies} />
    </Section>
  );
  const period = (
    <Section title="This period">
      <UsagePeriodGroup
        usage={usage}
        header={
          isWide && (
            <PeriodCalendar
              periodStart={usage.period_start}
              daySize={hasSidebar ? 34 : 48}
            />
          )
        }
      />
    </Section>
  );
  const rules = hasLimit && <LimitRulesGroup />;
  return (
    <>
      {usageAccess === 'denied' && <UsageAccessCard />}
      {hasSidebar ? (
        <CardColumns
          left={
            <>
              {figures}
              {rules}
            </>
          }
          right={period}
        />
      ) : (
        <>
          {figures}
          {period}
          {rules}
        </>
      )}
    </>
  );
}

export function DataUseScreen(): ReactNode {
  return (
    <AgentScreen title="Data use">
      {({ usage, policies }) => (
        <UsageSections usage={usage} policies={policies} />
      )}
    </AgentScreen>
  );
}
