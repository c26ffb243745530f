import type { ReactNode } from 'react';
import { Sheet } from '../../../../components/overlays/Sheet';
import { PagedItemList } from '../../../../components/screen/PagedItemList';
import type { DeviceSheetProps } from '../DeviceSectionProps';
import { EnrollmentRow } from './EnrollmentRow';
import { useEnrollmentList } from './useEnrollmentList';

export function EnrollmentsSheet({
  device,
  onClose,
}: DeviceSheetProps): ReactNode {
  const list = useEnrollmentList(device.id);
  return (
    <Sheet title={`Users of ${device.name}`} isFullHeight onClose={onClose}>
      <PagedItemList
        list={list}
        getKey={enrollment => enrollment.id}
        renderItem={enrollment => <EnrollmentRow enrollment={enrollment} />}
        // Enrolling creates the device, so it always has an enrollment.
        emptyState={null}
      />
    </Sheet>
  );
}
