/** The wording of a dialog that asks before a screen or sheet is left. */
export interface LeaveWarning {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

const UNSAVED_WARNING: LeaveWarning = {
  title: 'Discard changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

const SAVING_WARNING: LeaveWarning = {
  title: 'Leave while saving?',
  message:
    'The server has not answered yet. Leaving does not cancel the save, and if it fails, what you entered is lost.',
  confirmLabel: 'Leave',
  cancelLabel: 'Wait',
};

export interface SaveState {
  hasUnsavedChanges?: boolean;
  isSaving?: boolean;
}

/** Null when leaving loses nothing. */
export function getLeaveWarning({
  hasUnsavedChanges,
  isSaving,
}: SaveState): LeaveWarning | null {
  if (isSaving) {
    return SAVING_WARNING;
  }
  return hasUnsavedChanges ? UNSAVED_WARNING : null;
}
