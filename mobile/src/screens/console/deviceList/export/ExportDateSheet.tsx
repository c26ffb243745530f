import { dateSchema } from '@tabard/contract';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { Sheet } from '../../../../components/overlays/Sheet';
import { ScrollContent } from '../../../../components/screen/ScrollContent';
import { DateField } from '../../../../forms/DateField';
import { SubmitButton } from '../../../../forms/SubmitButton';
import { useFormSubmit } from '../../../../forms/useFormSubmit';
import { useSchemaForm } from '../../../../forms/useSchemaForm';

interface ExportDateSheetProps {
  /** YYYY-MM-DD, in the organisation's time zone. */
  today: string;
  onExport: (asOfDate: string) => Promise<void>;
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
        <DateField
          form={form}
          name="as_of"
          label="Date"
          hint={`Year, month, day. Today is ${today}.`}
          autoFocus
          onSubmit={submitForm}
        />
      </ScrollContent>
    </Sheet>
  );
}
