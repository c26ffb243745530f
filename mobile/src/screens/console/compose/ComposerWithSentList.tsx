import { useState, type ReactNode } from 'react';
import { Card } from '../../../components/cards/Card';
import { Section } from '../../../components/cards/Section';
import type { Option } from '../../../components/inputs/Option';
import { SegmentedControl } from '../../../components/inputs/SegmentedControl';
import { Screen } from '../../../components/screen/Screen';
import { ScrollContent } from '../../../components/screen/ScrollContent';
import { SplitPanes } from '../../../components/screen/SplitPanes';
import { SubmitButton } from '../../../forms/SubmitButton';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { MessageFields } from './MessageFields';
import { SendDialog } from './SendDialog';
import { SentMessageList } from './SentMessageList';
import { useMessageForm } from './useMessageForm';

type Segment = 'new' | 'sent';

const SEGMENTS: Option<Segment>[] = [
  { value: 'new', label: 'New message' },
  { value: 'sent', label: 'Sent' },
];

/** The draft is held here, so that it survives a change of segment or of window size. */
export function ComposerWithSentList(): ReactNode {
  const { isWide, hasSidebar } = useWindowLayout();
  const [segment, setSegment] = useState<Segment>('new');
  const [sentCount, setSentCount] = useState(0);
  const { form, submitForm, dialogProps } = useMessageForm(
    { target: { device_ids: [] } },
    () => {
      setSegment('sent');
      setSentCount(sentCount + 1);
    },
  );
  // The key clears the notices about the previous message's recipients.
  const fields = (
    <MessageFields key={sentCount} form={form} hasColumns={isWide} />
  );
  const sendButton = (
    <SubmitButton form={form} label="Send message" onPress={submitForm} />
  );
  const sendDialog = dialogProps && <SendDialog {...dialogProps} />;

  if (isWide) {
    return (
      <Screen title="Compose">
        <SplitPanes
          isStacked={!hasSidebar}
          left={
            <ScrollContent>
              <Section title="New message" />
              <Card>
                {fields}
                {sendButton}
              </Card>
            </ScrollContent>
          }
          right={<SentMessageList header={<Section title="Sent" />} />}
        />
        {sendDialog}
      </Screen>
    );
  }
  const segments = (
    <SegmentedControl
      options={SEGMENTS}
      value={segment}
      onChange={setSegment}
    />
  );
  return (
    <Screen title="Compose" footer={segment === 'new' && sendButton}>
      {segment === 'new' ? (
        <ScrollContent>
          {segments}
          {fields}
        </ScrollContent>
      ) : (
        <SentMessageList header={segments} />
      )}
      {sendDialog}
    </Screen>
  );
}
