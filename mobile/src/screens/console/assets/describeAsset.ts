import {
  ASSET_FIELD_LABELS,
  type Asset,
  type AssetDevice,
  type AssetFields,
} from '@tabard/contract';
import { describeAssetState } from '../../../components/compliance/assetStates';
import { formatDate } from '../../../utils/formatTime';

/** The fields that an asset and its device both carry. A device's `model` is what the tablet reports. */
export type SharedAssetFields = Omit<AssetFields, 'model'>;

export function getActiveDevice({ device }: Asset): AssetDevice | null {
  return device?.status === 'retired' ? null : device;
}

/** "Van 03 · Marcus Bell" */
export function describeAssetDevice({ device }: Asset): string {
  if (device === null) {
    return 'Never enrolled';
  }
  const text = `${device.name} · ${device.assigned_user.display_name}`;
  return device.status === 'retired' ? `Was ${text}` : text;
}

export function listAssetValues(
  asset: SharedAssetFields,
): { label: string; value: string | null }[] {
  const { purchase_date, warranty_end_date } = asset;
  const labels = ASSET_FIELD_LABELS;
  return [
    { label: labels.asset_tag, value: asset.asset_tag },
    {
      label: labels.asset_state,
      value: describeAssetState(asset.asset_state).label,
    },
    { label: labels.hardware_serial, value: asset.hardware_serial },
    {
      label: labels.purchase_date,
      value: purchase_date && formatDate(purchase_date),
    },
    {
      label: labels.warranty_end_date,
      value: warranty_end_date && formatDate(warranty_end_date),
    },
    { label: labels.cost_centre, value: asset.cost_centre },
    { label: labels.phone_number, value: asset.phone_number },
  ];
}
