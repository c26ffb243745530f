import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { LeaveGuard } from '../components/overlays/LeaveGuard';
import { getLeaveWarning } from '../components/overlays/leaveWarnings';
import type { FormProps } from './FieldProps';

/** Asks before a screen is removed while its form is edited or saving. After a save, leave with `useUnguardedExit`. */
export function DiscardGuard<Values extends FieldValues, Output>({
  form,
}: FormProps<Values, Output>): ReactNode {
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  return (
    <LeaveGuard
      warning={getLeaveWarning({
        hasUnsavedChanges: isDirty,
        isSaving: isSubmitting,
      })}
    />
  );
}
