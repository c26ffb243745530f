import type { Group } from '@tabard/contract';
import type { ReactNode } from 'react';
import { ListRow } from '../../../components/rows/ListRow';
import { StatusBadge } from '../../../components/status/StatusBadge';
import { AppText } from '../../../components/text/AppText';
import { useHasTableRows } from '../../../hooks/useHasTableRows';
import {
  describeGroup,
  describeGroupDevices,
  describeGroupPolicies,
} from './describeGroup';

function PolicyBadges({ group }: { group: Group }): ReactNode {
  if (group.policies.length === 0) {
    return (
      <AppText variant="caption" color="muted">
        {describeGroupPolicies(group)}
      </AppText>
    );
  }
  return group.policies.map(({ id, name }) => (
    <StatusBadge
      key={id}
      label={name}
      tone="neutral"
      icon="shield-checkmark-outline"
    />
  ));
}

export function GroupRow({
  group,
  onPress,
}: {
  group: Group;
  onPress: () => void;
}): ReactNode {
  const isTable = useHasTableRows();
  const columns = [
    <PolicyBadges group={group} />,
    <AppText variant="caption" color="secondary" align="right">
      {describeGroupDevices(group)}
    </AppText>,
  ];
  return (
    <ListRow
      icon="business-outline"
      title={group.name}
      subtitle={!isTable && describeGroup(group)}
      columns={isTable ? columns : undefined}
      isEmphasized
      onPress={onPress}
    />
  );
}
