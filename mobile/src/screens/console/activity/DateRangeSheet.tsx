import { dateSchema } from '@tabard/contract';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { Sheet } from '../../../components/overlays/Sheet';
import { ScrollContent } from '../../../components/screen/ScrollContent';
import { DateField } from '../../../forms/DateField';
import { SubmitButton } from '../../../forms/SubmitButton';
import { useFormSubmit } from '../../../forms/useFormSubmit';
import { useSchemaForm } from '../../../forms/useSchemaForm';
import { useToday } from '../../../hooks/useToday';
import { buildDateRange, type DateRange } from './dateRanges';

const rangeFormSchema = z
  .object({ from: dateSchema, to: dateSchema })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: 'Enter the first day or a later one',
  });

interface DateRangeSheetProps {
  range: DateRange | null;
  onSelect: (range: DateRange) => void;
  onClose: () => void;
}

export function DateRangeSheet({
  range,
  onSelect,
  onClose,
}: DateRangeSheetProps): ReactNode {
  const today = useToday();
  const form = useSchemaForm(rangeFormSchema, {
    from: range?.from ?? '',
    to: range?.to ?? today,
  });
  const submitForm = useFormSubmit(
    form,
    ({ from, to }) => onSelect(buildDateRange(from, to)),
    onClose,
  );
  return (
    <Sheet
      title="Choose dates"
      onClose={onClose}
      footer={
        <SubmitButton
          form={form}
          label="Show these days"
          onPress={submitForm}
        />
      }
    >
      <ScrollContent>
        <DateField form={form} name="from" label="First day" nextField="to" />
        <DateField
          form={form}
          name="to"
          label="Last day"
          onSubmit={submitForm}
        />
      </ScrollContent>
    </Sheet>
  );
}
