import type { Policy } from '@tabard/contract';
import { useState, type ReactNode } from 'react';
import { ListRow } from '../../../../components/rows/ListRow';
import { RowGroup } from '../../../../components/rows/RowGroup';
import { AssignDevicesSheet } from './AssignDevicesSheet';
import { describeScope, hasScope } from './policyScope';
import { ScopeSheet } from './ScopeSheet';

interface AssignmentOptionsProps {
  policy: Policy;
  onAssigned: () => void;
  onCreateCode: () => void;
}

/** The ways in which a policy reaches a tablet. */
export function AssignmentOptions({
  policy,
  onAssigned,
  onCreateCode,
}: AssignmentOptionsProps): ReactNode {
  const [sheet, setSheet] = useState<'scope' | 'devices' | null>(null);
  const sheetProps = {
    policy,
    onSaved: onAssigned,
    onClose: () => setSheet(null),
  };
  return (
    <>
      <RowGroup>
        <ListRow
          icon="business-outline"
          title="Groups or all devices"
          subtitle={
            hasScope(policy)
              ? `Now: ${describeScope(policy)}`
              : 'Also reaches tablets that enroll later'
          }
          onPress={() => setSheet('scope')}
        />
        <ListRow
          icon="tablet-portrait-outline"
          title="Chosen devices"
          subtitle="For tablets that are already enrolled"
          onPress={() => setSheet('devices')}
        />
        <ListRow
          icon="qr-code-outline"
          title="Create an enrollment code"
          subtitle="New tablets get it as they enroll"
          onPress={onCreateCode}
        />
      </RowGroup>
      {sheet === 'scope' && <ScopeSheet {...sheetProps} />}
      {sheet === 'devices' && <AssignDevicesSheet {...sheetProps} />}
    </>
  );
}
