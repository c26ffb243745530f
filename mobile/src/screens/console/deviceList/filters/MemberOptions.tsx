import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchPill } from '../../../../components/inputs/SearchPill';
import { PagedItemList } from '../../../../components/screen/PagedItemList';
import { NoMatchState } from '../../../../components/states/NoMatchState';
import { useSearch } from '../../../../hooks/useSearch';
import { useMemberList } from '../../../../queries/members';
import { OptionRow, type OptionChoice } from './OptionRow';

export function MemberOptions(choice: OptionChoice): ReactNode {
  const search = useSearch();
  const list = useMemberList({ search: search.term });
  return (
    <PagedItemList
      list={list}
      getKey={member => member.user_id}
      header={
        <View style={styles.search}>
          <SearchPill label="Search members" search={search} />
        </View>
      }
      renderItem={({ user_id, display_name, email, device_count }) => (
        <OptionRow
          option={{
            label: display_name,
            filter: { user_id },
            count: device_count,
          }}
          subtitle={email}
          {...choice}
        />
      )}
      emptyState={<NoMatchState onClear={() => search.setText('')} />}
    />
  );
}

const styles = StyleSheet.create({
  search: { flexDirection: 'row' },
});
