import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { ListRow } from '../../../components/rows/ListRow';
import { RowGroup } from '../../../components/rows/RowGroup';
import { ScrollContent } from '../../../components/screen/ScrollContent';
import { useAppNavigation } from '../../../routing/useAppNavigation';
import { describeGroupDevices, describeGroupPolicies } from './describeGroup';
import {
  DeleteGroupDialog,
  GroupPoliciesSheet,
  MoveDevicesSheet,
  type GroupOverlayProps,
} from './groupOverlays';
import { GroupNameSheet } from './GroupNameSheet';

type GroupAction = 'policies' | 'moveDevices' | 'rename' | 'delete';

export function GroupSheet({ group, onClose }: GroupOverlayProps): ReactNode {
  const navigation = useAppNavigation();
  const [action, setAction] = useState<GroupAction | null>(null);
  const overlayProps = { group, onClose: () => setAction(null) };

  function openDevices(): void {
    onClose();
    navigation.push('DeviceList', {
      filter: { group_id: group.id },
      title: group.name,
    });
  }

  function openCodeForm(): void {
    onClose();
    navigation.push('Enrollment', { groupId: group.id });
  }

  return (
    <>
      <Sheet
        title={group.name}
        onClose={onClose}
        footer={
          <ButtonRow>
            <Button
              label="Rename"
              variant="secondary"
              onPress={() => setAction('rename')}
            />
            <Button
              label="Delete group"
              variant="destructive"
              onPress={() => setAction('delete')}
            />
          </ButtonRow>
        }
      >
        <ScrollContent>
          <RowGroup>
            <ListRow
              icon="shield-checkmark-outline"
              title="Policies"
              subtitle={describeGroupPolicies(group)}
              onPress={() => setAction('policies')}
            />
            <ListRow
              icon="grid-outline"
              title={describeGroupDevices(group)}
              onPress={group.device_count > 0 ? openDevices : undefined}
            />
          </RowGroup>
          <RowGroup title="Add tablets">
            <ListRow
              icon="qr-code-outline"
              title="Create an enrollment code"
              subtitle="New tablets join as they enroll"
              onPress={openCodeForm}
            />
            <ListRow
              icon="tablet-portrait-outline"
              title="Move devices here"
              subtitle="They leave their current group"
              onPress={() => setAction('moveDevices')}
            />
          </RowGroup>
        </ScrollContent>
      </Sheet>
      {action === 'policies' && <GroupPoliciesSheet {...overlayProps} />}
      {action === 'moveDevices' && <MoveDevicesSheet {...overlayProps} />}
      {action === 'rename' && <GroupNameSheet {...overlayProps} />}
      {action === 'delete' && (
        <DeleteGroupDialog
          {...overlayProps}
          onDeleted={onClose}
          onOpenDevices={openDevices}
        />
      )}
    </>
  );
}
