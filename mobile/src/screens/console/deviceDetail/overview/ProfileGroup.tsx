import type { ActionItem } from '@tabard/contract';
import type { ReactNode } from 'react';
import { ActionItemRow } from '../../../../components/device/ActionItemRow';
import { RowGroup } from '../../../../components/rows/RowGroup';
import { ValueRow } from '../../../../components/rows/ValueRow';
import { ProgressBar } from '../../../../components/status/ProgressBar';

export function ProfileGroup({ items }: { items: ActionItem[] }): ReactNode {
  const openItems = items.filter(item => item.state !== 'installed');
  const installedItems = items.filter(item => item.state === 'installed');
  return (
    <RowGroup title="Profiles and certificates">
      <ValueRow
        label="Setup"
        value={`${installedItems.length} of ${items.length} installed`}
      >
        <ProgressBar
          label="Setup"
          percent={(installedItems.length / items.length) * 100}
        />
      </ValueRow>
      {[...openItems, ...installedItems].map(item => (
        <ActionItemRow
          key={item.id}
          item={item}
          isHalfWidth
          hasConfirmationSource
        />
      ))}
    </RowGroup>
  );
}
