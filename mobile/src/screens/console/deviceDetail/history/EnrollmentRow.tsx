import type { DeviceEnrollment } from '@tabard/contract';
import type { ReactNode } from 'react';
import { Avatar } from '../../../../components/icons/Avatar';
import { ListRow } from '../../../../components/rows/ListRow';
import { useNow } from '../../../../hooks/useNow';
import { formatDate, formatDuration } from '../../../../utils/formatTime';

export function EnrollmentRow({
  enrollment,
}: {
  enrollment: DeviceEnrollment;
}): ReactNode {
  const nowMs = useNow();
  const { member, started_at, ended_at } = enrollment;
  const period =
    ended_at === null
      ? `Since ${formatDate(started_at)}`
      : `${formatDate(started_at)} – ${formatDate(ended_at)}`;
  return (
    <ListRow
      leading={<Avatar name={member.display_name} />}
      title={member.display_name}
      subtitle={`${period} · ${formatDuration(started_at, ended_at ?? nowMs)}`}
      isEmphasized={ended_at === null}
    />
  );
}
