import { useState, type ReactNode } from 'react';
import { Button } from '../../../../components/buttons/Button';
import { ListRow } from '../../../../components/rows/ListRow';
import { RowGroup } from '../../../../components/rows/RowGroup';
import { formatNumber } from '../../../../utils/formatNumber';
import { getOptionKey } from '../../deviceList/filters/filterOptions';
import { BarRow } from './BarRow';
import type { Bar } from './listBars';

const COLLAPSED_BAR_COUNT = 8;

interface DistributionProps {
  title: string;
  /** Without it, a distribution that has no bars renders nothing. */
  emptyTitle?: string;
  bars: Bar[];
  fleetSize: number;
}

/** Bars are scaled to the largest of them, so that small counts in a large fleet stay comparable. */
export function Distribution({
  title,
  emptyTitle,
  bars,
  fleetSize,
}: DistributionProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (bars.length === 0) {
    return (
      emptyTitle !== undefined && (
        <RowGroup title={title}>
          <ListRow icon="checkmark" iconTone="success" title={emptyTitle} />
        </RowGroup>
      )
    );
  }
  const visibleBars = isExpanded ? bars : bars.slice(0, COLLAPSED_BAR_COUNT);
  const hiddenCount = bars.length - visibleBars.length;
  // A single bar would fill its row, whatever its count.
  const maxCount =
    bars.length > 1 ? Math.max(...bars.map(bar => bar.count)) : undefined;
  return (
    <RowGroup title={title}>
      {visibleBars.map(bar => (
        <BarRow
          key={getOptionKey(bar)}
          bar={bar}
          maxCount={maxCount}
          fleetSize={fleetSize}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          label={`Show ${formatNumber(hiddenCount)} more`}
          variant="plain"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RowGroup>
  );
}
