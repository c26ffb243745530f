import {
  deviceUpdateSchema,
  MAX_DEVICE_NOTES_LENGTH,
  type Asset,
  type DeviceUpdate,
} from '@tabard/contract';
import { useState, type ReactNode } from 'react';
import { hasErrorCode } from '../../../../api/ApiError';
import { Button } from '../../../../components/buttons/Button';
import { useToast } from '../../../../context/ToastContext';
import { CountedTextField } from '../../../../forms/CountedTextField';
import { FormSheet } from '../../../../forms/FormSheet';
import { TextField } from '../../../../forms/TextField';
import { useEditSubmit } from '../../../../forms/useEditSubmit';
import { useSchemaForm } from '../../../../forms/useSchemaForm';
import { useTaggedAsset } from '../../../../queries/assets';
import { useUpdateDevice } from '../../../../queries/devices';
import {
  AssetFormFields,
  buildAssetValues,
  type AssetFormValues,
} from '../../assets/AssetFormFields';
import type { DeviceSheetProps } from './DeviceSectionProps';
import { LinkAssetDialog } from './LinkAssetDialog';

export function EditDeviceSheet({
  device,
  onClose,
}: DeviceSheetProps): ReactNode {
  const { showToast } = useToast();
  const updateDevice = useUpdateDevice(device.id);
  const [conflictingTag, setConflictingTag] = useState<string | null>();
  const [assetToLink, setAssetToLink] = useState<Asset | null>(null);
  const form = useSchemaForm<AssetFormValues, AssetFormValues>(
    deviceUpdateSchema,
    {
      ...buildAssetValues(device),
      name: device.name,
      notes: device.notes ?? '',
    },
  );
  const { dirtyFields, errors } = form.formState;
  // Only edited fields are sent: a saved name stops following the one that the tablet reports.
  const submitForm = useEditSubmit(form, device, saveEdit, onClose);

  async function saveEdit(edit: DeviceUpdate): Promise<void> {
    try {
      await updateDevice(edit);
    } catch (error) {
      setConflictingTag(
        hasErrorCode(error, 'conflict') ? edit.asset_tag : null,
      );
      throw error;
    }
    showToast({ message: 'Asset details saved', tone: 'success' });
  }

  /** Linking saves the tag alone, so the form stays open if it holds other edits. */
  function markTagAsSaved(): void {
    if (Object.keys(dirtyFields).every(field => field === 'asset_tag')) {
      onClose();
    } else {
      form.resetField('asset_tag', { defaultValue: conflictingTag });
    }
  }

  return (
    <FormSheet
      form={form}
      title="Asset details"
      submitLabel="Save"
      onSubmit={submitForm}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="name"
        label="Name"
        hint="Leave it empty to use the tablet's own name."
        nextField="asset_tag"
      />
      <AssetFormFields
        form={form}
        tagHint="The tag of an unused asset links this tablet to its record."
        tagAction={
          errors.asset_tag && conflictingTag ? (
            <LinkButton assetTag={conflictingTag} onPress={setAssetToLink} />
          ) : null
        }
      />
      <CountedTextField
        form={form}
        name="notes"
        label="Notes"
        hint="Only administrators see notes."
        maxLength={MAX_DEVICE_NOTES_LENGTH}
        multiline
      />
      {assetToLink && (
        <LinkAssetDialog
          device={device}
          asset={assetToLink}
          onLinked={markTagAsSaved}
          onClose={() => setAssetToLink(null)}
        />
      )}
    </FormSheet>
  );
}

interface LinkButtonProps {
  assetTag: string;
  onPress: (asset: Asset) => void;
}

function LinkButton({ assetTag, onPress }: LinkButtonProps): ReactNode {
  const asset = useTaggedAsset(assetTag).data;
  return (
    asset && (
      <Button
        label={`Link to ${asset.name}`}
        icon="link-outline"
        variant="secondary"
        onPress={() => onPress(asset)}
      />
    )
  );
}
