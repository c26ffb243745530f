import {
  getEffectiveSettings,
  type AssignedPolicy,
  type Usage,
} from '@tabard/contract';
import type { ReactNode } from 'react';
import { TileRow } from '../cards/TileRow';
import { UsageCard } from './UsageCard';

interface UsageCardsProps {
  usage: Usage;
  policies: AssignedPolicy[];
}

/** The home and roaming cards, side by side where there is room. */
export function UsageCards({ usage, policies }: UsageCardsProps): ReactNode {
  const { homeLimitMb, roamingLimitMb } = getEffectiveSettings(policies);
  return (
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
  );
}
