import type { ActionItem } from '@tabard/contract';
import type { ReactNode } from 'react';
import { describePayload } from '../../../components/device/describePayload';
import { Icon } from '../../../components/icons/Icon';
import { ListRow } from '../../../components/rows/ListRow';
import { RowGroup } from '../../../components/rows/RowGroup';

export function WorkSetupGroup({ items }: { items: ActionItem[] }): ReactNode {
  const installedItems = items.filter(item => item.state === 'installed');
  if (installedItems.length === 0) {
    return null;
  }
  return (
    <RowGroup title="Set up for work">
      {installedItems.map(({ id, payload }) => (
        <ListRow
          key={id}
          {...describePayload(payload)}
          trailing={<Icon name="checkmark-circle" color="success" />}
        />
      ))}
    </RowGroup>
  );
}
