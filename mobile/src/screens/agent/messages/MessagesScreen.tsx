import { useCallback, useState, type ReactNode } from 'react';
import { Screen } from '../../../components/screen/Screen';
import { SplitPanes } from '../../../components/screen/SplitPanes';
import { useDeviceView } from '../../../hooks/agentHooks';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import type { ScreenProps } from '../../../routing/routes';
import { MessageList } from './MessageList';
import { ReadingPane } from './ReadingPane';

const LIST_PANE_WIDTH = 330;

export function MessagesScreen({
  navigation,
}: ScreenProps<'Messages'>): ReactNode {
  const messages = useDeviceView()?.messages ?? [];
  const { isWide } = useWindowLayout();
  // Nothing is selected at first, because showing a message tells its sender that it was read.
  const [selectedId, setSelectedId] = useState<string>();
  const openDetailScreen = useCallback(
    (messageId: string) => navigation.navigate('MessageDetail', { messageId }),
    [navigation],
  );
  return (
    <Screen title="Messages">
      {isWide && messages.length > 0 ? (
        <SplitPanes
          leftWidth={LIST_PANE_WIDTH}
          left={<MessageList selectedId={selectedId} onOpen={setSelectedId} />}
          right={
            <ReadingPane
              message={messages.find(({ id }) => id === selectedId)}
            />
          }
        />
      ) : (
        <MessageList onOpen={openDetailScreen} />
      )}
    </Screen>
  );
}
