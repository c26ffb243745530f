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

interface MessageFieldsProps extends MessageFormProps {
  /** Puts the recipients and priority beside the text, where the window is wide. */
  hasColumns?: boolean;
}

export function MessageFields({
  form,
  hasColumns,
}: MessageFieldsProps): ReactNode {
  const deliveryFields = (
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
  );
  const textFields = (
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
        isStretched
      />
    </>
  );
  return hasColumns ? (
    <CardColumns left={deliveryFields} right={textFields} />
  ) : (
    <>
      {deliveryFields}
      {textFields}
    </>
  );
}
