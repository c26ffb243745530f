import {
  newMessageSchema,
  type DeviceFilter,
  type NewMessage,
} from '@tabard/contract';
import * as z from 'zod';
import type { FormProps } from '../../../forms/FieldProps';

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
  /** The recipients while `targetType` is "filter". An empty filter matches every device. */
  filter: DeviceFilter;
}

export function buildMessageFormSchema(
  filter: DeviceFilter,
): z.ZodType<NewMessage, MessageFormValues> {
  return z
    .transform(
      ({
        targetType,
        device_ids,
        ...content
      }: MessageFormValues): z.input<typeof newMessageSchema> =>
        targetType === 'filter'
          ? { ...content, filter }
          : { ...content, device_ids },
    )
    .pipe(newMessageSchema);
}
