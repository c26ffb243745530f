import type { ReactNode } from 'react';
import { MemberCard } from '../../../components/rows/MemberCard';
import { Sheet } from '../../../components/overlays/Sheet';
import { ListRow } from '../../../components/rows/ListRow';
import { RowGroup } from '../../../components/rows/RowGroup';
import { ValueRow } from '../../../components/rows/ValueRow';
import { ScrollContent } from '../../../components/screen/ScrollContent';
import { AppText } from '../../../components/text/AppText';
import { useAppNavigation } from '../../../routing/useAppNavigation';
import { formatNumber } from '../../../utils/formatNumber';
import type { MemberOverlayProps } from './MemberOverlayProps';

export type MemberAction =
  'edit' | 'changeRole' | 'resetPassword' | 'changeActivation';

interface MemberSheetProps extends MemberOverlayProps {
  isCurrentUser: boolean;
  onSelect: (action: MemberAction) => void;
}

export function MemberSheet({
  member,
  isCurrentUser,
  onSelect,
  onClose,
}: MemberSheetProps): ReactNode {
  const navigation = useAppNavigation();

  function openDevices(): void {
    onClose();
    navigation.push('DeviceList', {
      filter: { user_id: member.user_id },
      title: member.display_name,
    });
  }

  return (
    <Sheet title="Member" onClose={onClose}>
      <ScrollContent>
        <MemberCard member={member}>
          <ValueRow
            label="Status"
            value={member.is_active ? 'Active' : 'Deactivated'}
          />
        </MemberCard>
        <RowGroup
          footnote={
            isCurrentUser ? 'Change your own password in Account.' : undefined
          }
        >
          {member.device_count > 0 && (
            <ListRow
              icon="tablet-portrait-outline"
              title="View devices"
              trailing={
                <AppText color="muted">
                  {formatNumber(member.device_count)}
                </AppText>
              }
              onPress={openDevices}
            />
          )}
          <ListRow
            icon="create-outline"
            title="Edit name and e-mail"
            onPress={() => onSelect('edit')}
          />
          <ListRow
            icon="shield-outline"
            title={
              member.role === 'admin' ? 'Make employee' : 'Make administrator'
            }
            onPress={() => onSelect('changeRole')}
          />
          {!isCurrentUser && (
            <ListRow
              icon="key-outline"
              title="Reset password"
              onPress={() => onSelect('resetPassword')}
            />
          )}
          <ListRow
            icon={member.is_active ? 'ban-outline' : 'refresh-outline'}
            title={member.is_active ? 'Deactivate' : 'Reactivate'}
            isDestructive={member.is_active}
            hasChevron={false}
            onPress={() => onSelect('changeActivation')}
          />
        </RowGroup>
      </ScrollContent>
    </Sheet>
  );
}
