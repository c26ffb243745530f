import type { DeviceFilter, TargetPreview } from '@tabard/contract';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ChoiceChips } from '../../../components/inputs/ChoiceChips';
import { DeletedChoiceNotice } from '../../../components/inputs/DeletedChoiceNotice';
import { DevicePickerSheet } from '../../../components/overlays/DevicePickerSheet';
import { ListRow } from '../../../components/rows/ListRow';
import { RowGroup } from '../../../components/rows/RowGroup';
import { Banner } from '../../../components/status/Banner';
import { FieldFrame } from '../../../forms/FieldFrame';
import { useGroupList } from '../../../queries/groups';
import { spacing } from '../../../theme';
import { GroupPickerSheet } from '../groups/GroupPickerSheet';
import { describeRetiredRecipients } from './describeRecipients';
import { buildTarget, type MessageFormProps } from './messageFormSchema';
import { TargetRow } from './TargetRow';

const TARGET_ICONS = {
  selection: 'tablet-portrait-outline',
  group: 'business-outline',
  filter: 'grid-outline',
} as const;

function getFilterLabel(filter: DeviceFilter = {}): string {
  if (filter.unread_message_id !== undefined) {
    return 'Not read yet';
  }
  return Object.values(filter).some(Boolean) ? 'All that match' : 'All devices';
}

export function RecipientsField({
  form: { control },
}: MessageFormProps): ReactNode {
  const groupList = useGroupList();
  // The schema reports missing recipients of any type on `device_ids`.
  const rules = { deps: 'device_ids' } as const;
  const { field: targetType } = useController({
    control,
    name: 'targetType',
    rules,
  });
  const { field: groupId } = useController({ control, name: 'groupId', rules });
  const { field: deviceIds, fieldState } = useController({
    control,
    name: 'device_ids',
  });
  const filterTarget = useWatch({ control, name: 'filterTarget' });
  const [isChoosing, setIsChoosing] = useState(false);
  const [retiredDevices, setRetiredDevices] = useState<
    TargetPreview['retired_devices']
  >([]);

  const isGroup = targetType.value === 'group';
  const target = buildTarget({
    targetType: targetType.value,
    device_ids: deviceIds.value,
    groupId: groupId.value,
    filterTarget,
  });
  const rowProps = {
    icon: TARGET_ICONS[targetType.value],
    onPress:
      targetType.value === 'filter' ? undefined : () => setIsChoosing(true),
  };

  function dropRetiredDevices(devices: TargetPreview['retired_devices']): void {
    setRetiredDevices([...retiredDevices, ...devices]);
    deviceIds.onChange(
      deviceIds.value.filter(id => !devices.some(device => device.id === id)),
    );
  }

  return (
    <>
      <FieldFrame
        label="Recipients"
        errorMessage={
          isGroup && fieldState.invalid
            ? 'Choose a group'
            : fieldState.error?.message
        }
      >
        <View style={styles.controls}>
          <ChoiceChips
            label="Recipients"
            options={[
              { value: 'selection', label: 'Selected devices' },
              { value: 'group', label: 'Group' },
              { value: 'filter', label: getFilterLabel(filterTarget.filter) },
            ]}
            value={targetType.value}
            onChange={targetType.onChange}
          />
          <RowGroup>
            {target ? (
              <TargetRow
                {...rowProps}
                target={target}
                name={
                  isGroup
                    ? groupList.items.find(({ id }) => id === groupId.value)
                        ?.name
                    : undefined
                }
                onDevicesRetired={dropRetiredDevices}
              />
            ) : (
              <ListRow
                {...rowProps}
                title={isGroup ? 'Choose group' : 'Choose devices'}
              />
            )}
          </RowGroup>
          {targetType.value === 'selection' && retiredDevices.length > 0 && (
            <Banner
              tone="warning"
              message={describeRetiredRecipients(retiredDevices)}
            />
          )}
          {isGroup && (
            <DeletedChoiceNotice
              list={groupList}
              selectedIds={groupId.value === null ? [] : [groupId.value]}
              onChange={() => groupId.onChange(null)}
            />
          )}
        </View>
      </FieldFrame>
      {isChoosing && isGroup && (
        <GroupPickerSheet
          isRequired
          selectedId={groupId.value}
          onSelect={group => groupId.onChange(group?.id ?? null)}
          onClose={() => setIsChoosing(false)}
        />
      )}
      {isChoosing && !isGroup && (
        <DevicePickerSheet
          title="Choose devices"
          initialIds={deviceIds.value}
          onConfirm={deviceIds.onChange}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ controls: { gap: spacing.sm } });
