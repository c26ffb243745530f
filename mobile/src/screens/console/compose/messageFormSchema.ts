import {
  newMessageSchema,
  type DeviceTarget,
  type NewMessage,
} from '@tabard/contract';
import * as z from 'zod';
import type { FormProps } from '../../../forms/FieldProps';

interface MessageFormValues extends Pick<
  NewMessage,
  'title' | 'body' | 'priority'
> {
  targetType: 'selection' | 'group' | 'filter';
  device_ids: string[];
  groupId: string | null;
  /** An empty filter matches every device. */
  filterTarget: Pick<DeviceTarget, 'filter' | 'excluded_device_ids'>;
}

export type MessageFormProps = FormProps<MessageFormValues, NewMessage>;

type RecipientValues = Pick<
  MessageFormValues,
  'targetType' | 'device_ids' | 'groupId' | 'filterTarget'
>;

/** Null until a device or a group is chosen. */
export function buildTarget({
  targetType,
  device_ids,
  groupId,
  filterTarget,
}: RecipientValues): DeviceTarget | null {
  switch (targetType) {
    case 'selection':
      return device_ids.length > 0 ? { device_ids } : null;
    case 'group':
      return groupId === null ? null : { filter: { group_id: groupId } };
    case 'filter':
      return filterTarget;
  }
}

export const messageFormSchema: z.ZodType<NewMessage, MessageFormValues> = z
  .transform(
    ({
      title,
      body,
      priority,
      ...recipients
    }: MessageFormValues): z.input<typeof newMessageSchema> => ({
      title,
      body,
      priority,
      ...(buildTarget(recipients) ?? { device_ids: [] }),
    }),
  )
  .pipe(newMessageSchema);
