import type { ReactNode } from 'react';
import { ListRow } from '../../../components/rows/ListRow';
import { useDeviceCount } from '../../../queries/useDeviceCount';
import { formatCount, formatNumber } from '../../../utils/formatNumber';
import { countRecipients, type FilterTarget } from './filterTarget';

export function FilterCountRow({
  filterTarget,
}: {
  filterTarget: FilterTarget;
}): ReactNode {
  const { data: matchCount, isError } = useDeviceCount(filterTarget.filter);
  const excludedCount = filterTarget.excluded_device_ids?.length ?? 0;
  const placeholder = isError ? 'Counted when you send' : 'Counting devices…';
  return (
    <ListRow
      icon="grid-outline"
      title={
        matchCount === undefined
          ? placeholder
          : formatCount(countRecipients(filterTarget, matchCount), 'device')
      }
      subtitle={
        excludedCount > 0 &&
        `Without the ${formatNumber(excludedCount)} you unchecked`
      }
    />
  );
}
