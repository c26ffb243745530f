import type { ReactNode } from 'react';
import { Screen } from '../../../components/screen/Screen';
import { ScrollContent } from '../../../components/screen/ScrollContent';
import { EmptyState } from '../../../components/states/EmptyState';
import { FirstCheckinState } from '../../../components/states/FirstCheckinState';
import { useDeviceView } from '../../../hooks/agentHooks';
import type { ScreenProps } from '../../../routing/routes';
import { MessageReader } from './MessageReader';

export function MessageDetailScreen({
  route,
  navigation,
}: ScreenProps<'MessageDetail'>): ReactNode {
  const view = useDeviceView();
  const message = view?.messages.find(
    ({ id }) => id === route.params.messageId,
  );
  return (
    <Screen title="Message" width="text">
      <ScrollContent>
        {message && <MessageReader message={message} />}
        {view && !message && (
          <EmptyState
            icon="mail-outline"
            title="This message is no longer available"
            description="The inbox keeps only the newest messages."
            action={{ label: 'Done', onPress: navigation.goBack }}
          />
        )}
        {!view && <FirstCheckinState />}
      </ScrollContent>
    </Screen>
  );
}
