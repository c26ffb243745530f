import {
  getEffectiveSettings,
  type AssignedPolicy,
  type Usage,
} from '@tabard/contract';
import type { ReactNode } from 'react';
import { TileRow } from '../cards/TileRow';
import { listNetworkUsage } from './summarizeUsage';
import { UsageCard } from './UsageCard';

interface UsageCardsProps {
  usage: Usage;
  policies: AssignedPolicy[];
}

/** The home and roaming cards, side by side where the width allows. */
export function UsageCards({ usage, policies }: UsageCardsProps): ReactNode {
  const { homeLimitMb, roamingLimitMb } = getEffectiveSettings(policies);
  const [home, roaming] = listNetworkUsage(usage);
  return (
    <TileRow minTileWidth={300}>
      <UsageCard {...home} policyName={homeLimitMb?.policyName} />
      <UsageCard {...roaming} policyName={roamingLimitMb?.policyName} />
    </TileRow>
  );
}
