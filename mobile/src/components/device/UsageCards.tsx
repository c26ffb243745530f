import {
  getEffectiveSettings,
  type AssignedPolicy,
  type Usage,
  type UsageSource,
} from '@tabard/contract';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useNow } from '../../hooks/useNow';
import { formatCount } from '../../utils/formatNumber';
import { formatDate, formatRelativeTime } from '../../utils/formatTime';
import { TileRow } from '../cards/TileRow';
import { RowGroup } from '../rows/RowGroup';
import { ValueRow } from '../rows/ValueRow';
import { UsageCard } from './UsageCard';

const SOURCE_LABELS: Record<UsageSource, string> = {
  device: 'Measured on the tablet',
  admin: 'Entered by an administrator',
  import: "Imported from the carrier's report",
};

interface UsageCardsProps {
  usage: Usage;
  policies: AssignedPolicy[];
}

/** The home and roaming cards, side by side where there is room, and their period. */
export function UsageCards({ usage, policies }: UsageCardsProps): ReactNode {
  const nowMs = useNow();
  const { homeLimitMb, roamingLimitMb } = getEffectiveSettings(policies);
  const remainingDayCount = Math.ceil(
    dayjs(usage.period_ends_at).diff(nowMs, 'day', true),
  );
  return (
    <>
      <TileRow minTileWidth={300}>
        <UsageCard
          title="Home data"
          icon="home-outline"
          usedMb={usage.home_mb}
          limitMb={usage.home_limit_mb}
          policyName={homeLimitMb?.policyName}
        />
        <UsageCard
          title="Roaming data"
          icon="airplane-outline"
          usedMb={usage.roaming_mb}
          limitMb={usage.roaming_limit_mb}
          policyName={roamingLimitMb?.policyName}
        />
      </TileRow>
      <RowGroup>
        <ValueRow label="Period start" value={formatDate(usage.period_start)} />
        <ValueRow
          label="Time left"
          value={
            remainingDayCount > 0
              ? formatCount(remainingDayCount, 'day')
              : 'Period ended'
          }
        />
        {usage.source && (
          <ValueRow label="Source" value={SOURCE_LABELS[usage.source]} />
        )}
        {usage.recorded_at !== null && (
          <ValueRow
            label="Updated"
            value={formatRelativeTime(usage.recorded_at, nowMs)}
          />
        )}
      </RowGroup>
    </>
  );
}
