import { dateSchema } from '@tabard/contract';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useMaskedInputProps } from 'react-native-mask-input';
import * as z from 'zod';
import { Sheet } from '../../../../components/overlays/Sheet';
import { ScrollContent } from '../../../../components/screen/ScrollContent';
import { SubmitButton } from '../../../../forms/SubmitButton';
import { TextField } from '../../../../forms/TextField';
import { useFormSubmit } from '../../../../forms/useFormSubmit';
import { useSchemaForm } from '../../../../forms/useSchemaForm';
import type { ExportDevices } from './useDeviceExport';

// The mask supplies the hyphens, which the numeric keypad lacks.
const DATE_MASK = [/\d/, /\d/, /\d/, /\d/, '-', /\d/, /\d/, '-', /\d/, /\d/];

interface ExportDateSheetProps {
  /** YYYY-MM-DD, in the organisation's time zone. */
  today: string;
  onExport: ExportDevices;
  onClose: () => void;
}

export function ExportDateSheet({
  today,
  onExport,
  onClose,
}: ExportDateSheetProps): ReactNode {
  const form = useSchemaForm(
    z.object({
      as_of: dateSchema.refine(
        date => date <= today,
        'Enter today or an earlier date',
      ),
    }),
    { as_of: '' },
  );
  const submitForm = useFormSubmit(form, ({ as_of }) => onExport(as_of));
  const { field } = useController({ control: form.control, name: 'as_of' });
  const { value, onChangeText } = useMaskedInputProps({
    mask: DATE_MASK,
    value: field.value,
    onChangeText: maskedText => field.onChange(maskedText),
  });
  return (
    <Sheet
      title="Export a past date"
      onClose={onClose}
      footer={
        <SubmitButton
          form={form}
          label="Export this date"
          onPress={submitForm}
        />
      }
    >
      <ScrollContent>
        <TextField
          form={form}
          name="as_of"
          label="Date"
          hint={`Year, month, day. Today is ${today}.`}
          placeholder="YYYY-MM-DD"
          inputMode="numeric"
          autoFocus
          value={value}
          onChangeText={onChangeText}
          onSubmit={submitForm}
        />
      </ScrollContent>
    </Sheet>
  );
}
