import type { Member } from '@tabard/contract';
import { memo, type ReactNode } from 'react';
import { Avatar } from '../../../components/icons/Avatar';
import { ListRow } from '../../../components/rows/ListRow';
import { RowMetadata } from '../../../components/rows/RowMetadata';
import { StatusBadge } from '../../../components/status/StatusBadge';
import { AppText } from '../../../components/text/AppText';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useHasTableRows } from '../../../hooks/useHasTableRows';
import { formatCode } from '../../../utils/formatCode';
import { formatCount } from '../../../utils/formatNumber';
import { ROLE_LABELS } from '../../../utils/roleLabels';

interface MemberRowProps {
  member: Member;
  isCurrentUser: boolean;
  onPress: (member: Member) => void;
}

/** Only the exceptions get a badge, so that they stand out in a long list. */
function AccessLabel({ member }: { member: Member }): ReactNode {
  if (!member.is_active) {
    return <StatusBadge label="Deactivated" tone="neutral" icon="ban" />;
  }
  if (member.role === 'admin') {
    return <StatusBadge label={ROLE_LABELS.admin} tone="info" icon="shield" />;
  }
  return (
    <AppText variant="caption" color="secondary">
      {ROLE_LABELS[member.role] ?? formatCode(member.role)}
    </AppText>
  );
}

export const MemberRow = memo(function MemberRowView({
  member,
  isCurrentUser,
  onPress,
}: MemberRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const hasColumns = useHasTableRows();
  const accessLabel = <AccessLabel member={member} />;
  const deviceCount = (
    <AppText variant="caption" color="muted">
      {member.device_count === 0
        ? 'No devices'
        : formatCount(member.device_count, 'device')}
    </AppText>
  );
  return (
    <ListRow
      leading={!hasLargeText && <Avatar name={member.display_name} />}
      title={
        isCurrentUser ? `${member.display_name} (you)` : member.display_name
      }
      subtitle={member.email}
      isEmphasized
      columns={hasColumns ? [accessLabel, deviceCount] : undefined}
      onPress={() => onPress(member)}
    >
      {!hasColumns && (
        <RowMetadata>
          {accessLabel}
          <AppText aria-hidden variant="caption" color="muted">
            ·
          </AppText>
          {deviceCount}
        </RowMetadata>
      )}
    </ListRow>
  );
});
