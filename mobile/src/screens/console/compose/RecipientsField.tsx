import { useImperativeHandle, useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ChoiceChips } from '../../../components/inputs/ChoiceChips';
import { DevicePickerSheet } from '../../../components/overlays/DevicePickerSheet';
import { RowGroup } from '../../../components/rows/RowGroup';
import { FieldFrame } from '../../../forms/FieldFrame';
import { spacing } from '../../../theme';
import { FilterCountRow } from './FilterCountRow';
import type { MessageFormProps } from './messageFormSchema';
import { SelectedDevicesRow } from './SelectedDevicesRow';

export function RecipientsField({
  form,
  filterTarget,
}: MessageFormProps): ReactNode {
  const { control } = form;
  const { field: targetType } = useController({
    control,
    name: 'targetType',
    rules: { deps: 'device_ids' },
  });
  const { field: deviceIds, fieldState } = useController({
    control,
    name: 'device_ids',
  });
  const [isChoosing, setIsChoosing] = useState(false);
  const isFiltered = Object.values(filterTarget.filter).some(Boolean);

  // A failed submit focuses the first invalid field, whose error may be scrolled out of view.
  useImperativeHandle(deviceIds.ref, () => ({
    focus: () => setIsChoosing(true),
  }));

  return (
    <>
      <FieldFrame label="Recipients" errorMessage={fieldState.error?.message}>
        <View style={styles.controls}>
          <ChoiceChips
            label="Recipients"
            options={[
              { value: 'selection', label: 'Selected devices' },
              {
                value: 'filter',
                label: isFiltered ? 'All that match' : 'All devices',
              },
            ]}
            value={targetType.value}
            onChange={targetType.onChange}
          />
          <RowGroup>
            {targetType.value === 'filter' ? (
              <FilterCountRow filterTarget={filterTarget} />
            ) : (
              <SelectedDevicesRow
                deviceIds={deviceIds.value}
                onPress={() => setIsChoosing(true)}
              />
            )}
          </RowGroup>
        </View>
      </FieldFrame>
      {isChoosing && (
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
