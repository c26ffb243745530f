import {
  ASSET_FIELD_LABELS,
  type AssetInput,
  type DeviceUpdate,
} from '@tabard/contract';
import type { ReactNode } from 'react';
import { TileRow } from '../../../components/cards/TileRow';
import { DateField } from '../../../forms/DateField';
import { TextField } from '../../../forms/TextField';
import type { Form } from '../../../forms/useSchemaForm';
import type { SharedAssetFields } from './describeAsset';

/** The values of an asset's form, and of a device's. */
export type AssetFormValues = AssetInput & DeviceUpdate;

const IDENTIFIER_PROPS = {
  autoCapitalize: 'characters',
  autoCorrect: false,
} as const;

/** The initial values of `AssetFormFields`. */
export function buildAssetValues(asset?: SharedAssetFields): AssetInput {
  return {
    asset_tag: asset?.asset_tag ?? '',
    hardware_serial: asset?.hardware_serial ?? '',
    purchase_date: asset?.purchase_date ?? '',
    warranty_end_date: asset?.warranty_end_date ?? '',
    cost_centre: asset?.cost_centre ?? '',
    phone_number: asset?.phone_number ?? '',
  };
}

interface AssetFormFieldsProps {
  form: Form<AssetFormValues>;
  tagHint: string;
  /** Below the tag's field. */
  tagAction?: ReactNode;
}

export function AssetFormFields({
  form,
  tagHint,
  tagAction,
}: AssetFormFieldsProps): ReactNode {
  return (
    <>
      <TextField
        {...IDENTIFIER_PROPS}
        form={form}
        name="asset_tag"
        label={ASSET_FIELD_LABELS.asset_tag}
        hint={tagHint}
        nextField="hardware_serial"
      />
      {tagAction}
      <TextField
        {...IDENTIFIER_PROPS}
        form={form}
        name="hardware_serial"
        label={ASSET_FIELD_LABELS.hardware_serial}
        nextField="purchase_date"
      />
      <TileRow>
        <DateField
          form={form}
          name="purchase_date"
          label={ASSET_FIELD_LABELS.purchase_date}
          nextField="warranty_end_date"
        />
        <DateField
          form={form}
          name="warranty_end_date"
          label={ASSET_FIELD_LABELS.warranty_end_date}
          nextField="cost_centre"
        />
      </TileRow>
      <TextField
        form={form}
        name="cost_centre"
        label={ASSET_FIELD_LABELS.cost_centre}
        nextField="phone_number"
      />
      <TextField
        form={form}
        name="phone_number"
        label={ASSET_FIELD_LABELS.phone_number}
        hint="Matches the tablet to your carrier's data use report."
        inputMode="tel"
      />
    </>
  );
}
