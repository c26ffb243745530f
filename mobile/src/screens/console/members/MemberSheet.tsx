import type { ReactNode } from 'react';
import { Sheet } from '../../../components/overlays/Sheet';
import { ListRow } from '../../../components/rows/ListRow';
import { MemberCard } from '../../../components/rows/MemberCard';
import { RowGroup } from '../../../components/rows/RowGroup';
import { ValueRow } from '../../../components/rows/ValueRow';
import { ScrollContent } from '../../../components/screen/ScrollContent';
import { AppText } from '../../../components/text/AppText';
import { useAppNavigation } from '../../../routing/useAppNavigation';
import { formatNumber } from '../../../utils/formatNumber';
import type { MemberOverlayProps } from './MemberOverlayProps';

export type MemberAction =
  | 'edit'
  | 'changeRole'
  | 'resetPassword'
  | 'changeActivation'
  | 'retireDevices'
  | 'erase';

interface MemberSheetProps extends MemberOverlayProps {
  isCurrentUser: boolean;
  onSelect: (action: MemberAction) => void;
}

export function MemberSheet(props: MemberSheetProps): ReactNode {
  const { member, onClose } = props;
  return (
    <Sheet title="Member" onClose={onClose}>
      <ScrollContent>
        <MemberCard member={member}>
          {!member.is_active && <ValueRow label="Status" value="Deactivated" />}
        </MemberCard>
        <MemberLinks {...props} />
        {!member.is_active && <FormerMemberRows {...props} />}
        <AccountRows {...props} />
      </ScrollContent>
    </Sheet>
  );
}

function MemberLinks({ member, onClose }: MemberSheetProps): ReactNode {
  const navigation = useAppNavigation();

  function openDevices(): void {
    onClose();
    navigation.push('DeviceList', {
      filter: { user_id: member.user_id },
      title: member.display_name,
    });
  }

  function openActivity(): void {
    onClose();
    navigation.push('Activity', {
      subject: { id: member.user_id, name: member.display_name },
    });
  }

  return (
    <RowGroup>
      {member.device_count > 0 && (
        <ListRow
          icon="tablet-portrait-outline"
          title="View devices"
          trailing={
            <AppText color="muted">{formatNumber(member.device_count)}</AppText>
          }
          onPress={openDevices}
        />
      )}
      <ListRow icon="time-outline" title="Activity" onPress={openActivity} />
    </RowGroup>
  );
}

function AccountRows({
  member,
  isCurrentUser,
  onSelect,
}: MemberSheetProps): ReactNode {
  return (
    <RowGroup
      footnote={
        isCurrentUser ? 'Change your own password in Account.' : undefined
      }
    >
      <ListRow
        icon="create-outline"
        title="Edit name and e-mail"
        onPress={() => onSelect('edit')}
      />
      <ListRow
        icon="shield-outline"
        title={member.role === 'admin' ? 'Make employee' : 'Make administrator'}
        onPress={() => onSelect('changeRole')}
      />
      {!isCurrentUser && (
        <ListRow
          icon="key-outline"
          title="Reset password"
          onPress={() => onSelect('resetPassword')}
        />
      )}
      {member.is_active && (
        <ListRow
          icon="ban-outline"
          title="Deactivate"
          isDestructive
          hasChevron={false}
          onPress={() => onSelect('changeActivation')}
        />
      )}
    </RowGroup>
  );
}

function FormerMemberRows({ member, onSelect }: MemberSheetProps): ReactNode {
  const hasDevices = member.device_count > 0;
  return (
    <RowGroup
      footnote={
        hasDevices
          ? 'Personal data can be erased once their tablets are retired or handed over.'
          : undefined
      }
    >
      <ListRow
        icon="refresh-outline"
        title="Reactivate"
        hasChevron={false}
        onPress={() => onSelect('changeActivation')}
      />
      <ListRow
        icon={hasDevices ? 'archive-outline' : 'trash-outline'}
        title={hasDevices ? 'Retire their tablets' : 'Erase personal data'}
        isDestructive
        hasChevron={false}
        onPress={() => onSelect(hasDevices ? 'retireDevices' : 'erase')}
      />
    </RowGroup>
  );
}
