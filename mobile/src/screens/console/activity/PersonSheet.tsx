import type { MemberReference } from '@tabard/contract';
import type { ReactNode } from 'react';
import { SingleSelectSheet } from '../../../components/overlays/SingleSelectSheet';
import { useSearch } from '../../../hooks/useSearch';
import { useMemberList } from '../../../queries/members';

interface PersonSheetProps {
  person: MemberReference | null;
  onSelect: (person: MemberReference | null) => void;
  onClose: () => void;
}

/** Lists the administrators. A search covers all members, so that it finds former administrators. */
export function PersonSheet({
  person,
  onSelect,
  onClose,
}: PersonSheetProps): ReactNode {
  const search = useSearch();
  const list = useMemberList(
    search.term ? { search: search.term } : { role: 'admin' },
  );
  const items = list.items.map(member => ({
    ...member,
    id: member.user_id,
    name: member.display_name,
  }));
  return (
    <SingleSelectSheet
      title="Person"
      list={{ ...list, items }}
      searchLabel="Search all members"
      serverSearch={search}
      getSubtitle={member => member.email}
      // The signed-in admin is listed, so only a search can empty the list.
      emptyState={null}
      noneLabel="Anyone"
      selectedId={person?.user_id ?? null}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
