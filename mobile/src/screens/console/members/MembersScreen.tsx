import type { Member } from '@tabard/contract';
import { useState, type ReactNode } from 'react';
import { FloatingActionButton } from '../../../components/buttons/FloatingActionButton';
import { SearchPill } from '../../../components/inputs/SearchPill';
import { PagedItemList } from '../../../components/screen/PagedItemList';
import { Screen } from '../../../components/screen/Screen';
import { NoMatchState } from '../../../components/states/NoMatchState';
import { useSignedInSession } from '../../../context/SessionContext';
import { useSearch } from '../../../hooks/useSearch';
import { useMemberList } from '../../../queries/members';
import type { ScreenProps } from '../../../routing/routes';
import { MemberActions } from './MemberActions';
import { MemberRow } from './MemberRow';
import { NewMemberSheet } from './NewMemberSheet';

export function MembersScreen({
  navigation,
}: ScreenProps<'Members'>): ReactNode {
  const { account } = useSignedInSession();
  const search = useSearch();
  const list = useMemberList({ search: search.term });
  const [isAdding, setIsAdding] = useState(false);
  const [selectedMember, setSelectedMember] = useState<Member | null>(null);
  return (
    <Screen
      title="Members"
      actions={[
        {
          icon: 'cloud-upload-outline',
          label: 'Import members',
          onPress: () => navigation.push('Import', { kind: 'members' }),
        },
      ]}
      floatingControls={
        <>
          <SearchPill label="Search members" search={search} />
          <FloatingActionButton
            label="New member"
            onPress={() => setIsAdding(true)}
          />
        </>
      }
    >
      <PagedItemList
        list={list}
        getKey={member => member.user_id}
        renderItem={member => (
          <MemberRow
            member={member}
            isCurrentUser={member.user_id === account.user_id}
            onPress={setSelectedMember}
          />
        )}
        // The signed-in admin is a member, so only a search can empty the list.
        emptyState={<NoMatchState onClear={() => search.setText('')} />}
      />
      {isAdding && <NewMemberSheet onClose={() => setIsAdding(false)} />}
      {selectedMember && (
        <MemberActions
          member={
            list.items.find(
              member => member.user_id === selectedMember.user_id,
            ) ?? selectedMember
          }
          isCurrentUser={selectedMember.user_id === account.user_id}
          onClose={() => setSelectedMember(null)}
        />
      )}
    </Screen>
  );
}
