import type { Policy } from '@tabard/contract';
import { useState, type ReactNode } from 'react';
import { CardColumns } from '../../../components/cards/CardColumns';
import { ListRow } from '../../../components/rows/ListRow';
import { RowGroup } from '../../../components/rows/RowGroup';
import { FooterAction } from '../../../components/screen/FooterAction';
import { Screen } from '../../../components/screen/Screen';
import { ScrollContent } from '../../../components/screen/ScrollContent';
import { OfflineNotice } from '../../../components/states/OfflineNotice';
import { Banner } from '../../../components/status/Banner';
import { RelativeTime } from '../../../components/text/RelativeTime';
import { DiscardGuard } from '../../../forms/DiscardGuard';
import { SubmitButton } from '../../../forms/SubmitButton';
import { useUnguardedExit } from '../../../forms/useUnguardedExit';
import { useAppNavigation } from '../../../routing/useAppNavigation';
import { formatCount } from '../../../utils/formatNumber';
import { AssignPolicySheet } from '../policies/assignment/AssignPolicySheet';
import { describeScope } from '../policies/assignment/policyScope';
import { ScopeSheet } from '../policies/assignment/ScopeSheet';
import { DeletePolicyDialog } from './DeletePolicyDialog';
import { PolicyFields } from './PolicyFields';
import { RequeueDialog } from './RequeueDialog';
import { usePolicyUpdate } from './usePolicyUpdate';

interface StoredPolicyEditorProps {
  policy: Policy;
  fetchedAtMs: number;
}

export function StoredPolicyEditor({
  policy,
  fetchedAtMs,
}: StoredPolicyEditorProps): ReactNode {
  const { isExiting, exitScreen } = useUnguardedExit();
  const { form, basePolicy, submitForm, hasConflict, requeueDialogProps } =
    usePolicyUpdate(policy, exitScreen);
  const [overlay, setOverlay] = useState<'assign' | 'delete' | null>(null);
  const [isEditingScope, setIsEditingScope] = useState(false);
  const { device_count } = policy;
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
          <FooterAction>
            <SubmitButton
              form={form}
              label={
                device_count > 0
                  ? `Save for ${formatCount(device_count, 'device')}`
                  : 'Save'
              }
              onPress={submitForm}
            />
          </FooterAction>
        </>
      }
    >
      <ScrollContent>
        <OfflineNotice lastSyncedAt={fetchedAtMs} />
        <PolicyFields
          form={form}
          storedPolicy={{ ...basePolicy, device_count }}
        >
          <PolicyLinks policy={policy} onAssign={() => setOverlay('assign')} />
        </PolicyFields>
      </ScrollContent>
      {overlay === 'assign' && (
        <AssignPolicySheet policy={policy} onClose={() => setOverlay(null)} />
      )}
      {overlay === 'delete' && (
        <DeletePolicyDialog
          policy={policy}
          onDeleted={exitScreen}
          onEditScope={() => setIsEditingScope(true)}
          onClose={() => setOverlay(null)}
        />
      )}
      {isEditingScope && (
        <ScopeSheet policy={policy} onClose={() => setIsEditingScope(false)} />
      )}
      {requeueDialogProps && <RequeueDialog {...requeueDialogProps} />}
      {!isExiting && <DiscardGuard form={form} />}
    </Screen>
  );
}

interface PolicyLinksProps {
  policy: Policy;
  onAssign: () => void;
}

function PolicyLinks({ policy, onAssign }: PolicyLinksProps): ReactNode {
  const navigation = useAppNavigation();
  const { id, name } = policy;
  return (
    <CardColumns
      left={
        <RowGroup>
          <ListRow
            icon="tablet-portrait-outline"
            title="Assignment"
            subtitle={describeScope(policy)}
            onPress={onAssign}
          />
        </RowGroup>
      }
      right={
        <RowGroup>
          <ListRow
            icon="time-outline"
            title="Activity"
            subtitle={
              <>
                Last saved <RelativeTime timestamp={policy.updated_at} />
              </>
            }
            onPress={() =>
              navigation.push('Activity', { subject: { id, name } })
            }
          />
        </RowGroup>
      }
    />
  );
}
