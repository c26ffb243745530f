import { DEVICE_STATUS_LABELS } from '@tabard/contract';
import type { ReactNode } from 'react';
import { Button } from '../../../../components/buttons/Button';
import { ButtonRow } from '../../../../components/buttons/ButtonRow';
import { Card } from '../../../../components/cards/Card';
import { Banner } from '../../../../components/status/Banner';
import type { DeviceSectionProps } from '../DeviceSectionProps';

export function UnenrollRequestCard({
  device,
  onOpenOverlay,
}: DeviceSectionProps): ReactNode {
  return (
    <Card>
      <Banner
        tone="warning"
        icon="log-out-outline"
        title={DEVICE_STATUS_LABELS.retire_requested}
        message={`${device.assigned_user.display_name} asked to unenroll this tablet. Approving retires it.`}
      />
      <ButtonRow>
        <Button
          label="Decline"
          variant="secondary"
          onPress={() => onOpenOverlay('declineUnenrollment')}
        />
        <Button label="Approve" onPress={() => onOpenOverlay('retire')} />
      </ButtonRow>
    </Card>
  );
}
