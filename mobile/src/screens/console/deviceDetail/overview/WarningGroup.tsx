import type { WarningCode } from '@tabard/contract';
import type { ReactNode } from 'react';
import { WARNING_ICONS } from '../../../../components/compliance/warningCodes';
import { ListRow } from '../../../../components/rows/ListRow';
import { RowGroup } from '../../../../components/rows/RowGroup';
import { useAppNavigation } from '../../../../navigation/useAppNavigation';
import type { DeviceSectionProps } from '../DeviceSectionProps';

export function WarningGroup({
  device,
  onOpenOverlay,
}: DeviceSectionProps): ReactNode {
  const navigation = useAppNavigation();

  function openRemediation(code: WarningCode): void {
    switch (code) {
      case 'certificate_expiring':
      case 'certificate_expired':
        return navigation.push('Policies', { segment: 'certificates' });
      case 'storage_low':
        return navigation.push('Compose', {
          target: { device_ids: [device.id] },
        });
      case 'no_policy_assigned':
        return onOpenOverlay('assignPolicies');
    }
  }

  return (
    <RowGroup title="Warnings">
      {device.warnings.map(({ code, message, remediation }, index) => (
        <ListRow
          key={index}
          icon={WARNING_ICONS[code]}
          iconTone="warning"
          title={message}
          subtitle={remediation}
          onPress={() => openRemediation(code)}
        />
      ))}
    </RowGroup>
  );
}
