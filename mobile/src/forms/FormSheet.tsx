import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Sheet, type SheetProps } from '../components/overlays/Sheet';
import { ScrollContent } from '../components/screen/ScrollContent';
import type { FormProps } from './FieldProps';
import { SubmitButton } from './SubmitButton';

interface FormSheetProps<Values extends FieldValues, Output>
  extends FormProps<Values, Output>, Pick<SheetProps, 'title' | 'onClose'> {
  submitLabel: string;
  onSubmit: () => void;
  children: ReactNode;
}

/** A sheet of fields that asks before it discards edits. */
export function FormSheet<Values extends FieldValues, Output>({
  form,
  submitLabel,
  onSubmit,
  children,
  ...sheetProps
}: FormSheetProps<Values, Output>): ReactNode {
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  return (
    <Sheet
      {...sheetProps}
      hasUnsavedChanges={isDirty}
      isSaving={isSubmitting}
      footer={
        <SubmitButton form={form} label={submitLabel} onPress={onSubmit} />
      }
    >
      <ScrollContent>{children}</ScrollContent>
    </Sheet>
  );
}
