import type { ReactNode } from 'react';
import { ListRow } from '../../../components/rows/ListRow';
import { RowGroup } from '../../../components/rows/RowGroup';
import { useSignedInSession } from '../../../context/SessionContext';
import { useLocationStatus } from '../../../hooks/agentHooks';
import { LocationRow } from '../LocationRow';

export function DeviceSummary({ name }: { name: string }): ReactNode {
  const { account } = useSignedInSession();
  const locationStatus = useLocationStatus();
  return (
    <RowGroup>
      <ListRow
        icon="tablet-portrait-outline"
        title={name}
        subtitle={`Managed by ${account.organisation.name}`}
        isEmphasized
      />
      <LocationRow status={locationStatus} />
    </RowGroup>
  );
}
