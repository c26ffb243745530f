import type { ActionItem, ComplianceReason } from '@tabard/contract';
import type { ReactNode } from 'react';
import { PAYLOAD_ICONS } from '../../../components/device/payloadIcons';
import { ListRow } from '../../../components/rows/ListRow';
import { useServices } from '../../../context/ServicesContext';
import { useAgentActions } from '../../../hooks/agentHooks';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useSettingsLauncher } from '../useSettingsLauncher';

interface ReasonRowProps {
  reason: ComplianceReason;
  /** The item that the reason is about, if any. */
  item: ActionItem | undefined;
}

export function ReasonRow({ reason, item }: ReasonRowProps): ReactNode {
  const navigation = useAppNavigation();
  const { locationTracker } = useServices();
  const { checkIn } = useAgentActions();
  const launchSettings = useSettingsLauncher();
  const isPending = reason.code === 'action_pending';

  function startRemediation(): void {
    if (reason.action_item_id !== null) {
      navigation.navigate('InstallSteps', {
        actionItemId: reason.action_item_id,
      });
    } else if (reason.code === 'location_permission_denied') {
      launchSettings(() => locationTracker.openPermissionSettings());
    } else {
      void checkIn();
    }
  }

  return (
    <ListRow
      icon={item ? PAYLOAD_ICONS[item.payload.type] : 'alert-circle-outline'}
      iconTone={isPending ? undefined : 'danger'}
      title={reason.message}
      subtitle={isPending ? undefined : reason.remediation}
      onPress={startRemediation}
    />
  );
}
