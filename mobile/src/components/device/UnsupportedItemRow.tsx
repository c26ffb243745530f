import type { ReactNode } from 'react';
import type { UnsupportedItem } from '../../sync/agentView';
import { ListRow } from '../rows/ListRow';

export const UPDATE_REQUIRED_LABEL = 'Update Tabard to install this';

export function UnsupportedItemRow({
  item,
}: {
  item: UnsupportedItem;
}): ReactNode {
  return (
    <ListRow
      icon="arrow-up-circle-outline"
      iconTone="warning"
      title={item.name}
      subtitle={UPDATE_REQUIRED_LABEL}
    />
  );
}
