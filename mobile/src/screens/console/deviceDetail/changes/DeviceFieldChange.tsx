import type { FieldChange, InventoryChange } from '@tabard/contract';
import type { ReactNode } from 'react';
import { ValueChange } from '../../../../components/timeline/ValueChange';
import { formatFieldValue, getFieldLabel } from './trackedFields';

interface DeviceFieldChangeProps {
  change: FieldChange | InventoryChange;
  hasLabel?: boolean;
}

export function DeviceFieldChange({
  change: { field, old_value, new_value },
  hasLabel,
}: DeviceFieldChangeProps): ReactNode {
  return (
    <ValueChange
      label={getFieldLabel(field)}
      oldText={formatFieldValue(field, old_value)}
      newText={formatFieldValue(field, new_value)}
      hasLabel={hasLabel}
    />
  );
}
