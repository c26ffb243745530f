import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { DiscardDialog } from '../components/overlays/DiscardDialog';
import type { FormProps } from './FieldProps';

/** Asks before a screen with an edited form is removed. The form's submit handler can leave freely. */
export function DiscardGuard<Values extends FieldValues, Output>({
  form,
}: FormProps<Values, Output>): ReactNode {
  const navigation = useNavigation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(isDirty && !isSubmitting, ({ data }) =>
    setBlockedAction(data.action),
  );

  return (
    blockedAction && (
      <DiscardDialog
        onDiscard={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
