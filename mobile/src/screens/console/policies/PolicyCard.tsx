import type { Policy } from '@tabard/contract';
import { memo, type ReactNode } from 'react';
import { ListRow } from '../../../components/rows/ListRow';
import { RowGroup } from '../../../components/rows/RowGroup';
import { RelativeTime } from '../../../components/text/RelativeTime';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { PolicyRollout } from './PolicyRollout';
import { SectionIcons } from './SectionIcons';

interface PolicyCardProps {
  policy: Policy;
  onAssign: (policy: Policy) => void;
}

export const PolicyCard = memo(function PolicyCardView({
  policy,
  onAssign,
}: PolicyCardProps): ReactNode {
  const navigation = useAppNavigation();
  const { isWide } = useWindowLayout();
  return (
    <RowGroup>
      <ListRow
        title={policy.name}
        subtitle={
          <>
            Version {policy.version} · Saved{' '}
            <RelativeTime timestamp={policy.updated_at} />
          </>
        }
        // Cards that stand side by side keep one height.
        numberOfLines={isWide ? 1 : undefined}
        isEmphasized
        onPress={() => navigation.push('PolicyEditor', { policyId: policy.id })}
      >
        <SectionIcons policy={policy} />
      </ListRow>
      <PolicyRollout policy={policy} onAssign={() => onAssign(policy)} />
    </RowGroup>
  );
});
