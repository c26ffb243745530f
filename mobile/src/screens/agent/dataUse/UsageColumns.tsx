import type { DeviceView } from '@tabard/contract';
import type { ReactNode } from 'react';
import { CardColumns } from '../../../components/cards/CardColumns';
import { Section } from '../../../components/cards/Section';
import { UsageCards } from '../../../components/device/UsageCards';
import { UsagePeriodGroup } from '../../../components/device/UsagePeriodGroup';
import { useUsageAccess } from '../../../hooks/agentHooks';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { LimitRulesGroup } from './LimitRulesGroup';
import { PeriodCalendar } from './PeriodCalendar';

const UNSUPPORTED_NOTE =
  'This tablet cannot measure mobile data, so your company supplies the figures.';

export function UsageColumns({
  usage,
  policies,
}: Pick<DeviceView, 'usage' | 'policies'>): ReactNode {
  const usageAccess = useUsageAccess();
  const { isWide } = useWindowLayout();
  const hasLimit =
    usage.home_limit_mb !== null || usage.roaming_limit_mb !== null;
  return (
    <CardColumns
      left={
        <>
          <Section
            title="Mobile data"
            footnote={
              usageAccess === 'unsupported' ? UNSUPPORTED_NOTE : undefined
            }
          >
            <UsageCards usage={usage} policies={policies} />
          </Section>
          {hasLimit && isWide && <LimitRulesGroup />}
        </>
      }
      right={
        <>
          <Section title="This period">
            <UsagePeriodGroup
              usage={usage}
              header={
                isWide && <PeriodCalendar periodStart={usage.period_start} />
              }
            />
          </Section>
          {hasLimit && !isWide && <LimitRulesGroup />}
        </>
      }
    />
  );
}
