import {
  MAX_MESSAGE_BODY_LENGTH,
  MAX_MESSAGE_TITLE_LENGTH,
  type MessagePriority,
} from '@tabard/contract';
import type { ReactNode } from 'react';
import { CardColumns } from '../../../components/cards/CardColumns';
import type { Option } from '../../../components/inputs/Option';
import { ChoiceField } from '../../../forms/ChoiceField';
import { CountedTextField } from '../../../forms/CountedTextField';
import type { MessageFormProps } from './messageFormSchema';
import { RecipientsField } from './RecipientsField';

const PRIORITY_OPTIONS: Option<MessagePriority>[] = [
  { value: 'normal', label: 'Normal' },
  { value: 'urgent', label: 'Urgent' },
];

/** In a wide window, the recipients and priority are beside the text. */
export function MessageFields({ form }: MessageFormProps): ReactNode {
  return (
    <CardColumns
      left={
        <>
          <RecipientsField form={form} />
          <ChoiceField
            form={form}
            name="priority"
            label="Priority"
            hint="An urgent message stays on Home until it is read."
            options={PRIORITY_OPTIONS}
          />
        </>
      }
      right={
        <>
          <CountedTextField
            form={form}
            name="title"
            label="Title"
            maxLength={MAX_MESSAGE_TITLE_LENGTH}
            nextField="body"
          />
          <CountedTextField
            form={form}
            name="body"
            label="Message"
            maxLength={MAX_MESSAGE_BODY_LENGTH}
            multiline
          />
        </>
      }
    />
  );
}
