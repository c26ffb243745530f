import type { Member } from '@tabard/contract';
import type { ReactNode } from 'react';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { formatCode } from '../../utils/formatCode';
import { ROLE_LABELS } from '../../utils/roleLabels';
import { Avatar } from '../icons/Avatar';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';
import { ValueRow } from './ValueRow';

interface MemberCardProps {
  member: Pick<Member, 'display_name' | 'email' | 'role'>;
  /** Further rows. */
  children?: ReactNode;
}

export function MemberCard({ member, children }: MemberCardProps): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <RowGroup>
      <ListRow
        leading={
          !hasLargeText && <Avatar name={member.display_name} size={56} />
        }
        title={member.display_name}
        subtitle={member.email}
        isEmphasized
      />
      <ValueRow
        label="Role"
        value={ROLE_LABELS[member.role] ?? formatCode(member.role)}
      />
      {children}
    </RowGroup>
  );
}
