import type { ActionItem, ComplianceReason } from '@tabard/contract';
import type { ReactNode } from 'react';
import {
  REASON_ICONS,
  REASON_TONES,
} from '../../../components/compliance/reasonCodes';
import { ActionItemRow } from '../../../components/device/ActionItemRow';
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

  // The item's state includes changes that are still in the outbox, unlike the reason's message.
  if (item && reason.code === 'action_pending') {
    return <ActionItemRow item={item} isHalfWidth onPress={startRemediation} />;
  }
  return (
    <ListRow
      icon={item ? PAYLOAD_ICONS[item.payload.type] : REASON_ICONS[reason.code]}
      iconTone={REASON_TONES[reason.code]}
      title={reason.message}
      subtitle={reason.remediation}
      onPress={startRemediation}
    />
  );
}
