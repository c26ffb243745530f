import type { ReactNode } from 'react';
import { Screen } from '../../../components/screen/Screen';
import { ScrollContent } from '../../../components/screen/ScrollContent';
import { QueryContent } from '../../../components/states/QueryContent';
import { useFleetSummary } from '../../../queries/devices';
import { EmptyFleetState } from '../deviceList/EmptyFleetState';
import { AttentionColumns } from './AttentionColumns';
import { DistributionColumns } from './distributions/DistributionColumns';
import { TrendCard } from './trend/TrendCard';

export function FleetOverviewScreen(): ReactNode {
  const summaryQuery = useFleetSummary();
  return (
    <Screen title="Fleet overview">
      <ScrollContent onRefresh={summaryQuery.refetch}>
        <QueryContent query={summaryQuery}>
          {summary =>
            summary.total === 0 ? (
              <EmptyFleetState />
            ) : (
              <>
                <AttentionColumns summary={summary} />
                <TrendCard summary={summary} />
                <DistributionColumns summary={summary} />
              </>
            )
          }
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
