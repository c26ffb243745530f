import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { DiscardDialog } from '../components/overlays/DiscardDialog';
import type { FormProps } from './FieldProps';

/** Asks before a screen is removed while its form is edited or saving. After a save, leave with `useUnguardedExit`. */
export function DiscardGuard<Values extends FieldValues, Output>({
  form,
}: FormProps<Values, Output>): ReactNode {
  const navigation = useNavigation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(isDirty || isSubmitting, ({ data }) =>
    setBlockedAction(data.action),
  );

  return (
    blockedAction && (
      <DiscardDialog
        isSaving={isSubmitting}
        onDiscard={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
