import { DEVICE_STATUS_LABELS } from '@tabard/contract';
import type { ReactNode } from 'react';
import { Button } from '../../../../components/buttons/Button';
import type { DeviceSectionProps } from '../overlays/DeviceSectionProps';
import { DecisionCard } from './DecisionCard';

export function UnenrollRequestCard({
  device,
  onOpenOverlay,
}: DeviceSectionProps): ReactNode {
  return (
    <DecisionCard
      icon="exit-outline"
      title={DEVICE_STATUS_LABELS.retire_requested}
      message={`${device.assigned_user.display_name} asked to unenroll this tablet. Approving retires it.`}
    >
      <Button
        label="Decline"
        variant="secondary"
        isCompact
        onPress={() => onOpenOverlay({ name: 'declineUnenrollment' })}
      />
      <Button
        label="Approve"
        isCompact
        onPress={() => onOpenOverlay({ name: 'retire' })}
      />
    </DecisionCard>
  );
}
