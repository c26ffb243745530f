import { ASSET_FIELD_LABELS, type Asset } from '@tabard/contract';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import { Sheet } from '../../../components/overlays/Sheet';
import { ListRow } from '../../../components/rows/ListRow';
import { RowGroup } from '../../../components/rows/RowGroup';
import { ValueRow } from '../../../components/rows/ValueRow';
import { ScrollContent } from '../../../components/screen/ScrollContent';
import { useToast } from '../../../context/ToastContext';
import { useDeleteAsset } from '../../../queries/assets';
import { useAppNavigation } from '../../../routing/useAppNavigation';
import { EditAssetSheet } from './AssetForm';
import { listAssetValues } from './describeAsset';

interface AssetSheetProps {
  asset: Asset;
  onClose: () => void;
}

/** An asset that never enrolled. Any other is shown on its device's screen. */
export function AssetSheet({ asset, onClose }: AssetSheetProps): ReactNode {
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const deleteAsset = useDeleteAsset(asset.id);
  const [operation, setOperation] = useState<'edit' | 'delete' | null>(null);

  async function confirmDeletion(): Promise<void> {
    await deleteAsset();
    showToast({ message: `${asset.name} deleted`, tone: 'success' });
  }

  function openActivity(): void {
    onClose();
    navigation.push('Activity', {
      subject: { id: asset.id, name: asset.name },
    });
  }

  if (operation === 'edit') {
    return <EditAssetSheet asset={asset} onClose={onClose} />;
  }
  return (
    <Sheet
      title={asset.name}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            label="Delete"
            variant="destructive"
            onPress={() => setOperation('delete')}
          />
          <Button label="Edit" onPress={() => setOperation('edit')} />
        </ButtonRow>
      }
    >
      <ScrollContent>
        <RowGroup footnote="It has never enrolled. A tablet is linked to it by entering its tag at enrollment, or from the device's menu.">
          {listAssetValues(asset).map(row => (
            <ValueRow key={row.label} {...row} placeholder="None" />
          ))}
          <ValueRow
            label={ASSET_FIELD_LABELS.model}
            value={asset.model}
            placeholder="None"
          />
          <ListRow title="Activity" onPress={openActivity} />
        </RowGroup>
      </ScrollContent>
      {operation === 'delete' && (
        <ConfirmDialog
          title={`Delete ${asset.name}?`}
          message="It is removed from the asset register. This cannot be undone."
          confirmLabel="Delete asset"
          isDestructive
          onConfirm={confirmDeletion}
          onSuccess={onClose}
          onClose={() => setOperation(null)}
        />
      )}
    </Sheet>
  );
}
