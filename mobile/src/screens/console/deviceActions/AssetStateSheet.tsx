import { assetStateSchema, type AssetState } from '@tabard/contract';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/buttons/Button';
import { describeAssetState } from '../../../components/compliance/assetStates';
import { Sheet } from '../../../components/overlays/Sheet';
import { ChoiceRow } from '../../../components/rows/ChoiceRow';
import { RowGroup } from '../../../components/rows/RowGroup';
import { ScrollContent } from '../../../components/screen/ScrollContent';
import { Banner } from '../../../components/status/Banner';
import { useToast } from '../../../context/ToastContext';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useChangeAssetState } from '../../../queries/devices';
import { formatCount } from '../../../utils/formatNumber';
import { describeAssetStateChange } from './describeOutcomes';
import type { DeviceActionProps } from './DeviceActionProps';
import { TargetNames } from './TargetNames';

const STATE_EFFECTS: Record<AssetState, string> = {
  in_use: 'Must check in every 7 days',
  in_stock: 'A spare, which need not check in',
  in_repair: 'Need not check in until it is back',
  lost: 'Cannot download profiles or enroll again. This does not retire it',
};

interface AssetStateSheetProps {
  subjectName: string;
  currentState?: AssetState;
  /** Awaited, then the sheet closes. */
  onSave: (state: AssetState) => Promise<void>;
  /** Called before `onClose`, unless the sheet was left while it saved. */
  onDone?: () => void;
  onClose: () => void;
  /** Above the states. */
  children?: ReactNode;
}

export function AssetStateSheet({
  subjectName,
  currentState,
  onSave,
  onDone,
  onClose,
  children,
}: AssetStateSheetProps): ReactNode {
  const [selectedState, setSelectedState] = useState(currentState);
  const { submitInput, isPending, refusalMessage } = useConfirmation(
    () => selectedState && onSave(selectedState),
    () => {
      onDone?.();
      onClose();
    },
  );
  return (
    <Sheet
      title={`Asset state of ${subjectName}`}
      isSaving={isPending}
      onClose={onClose}
      footer={
        <>
          {refusalMessage !== undefined && (
            <Banner tone="danger" message={refusalMessage} />
          )}
          <Button
            label="Save"
            isLoading={isPending}
            isDisabled={selectedState === undefined}
            onPress={submitInput}
          />
        </>
      }
    >
      <ScrollContent>
        {children}
        <RowGroup>
          {assetStateSchema.options.map(state => {
            const { label, icon, tone } = describeAssetState(state);
            return (
              <ChoiceRow
                key={state}
                role="radio"
                icon={icon}
                iconTone={tone}
                title={label}
                subtitle={STATE_EFFECTS[state]}
                isChecked={state === selectedState}
                onPress={() => setSelectedState(state)}
              />
            );
          })}
        </RowGroup>
      </ScrollContent>
    </Sheet>
  );
}

export function BulkAssetStateSheet({
  target,
  deviceCount,
  onDone,
  onClose,
}: DeviceActionProps): ReactNode {
  const { showToast } = useToast();
  const changeAssetState = useChangeAssetState();

  async function saveState(state: AssetState): Promise<void> {
    const result = await changeAssetState({ ...target, asset_state: state });
    showToast({
      message: describeAssetStateChange(result.changed_count, state, 'device'),
      tone: 'success',
    });
  }

  return (
    <AssetStateSheet
      subjectName={formatCount(deviceCount, 'device')}
      onSave={saveState}
      onDone={onDone}
      onClose={onClose}
    >
      <TargetNames target={target} />
    </AssetStateSheet>
  );
}
