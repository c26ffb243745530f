import type { FleetSummary } from '@tabard/contract';
import type { ReactNode } from 'react';
import { Section } from '../../../../components/cards/Section';
import { ItemList } from '../../../../components/screen/ItemList';
import { EmptyState } from '../../../../components/states/EmptyState';
import { QueryContent } from '../../../../components/states/QueryContent';
import { useFleetSummary } from '../../../../queries/devices';
import { getOptionKey, type FilterOption } from './filterOptions';
import { OptionRow, type OptionChoice } from './OptionRow';

interface SummaryOptionsProps extends OptionChoice {
  listOptions: (summary: FleetSummary) => FilterOption[];
}

export function SummaryOptions({
  listOptions,
  ...choice
}: SummaryOptionsProps): ReactNode {
  const summaryQuery = useFleetSummary();
  const options = summaryQuery.data ? listOptions(summaryQuery.data) : [];
  return (
    <ItemList
      items={options}
      getKey={getOptionKey}
      renderItem={option => <OptionRow option={option} {...choice} />}
      footer={
        options[0]?.count !== undefined && (
          <Section footnote="Counts cover the whole fleet." />
        )
      }
      emptyState={
        <QueryContent query={summaryQuery}>
          {() => (
            <EmptyState
              icon="tablet-portrait-outline"
              title="Nothing to choose from"
              description="The choices come from what tablets report when they check in."
            />
          )}
        </QueryContent>
      }
      onRefresh={summaryQuery.refetch}
    />
  );
}
