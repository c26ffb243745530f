import { newMessageSchema, type NewMessage } from '@tabard/contract';
import * as z from 'zod';
import type { FormProps } from '../../../forms/FieldProps';
import type { FilterTarget } from './filterTarget';

interface MessageFormValues extends Pick<
  NewMessage,
  'title' | 'body' | 'priority'
> {
  targetType: 'selection' | 'filter';
  device_ids: string[];
}

export interface MessageFormProps extends FormProps<
  MessageFormValues,
  NewMessage
> {
  /** The recipients while `targetType` is "filter". */
  filterTarget: FilterTarget;
}

export function buildMessageFormSchema(
  filterTarget: FilterTarget,
): z.ZodType<NewMessage, MessageFormValues> {
  return z
    .transform(
      ({
        targetType,
        device_ids,
        ...content
      }: MessageFormValues): z.input<typeof newMessageSchema> =>
        targetType === 'filter'
          ? { ...content, ...filterTarget }
          : { ...content, device_ids },
    )
    .pipe(newMessageSchema);
}
