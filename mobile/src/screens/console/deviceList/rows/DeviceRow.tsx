import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../../../components/buttons/Touchable';
import { Icon } from '../../../../components/icons/Icon';
import { useHasTableRows } from '../../../../hooks/useHasTableRows';
import { useAppNavigation } from '../../../../routing/useAppNavigation';
import { spacing } from '../../../../theme';
import { CompactContent } from './CompactContent';
import type { DeviceContentProps } from './DeviceNotes';
import { TableContent, TableHeading } from './TableContent';

const CHECKBOX_SIZE = 22;

interface DeviceRowProps extends DeviceContentProps {
  isFirst: boolean;
  /** Undefined outside selection mode. */
  isChecked: boolean | undefined;
  onToggle: (deviceId: string) => void;
}

export const DeviceRow = memo(function DeviceRowView({
  device,
  filter,
  isFirst,
  isChecked,
  onToggle,
}: DeviceRowProps): ReactNode {
  const navigation = useAppNavigation();
  const isTable = useHasTableRows();
  const Content = isTable ? TableContent : CompactContent;
  const isSelectable = device.status !== 'retired';
  const hasCheckbox = isSelectable && isChecked !== undefined;

  function toggleDevice(): void {
    onToggle(device.id);
  }

  function openDetail(): void {
    navigation.push('DeviceDetail', { deviceId: device.id });
  }

  return (
    <>
      {isTable && isFirst && (
        <TableHeading
          leadingWidth={hasCheckbox ? CHECKBOX_SIZE + spacing.md : 0}
        />
      )}
      <Touchable
        role={hasCheckbox ? 'checkbox' : 'button'}
        aria-checked={hasCheckbox ? isChecked : undefined}
        feedback="highlight"
        onPress={hasCheckbox ? toggleDevice : openDetail}
        onLongPress={isSelectable ? toggleDevice : undefined}
        style={[styles.row, isTable && styles.tableRow]}
      >
        {hasCheckbox && (
          <Icon
            name={isChecked ? 'checkbox' : 'square-outline'}
            size={CHECKBOX_SIZE}
            color={isChecked ? 'default' : 'muted'}
          />
        )}
        <Content device={device} filter={filter} />
      </Touchable>
    </>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  tableRow: { paddingVertical: spacing.sm },
});
