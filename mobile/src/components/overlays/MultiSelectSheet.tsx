import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConfirmation } from '../../hooks/useConfirmation';
import { spacing } from '../../theme';
import { formatNumber } from '../../utils/formatNumber';
import { toggleId } from '../../utils/toggleId';
import { Button } from '../buttons/Button';
import { DeletedChoiceNotice } from '../inputs/DeletedChoiceNotice';
import { Banner } from '../status/Banner';
import { AppText } from '../text/AppText';
import { PickerList, type PickerItem, type PickerSource } from './PickerList';
import { Sheet, type SheetProps } from './Sheet';

interface MultiSelectSheetProps<Item>
  extends PickerSource<Item>, Pick<SheetProps, 'title' | 'onClose'> {
  initialIds: string[];
  /** Names an action, which is disabled while there is nothing to apply it to. The default is "Done". */
  confirmLabel?: string;
  /** Awaited, then the sheet closes. If it rejects, the sheet stays open with the error. */
  onConfirm: (selectedIds: string[]) => unknown;
  /** Called after `onConfirm` succeeds, unless the sheet was left meanwhile. */
  onDone?: () => void;
}

export function MultiSelectSheet<Item extends PickerItem>({
  title,
  initialIds,
  confirmLabel,
  onConfirm,
  onDone,
  onClose,
  ...source
}: MultiSelectSheetProps<Item>): ReactNode {
  const [selectedIds, setSelectedIds] = useState(initialIds);
  // A refetch can change the caller's `initialIds` while the sheet is open.
  const [openingIds] = useState(initialIds);
  const { submitInput, isPending, refusalMessage } = useConfirmation(
    () => onConfirm(selectedIds),
    () => {
      onDone?.();
      onClose();
    },
  );
  const isChanged =
    selectedIds.length !== openingIds.length ||
    selectedIds.some(id => !openingIds.includes(id));

  return (
    <Sheet
      title={title}
      isFullHeight
      hasUnsavedChanges={isChanged}
      isSaving={isPending}
      onClose={onClose}
      footer={
        <>
          {/* A record that a server search leaves out may still exist. */}
          {!source.serverSearch && (
            <DeletedChoiceNotice
              list={source.list}
              selectedIds={selectedIds}
              onChange={setSelectedIds}
            />
          )}
          {refusalMessage !== undefined && (
            <Banner tone="danger" message={refusalMessage} />
          )}
          <View style={styles.summary}>
            <AppText color="muted" style={styles.half}>
              {formatNumber(selectedIds.length)} selected
            </AppText>
            <View style={styles.half}>
              <Button
                label={confirmLabel ?? 'Done'}
                isDisabled={
                  confirmLabel !== undefined &&
                  selectedIds.length === 0 &&
                  !isChanged
                }
                isLoading={isPending}
                onPress={isChanged ? submitInput : onClose}
              />
            </View>
          </View>
        </>
      }
    >
      <PickerList
        {...source}
        role="checkbox"
        selectedIds={selectedIds}
        onPress={item => setSelectedIds(ids => toggleId(ids, item.id))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
  },
  half: { flex: 1 },
});
