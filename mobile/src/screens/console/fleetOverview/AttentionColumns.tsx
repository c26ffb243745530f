import type { FleetSummary } from '@tabard/contract';
import type { ReactNode } from 'react';
import { CardColumns } from '../../../components/cards/CardColumns';
import { AssetGroup } from './AssetGroup';
import { Distribution } from './distributions/Distribution';
import {
  listReasonBars,
  listRetirementBars,
  listWarningBars,
} from './distributions/listBars';

/** Every count that asks for an action. Each opens its list. */
export function AttentionColumns({
  summary,
}: {
  summary: FleetSummary;
}): ReactNode {
  return (
    <CardColumns
      left={
        <>
          <Distribution
            title="Compliance reasons"
            emptyTitle="Every device is compliant"
            bars={listReasonBars(summary)}
            fleetSize={summary.total}
          />
          <Distribution
            title="Leaving the fleet"
            bars={listRetirementBars(summary)}
            fleetSize={summary.total}
          />
        </>
      }
      right={
        <>
          <Distribution
            title="Warnings"
            emptyTitle="No warnings"
            bars={listWarningBars(summary)}
            fleetSize={summary.total}
          />
          <AssetGroup />
        </>
      }
    />
  );
}
