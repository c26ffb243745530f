import type { Policy } from '@tabard/contract';
import { useState, type ReactNode } from 'react';
import { ListRow } from '../../../components/rows/ListRow';
import { RowGroup } from '../../../components/rows/RowGroup';
import { Screen } from '../../../components/screen/Screen';
import { ScrollContent } from '../../../components/screen/ScrollContent';
import { OfflineNotice } from '../../../components/states/OfflineNotice';
import { Banner } from '../../../components/status/Banner';
import { DiscardGuard } from '../../../forms/DiscardGuard';
import { SubmitButton } from '../../../forms/SubmitButton';
import { useUnguardedExit } from '../../../forms/useUnguardedExit';
import { formatCount } from '../../../utils/formatNumber';
import { AssignDevicesSheet } from '../policies/AssignDevicesSheet';
import { DeletePolicyDialog } from './DeletePolicyDialog';
import { PolicyFields } from './PolicyFields';
import { usePolicyUpdate } from './usePolicyUpdate';

interface StoredPolicyEditorProps {
  policy: Policy;
  fetchedAtMs: number;
}

export function StoredPolicyEditor({
  policy,
  fetchedAtMs,
}: StoredPolicyEditorProps): ReactNode {
  const { form, submitForm, hasConflict } = usePolicyUpdate(policy);
  const { isExiting, exitScreen } = useUnguardedExit();
  const [overlay, setOverlay] = useState<'assign' | 'delete' | null>(null);
  const isAssigned = policy.device_count > 0;
  const devices = formatCount(policy.device_count, 'device');
  return (
    <Screen
      title="Edit policy"
      actions={[
        {
          icon: 'trash-outline',
          label: 'Delete policy',
          onPress: () => setOverlay('delete'),
        },
      ]}
      footer={
        <>
          {hasConflict && (
            <Banner
              tone="warning"
              title="Not saved: this policy has changed"
              message="The form now shows the latest version with your edits. Check it and save again."
            />
          )}
          <SubmitButton
            form={form}
            label={isAssigned ? `Save for ${devices}` : 'Save'}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScrollContent>
        <OfflineNotice lastSyncedAt={fetchedAtMs} />
        {isAssigned && (
          <Banner
            tone="info"
            title={`An edit affects ${devices}`}
            message="The policy's profiles and certificates have to be installed again."
          />
        )}
        <PolicyFields form={form} storedPolicy={policy} />
        <RowGroup>
          <ListRow
            icon="tablet-portrait-outline"
            title="Assign to devices"
            subtitle={isAssigned ? `Assigned to ${devices}` : 'Not assigned'}
            isEmphasized
            onPress={() => setOverlay('assign')}
          />
        </RowGroup>
      </ScrollContent>
      {overlay === 'assign' && (
        <AssignDevicesSheet policy={policy} onClose={() => setOverlay(null)} />
      )}
      {overlay === 'delete' && (
        <DeletePolicyDialog
          policy={policy}
          onDeleted={exitScreen}
          onClose={() => setOverlay(null)}
        />
      )}
      {!isExiting && <DiscardGuard form={form} />}
    </Screen>
  );
}
