import type { DeviceEnrollment } from '@tabard/contract';
import type { ReactNode } from 'react';
import { ListRow } from '../../../../components/rows/ListRow';
import { RowGroup } from '../../../../components/rows/RowGroup';
import type { PagedList } from '../../../../queries/usePagedList';
import { EnrollmentRow } from './EnrollmentRow';

const MAX_ROW_COUNT = 3;

interface EnrollmentGroupProps {
  list: PagedList<DeviceEnrollment>;
  onShowAll: () => void;
}

/** The tablet's most recent users. */
export function EnrollmentGroup({
  list,
  onShowAll,
}: EnrollmentGroupProps): ReactNode {
  return (
    <RowGroup title="Used by">
      {list.isLoading && <ListRow icon="person-outline" title="Loading…" />}
      {list.error && (
        <ListRow
          icon="refresh"
          iconTone="danger"
          title="The users could not be loaded"
          subtitle="Tap to load them again."
          hasChevron={false}
          onPress={list.refresh}
        />
      )}
      {list.items.slice(0, MAX_ROW_COUNT).map(enrollment => (
        <EnrollmentRow key={enrollment.id} enrollment={enrollment} />
      ))}
      {list.items.length > MAX_ROW_COUNT && (
        <ListRow title="Show all users" onPress={onShowAll} />
      )}
    </RowGroup>
  );
}
