import type { PolicyEditPreview, PolicyUpdate } from '@tabard/contract';
import type { ReactNode } from 'react';
import type { Option } from '../../../components/inputs/Option';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import { ChoiceRow } from '../../../components/rows/ChoiceRow';
import { RowGroup } from '../../../components/rows/RowGroup';
import { formatCount } from '../../../utils/formatNumber';

type Requeue = PolicyUpdate['requeue'];

const REQUEUE_OPTIONS: Option<Requeue>[] = [
  { value: 'changed', label: 'Only what changed' },
  { value: 'all', label: 'Everything again' },
];

export interface RequeueDialogProps {
  preview: PolicyEditPreview;
  requeue: Requeue;
  onChange: (requeue: Requeue) => void;
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

function describeInstalls({
  install_count,
  device_count,
}: PolicyEditPreview[Requeue]): string {
  return install_count === 0
    ? 'No installs'
    : `${formatCount(install_count, 'install')} on ${formatCount(device_count, 'device')}`;
}

export function RequeueDialog({
  preview,
  requeue,
  onChange,
  ...handlers
}: RequeueDialogProps): ReactNode {
  const changedNames = preview.changed.payload_names;
  return (
    <ConfirmDialog
      {...handlers}
      title="What should be sent?"
      message={
        changedNames.length > 0
          ? `Changed: ${changedNames.join(', ')}.`
          : 'This edit needs no new profile or certificate.'
      }
      confirmLabel="Save"
    >
      <RowGroup>
        {REQUEUE_OPTIONS.map(({ value, label }) => (
          <ChoiceRow
            key={value}
            role="radio"
            title={label}
            subtitle={describeInstalls(preview[value])}
            isChecked={value === requeue}
            onPress={() => onChange(value)}
          />
        ))}
      </RowGroup>
    </ConfirmDialog>
  );
}
