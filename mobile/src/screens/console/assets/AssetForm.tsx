import {
  ASSET_FIELD_LABELS,
  ASSET_STATE_LABELS,
  assetStateSchema,
  newAssetSchema,
  type Asset,
  type AssetUpdate,
  type NewAsset,
} from '@tabard/contract';
import type { ReactNode } from 'react';
import { useToast } from '../../../context/ToastContext';
import { ChoiceField } from '../../../forms/ChoiceField';
import { FormSheet } from '../../../forms/FormSheet';
import { TextField } from '../../../forms/TextField';
import { useEditSubmit } from '../../../forms/useEditSubmit';
import { useFormSubmit } from '../../../forms/useFormSubmit';
import { useSchemaForm, type Form } from '../../../forms/useSchemaForm';
import { useCreateAsset, useUpdateAsset } from '../../../queries/assets';
import {
  AssetFormFields,
  buildAssetValues,
  type AssetFormValues,
} from './AssetFormFields';

const STATE_OPTIONS = assetStateSchema.options.map(state => ({
  value: state,
  label: ASSET_STATE_LABELS[state],
}));

function useAssetForm(asset?: Asset): Form<AssetFormValues> {
  return useSchemaForm<AssetFormValues, AssetFormValues>(newAssetSchema, {
    ...buildAssetValues(asset),
    model: asset?.model ?? '',
    asset_state: asset?.asset_state ?? 'in_stock',
  });
}

interface AssetFormSheetProps {
  form: Form<AssetFormValues>;
  title: string;
  submitLabel: string;
  onSubmit: () => void;
  onClose: () => void;
}

function AssetFormSheet(props: AssetFormSheetProps): ReactNode {
  const { form } = props;
  return (
    <FormSheet {...props}>
      <ChoiceField
        form={form}
        name="asset_state"
        label={ASSET_FIELD_LABELS.asset_state}
        options={STATE_OPTIONS}
      />
      <AssetFormFields
        form={form}
        tagHint="The employee types or scans it at enrollment."
      />
      <TextField form={form} name="model" label={ASSET_FIELD_LABELS.model} />
    </FormSheet>
  );
}

export function NewAssetSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { showToast } = useToast();
  const createAsset = useCreateAsset();
  const form = useAssetForm();
  const submitForm = useFormSubmit(form, saveAsset, onClose);

  async function saveAsset(newAsset: NewAsset): Promise<void> {
    const asset = await createAsset(newAsset);
    showToast({ message: `${asset.name} added`, tone: 'success' });
  }

  return (
    <AssetFormSheet
      form={form}
      title="New asset"
      submitLabel="Add"
      onSubmit={submitForm}
      onClose={onClose}
    />
  );
}

interface EditAssetSheetProps {
  asset: Asset;
  onClose: () => void;
}

export function EditAssetSheet({
  asset,
  onClose,
}: EditAssetSheetProps): ReactNode {
  const { showToast } = useToast();
  const updateAsset = useUpdateAsset(asset.id);
  const form = useAssetForm(asset);
  const submitForm = useEditSubmit(form, asset, saveEdit, onClose);

  async function saveEdit(edit: AssetUpdate): Promise<void> {
    await updateAsset(edit);
    showToast({ message: 'Asset details saved', tone: 'success' });
  }

  return (
    <AssetFormSheet
      form={form}
      title={`Edit ${asset.name}`}
      submitLabel="Save"
      onSubmit={submitForm}
      onClose={onClose}
    />
  );
}
