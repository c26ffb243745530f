import type { DeviceView } from '@tabard/contract';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { Banner } from '../../../components/status/Banner';
import { AppText } from '../../../components/text/AppText';
import { useAgentActions, useSyncStatus } from '../../../hooks/agentHooks';
import { useAgentCounts } from '../../../hooks/useAgentCounts';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useNow } from '../../../hooks/useNow';
import { listOpenItems } from '../../../payloads/setupOrder';
import { useAppNavigation } from '../../../routing/useAppNavigation';
import { spacing } from '../../../theme';
import { formatCount } from '../../../utils/formatNumber';
import { formatDuration, formatRelativeTime } from '../../../utils/formatTime';

/** At the default text size. It fits beside the texts on a tablet, and below them on a phone. */
const BUTTONS_WIDTH = 300;

/** The count of pending actions and the last check-in, with the button for each. */
export function StatusActions({ view }: { view: DeviceView }): ReactNode {
  const navigation = useAppNavigation();
  const { isSyncing, lastSyncedAt, nextRetryAt } = useSyncStatus();
  const { checkIn } = useAgentActions();
  const { openActionCount } = useAgentCounts();
  const isOnline = useIsOnline();
  const nowMs = useNow();
  const { fontScale } = useWindowDimensions();
  const [nextItem] = listOpenItems(view.action_items);
  // A tablet without open items is still Pending while it waits for location or an update.
  const isPending = view.device.compliance === 'pending';
  const noActionsLabel = isPending
    ? 'Nothing left to install'
    : 'No pending actions';
  const reconnectHint = isOnline ? '' : ', or as soon as you reconnect';
  return (
    <View style={styles.footer}>
      <View style={styles.line}>
        <View style={styles.texts}>
          <AppText variant="button">
            {openActionCount > 0
              ? formatCount(openActionCount, 'pending action')
              : noActionsLabel}
          </AppText>
          <AppText variant="caption" color="muted">
            {lastSyncedAt === null
              ? 'No check-in yet'
              : `Last check-in ${formatRelativeTime(lastSyncedAt, nowMs)}`}
          </AppText>
        </View>
        <View
          style={[styles.buttons, { flexBasis: BUTTONS_WIDTH * fontScale }]}
        >
          <ButtonRow>
            {nextItem && (
              <Button
                label="Start setup"
                onPress={() =>
                  navigation.navigate('InstallSteps', {
                    actionItemId: nextItem.id,
                  })
                }
              />
            )}
            <Button
              label="Check in now"
              variant={nextItem || isPending ? 'secondary' : 'primary'}
              isLoading={isSyncing}
              onPress={checkIn}
            />
          </ButtonRow>
        </View>
      </View>
      {nextRetryAt !== null && (
        <Banner
          tone="warning"
          icon="time"
          title="Check-in queued"
          message={`Next retry in ${formatDuration(nowMs, nextRetryAt)}${reconnectHint}.`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, padding: spacing.lg },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
  buttons: { flexGrow: 1, flexShrink: 1 },
});
