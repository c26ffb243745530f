import type { DeviceEnrollment } from '@tabard/contract';
import { useState, type ReactNode } from 'react';
import { Sheet } from '../../../../components/overlays/Sheet';
import { ListRow } from '../../../../components/rows/ListRow';
import { RowGroup } from '../../../../components/rows/RowGroup';
import { PagedItemList } from '../../../../components/screen/PagedItemList';
import type { PagedList } from '../../../../queries/usePagedList';
import { EnrollmentRow } from './EnrollmentRow';

const MAX_ROW_COUNT = 3;

interface EnrollmentGroupProps {
  deviceName: string;
  list: PagedList<DeviceEnrollment>;
}

/** The tablet's most recent users, and a sheet with all of them. */
export function EnrollmentGroup({
  deviceName,
  list,
}: EnrollmentGroupProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <RowGroup title="Used by">
        {list.isLoading && <ListRow icon="person-outline" title="Loading…" />}
        {list.error && (
          <ListRow
            icon="refresh"
            iconTone="danger"
            title="The users could not be loaded"
            subtitle="Tap to load them again."
            hasChevron={false}
            onPress={list.refreshItems}
          />
        )}
        {list.items.slice(0, MAX_ROW_COUNT).map(enrollment => (
          <EnrollmentRow key={enrollment.id} enrollment={enrollment} />
        ))}
        {list.items.length > MAX_ROW_COUNT && (
          <ListRow
            title="Show all users"
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </RowGroup>
      {isSheetOpen && (
        <Sheet
          title={`Users of ${deviceName}`}
          isFullHeight
          onClose={() => setIsSheetOpen(false)}
        >
          <PagedItemList
            list={list}
            getKey={enrollment => enrollment.id}
            renderItem={enrollment => <EnrollmentRow enrollment={enrollment} />}
            // Enrolling creates the device, so it always has an enrollment.
            emptyState={null}
          />
        </Sheet>
      )}
    </>
  );
}
