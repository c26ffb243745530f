import type { ReactNode } from 'react';
import { Button } from '../../../../components/buttons/Button';
import { CardColumns } from '../../../../components/cards/CardColumns';
import { Section } from '../../../../components/cards/Section';
import { AssignedPolicies } from '../../../../components/device/AssignedPolicies';
import { UsageCards } from '../../../../components/device/UsageCards';
import { UsagePeriodGroup } from '../../../../components/device/UsagePeriodGroup';
import { useWindowLayout } from '../../../../hooks/useWindowLayout';
import { useAppNavigation } from '../../../../routing/useAppNavigation';
import { formatDate } from '../../../../utils/formatTime';
import { describePolicySource } from '../overlays/describePolicySource';
import type { DeviceSectionProps } from '../overlays/DeviceSectionProps';
import { LocationSection } from './LocationSection';
import { ProfileGroup } from './ProfileGroup';
import { ReasonGroup } from './ReasonGroup';
import { WarningGroup } from './WarningGroup';

export function OverviewSegment({
  device,
  onOpenOverlay,
}: DeviceSectionProps): ReactNode {
  const navigation = useAppNavigation();
  const { isWide } = useWindowLayout();
  const isManaged = device.status !== 'retired';
  // Without reasons, the group says that all is well.
  const hasReasonGroup =
    device.compliance_details.length > 0 ||
    (isManaged && device.asset_state !== 'lost');
  const policies = (
    <AssignedPolicies
      policies={device.policies}
      getSubtitle={policy =>
        `${describePolicySource(policy, device)} · ${formatDate(policy.assigned_at)}`
      }
      onPolicyPress={policyId => navigation.push('PolicyEditor', { policyId })}
    />
  );
  const dataUse = (
    <Section title="Data use">
      <UsageCards usage={device.usage} policies={device.policies} />
      <UsagePeriodGroup usage={device.usage} />
      {isManaged && (
        <Button
          label="Enter data use"
          variant="secondary"
          icon="create-outline"
          onPress={() => onOpenOverlay({ name: 'enterUsage' })}
        />
      )}
    </Section>
  );

  return (
    <CardColumns
      left={
        <>
          {device.warnings.length > 0 && (
            <WarningGroup device={device} onOpenOverlay={onOpenOverlay} />
          )}
          {hasReasonGroup && (
            <ReasonGroup reasons={device.compliance_details} />
          )}
          {device.action_items.length > 0 && (
            <ProfileGroup items={device.action_items} />
          )}
          {isWide && dataUse}
        </>
      }
      right={
        <>
          <LocationSection device={device} />
          {!isWide && dataUse}
          {policies}
        </>
      }
    />
  );
}
