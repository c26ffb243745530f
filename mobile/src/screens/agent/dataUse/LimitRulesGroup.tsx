import { USAGE_WARNING_PERCENT } from '@tabard/contract';
import type { ReactNode } from 'react';
import { ListRow } from '../../../components/rows/ListRow';
import { RowGroup } from '../../../components/rows/RowGroup';

export function LimitRulesGroup(): ReactNode {
  return (
    <RowGroup title="How limits work">
      <ListRow
        icon="warning-outline"
        title={`From ${USAGE_WARNING_PERCENT}% of a limit`}
        subtitle="A warning shows here and on Home."
      />
      <ListRow
        icon="notifications-outline"
        title="At the limit"
        subtitle="Your IT administrator is told. Tabard does not cut off your data."
      />
    </RowGroup>
  );
}
