import type { ComplianceReason, DevicePlatform } from '@tabard/contract';
import type { ReactNode } from 'react';
import { describeReasonCode } from '../../../components/compliance/reasonCodes';
import { PAYLOAD_ICONS } from '../../../components/device/payloadIcons';
import { ListRow } from '../../../components/rows/ListRow';
import { useAgentActions, useLocationStatus } from '../../../hooks/agentHooks';
import { useAppNavigation } from '../../../routing/useAppNavigation';
import type { AgentView } from '../../../sync/agentView';
import { LocationRow } from '../LocationRow';

const OS_UPDATE_STEPS: Record<DevicePlatform, string> = {
  ios: 'Open Settings > General > Software Update and install the update. Then open Tabard again.',
  android:
    'Open Settings, search for "update" and install the system update. Then open Tabard again.',
};

interface ReasonRowProps {
  reason: ComplianceReason;
  view: AgentView;
}

/** Opens the reason's fix where the app has one. Any other reason is shown in the server's words. */
export function ReasonRow({ reason, view }: ReasonRowProps): ReactNode {
  const navigation = useAppNavigation();
  const { checkIn } = useAgentActions();
  const locationStatus = useLocationStatus();
  const { platform } = view.device;
  const item = view.action_items.find(({ id }) => id === reason.action_item_id);
  const content = {
    icon: describeReasonCode(reason.code).icon,
    iconTone: 'danger',
    title: reason.message,
    subtitle: reason.remediation,
  } as const;

  if (item) {
    return (
      <ListRow
        {...content}
        icon={PAYLOAD_ICONS[item.payload.type]}
        subtitle="Tap to set it up again."
        onPress={() =>
          navigation.navigate('InstallSteps', { actionItemId: item.id })
        }
      />
    );
  }
  switch (reason.code) {
    case 'location_permission_denied':
      return (
        <LocationRow
          status={locationStatus === 'disabled' ? 'disabled' : 'denied'}
        />
      );
    case 'checkin_overdue':
      return <ListRow {...content} onPress={checkIn} />;
    case 'os_outdated':
      return (
        <ListRow
          {...content}
          subtitle={platform ? OS_UPDATE_STEPS[platform] : reason.remediation}
        />
      );
    default:
      return <ListRow {...content} />;
  }
}
