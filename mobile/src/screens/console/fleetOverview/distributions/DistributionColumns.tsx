import {
  PLATFORM_LABELS,
  platformSchema,
  type FleetSummary,
} from '@tabard/contract';
import type { ReactNode } from 'react';
import { CardColumns } from '../../../../components/cards/CardColumns';
import { listModelOptions } from '../../deviceList/filters/filterOptions';
import { Distribution } from './Distribution';
import { listLastSeenBars, listOsVersionBars } from './listBars';

export function DistributionColumns({
  summary,
}: {
  summary: FleetSummary;
}): ReactNode {
  return (
    <CardColumns
      left={
        <>
          <Distribution
            title="Last seen"
            bars={listLastSeenBars(summary)}
            fleetSize={summary.total}
          />
          <Distribution
            title="Models"
            bars={listModelOptions(summary)}
            fleetSize={summary.total}
          />
        </>
      }
      right={
        <>
          {platformSchema.options.map(platform => (
            <Distribution
              key={platform}
              title={`${PLATFORM_LABELS[platform]} versions`}
              bars={listOsVersionBars(summary, platform)}
              fleetSize={summary.total}
            />
          ))}
        </>
      }
    />
  );
}
