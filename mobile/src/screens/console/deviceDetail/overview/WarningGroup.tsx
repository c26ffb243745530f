import type { WarningCode } from '@tabard/contract';
import type { ReactNode } from 'react';
import { describeWarningCode } from '../../../../components/compliance/warningCodes';
import { ListRow } from '../../../../components/rows/ListRow';
import { RowGroup } from '../../../../components/rows/RowGroup';
import { useAppNavigation } from '../../../../routing/useAppNavigation';
import type { DeviceSectionProps } from '../overlays/DeviceSectionProps';

export function WarningGroup({
  device,
  onOpenOverlay,
}: DeviceSectionProps): ReactNode {
  const navigation = useAppNavigation();

  function openCertificates(): void {
    navigation.push('Policies', { segment: 'certificates' });
  }

  function openMessage(): void {
    navigation.push('Compose', { target: { device_ids: [device.id] } });
  }

  function openPolicyPicker(): void {
    onOpenOverlay({ name: 'assignPolicies' });
  }

  const remediationActions: Record<WarningCode, () => void> = {
    certificate_expiring: openCertificates,
    certificate_expired: openCertificates,
    storage_low: openMessage,
    limit_reached: openMessage,
    no_policy_assigned: openPolicyPicker,
    policy_conflict: openPolicyPicker,
    payload_unsupported: openPolicyPicker,
    warranty_expiring: () => onOpenOverlay({ name: 'editAsset' }),
    user_deactivated: () => onOpenOverlay({ name: 'retire' }),
  };

  return (
    <RowGroup title="Warnings">
      {device.warnings.map(({ code, message, remediation }, index) => (
        <ListRow
          key={index}
          icon={describeWarningCode(code).icon}
          iconTone="warning"
          title={message}
          subtitle={remediation}
          onPress={remediationActions[code]}
        />
      ))}
    </RowGroup>
  );
}
