import { useEffect, type ReactNode } from 'react';
import { Card } from '../../../components/cards/Card';
import { Divider } from '../../../components/rows/Divider';
import { Screen } from '../../../components/screen/Screen';
import { ScrollContent } from '../../../components/screen/ScrollContent';
import { EmptyState } from '../../../components/states/EmptyState';
import { FirstCheckinState } from '../../../components/states/FirstCheckinState';
import { UrgentBadge } from '../../../components/status/UrgentBadge';
import { AppText } from '../../../components/text/AppText';
import { useSignedInSession } from '../../../context/SessionContext';
import { useAgentActions, useDeviceView } from '../../../hooks/agentHooks';
import type { ScreenProps } from '../../../navigation/routes';
import { formatDateTime } from '../../../utils/formatTime';

export function MessageDetailScreen({
  route,
  navigation,
}: ScreenProps<'MessageDetail'>): ReactNode {
  const { account } = useSignedInSession();
  const { markMessageRead } = useAgentActions();
  const view = useDeviceView();
  const message = view?.messages.find(
    ({ id }) => id === route.params.messageId,
  );
  const messageId = message?.id;

  useEffect(() => {
    if (messageId !== undefined) {
      void markMessageRead(messageId);
    }
  }, [messageId, markMessageRead]);

  return (
    <Screen title="Message" width="text">
      <ScrollContent>
        {message && (
          <Card
            icon="business-outline"
            title={account.organisation.name}
            subtitle={formatDateTime(message.sent_at)}
          >
            <Divider />
            {message.priority === 'urgent' && <UrgentBadge />}
            <AppText role="heading" variant="title" selectable>
              {message.title}
            </AppText>
            <AppText variant="row" color="secondary" selectable>
              {message.body}
            </AppText>
          </Card>
        )}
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
