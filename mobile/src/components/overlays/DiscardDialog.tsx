import type { ReactNode } from 'react';
import { ConfirmDialog } from './ConfirmDialog';

const UNSAVED_WORDING = {
  title: 'Discard changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

const SAVING_WORDING = {
  title: 'Leave while saving?',
  message:
    'The server has not answered yet. Leaving does not cancel the save, and if it fails, what you entered is lost.',
  confirmLabel: 'Leave',
  cancelLabel: 'Wait',
};

interface DiscardDialogProps {
  isSaving: boolean;
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardDialog({
  isSaving,
  onDiscard,
  onClose,
}: DiscardDialogProps): ReactNode {
  return (
    <ConfirmDialog
      {...(isSaving ? SAVING_WORDING : UNSAVED_WORDING)}
      isDestructive
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
