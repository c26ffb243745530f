import {
  ASSET_FIELD_LABELS,
  ASSET_STATE_LABELS,
  UNIDENTIFIED_ASSET_MESSAGE,
  type AssetFields,
  type AssetInput,
} from '@tabard/contract';
import {
  applyInput,
  BLANK_FIELDS,
  getNewAssetFields,
  isSameTablet,
  planLink,
  type AssetChange,
} from '../../assets/assetChanges';
import { describeAsset } from '../../assets/editAssets';
import {
  ASSET_FIELDS,
  canLink,
  UNIQUE_FIELDS,
  type StoredAsset,
} from '../../assets/storedAssets';
import { findFieldChanges } from '../../deviceState/deviceEvents';
import { describeChange } from '../ImportReport';
import { isSpellingOf } from '../phoneNumbers';
import type { MatchedRow } from './matchAssets';

type RowPlan = { details: string[] } & (
  | { outcome: 'added'; fields: AssetFields }
  | { outcome: 'changed'; change: AssetChange }
  | { outcome: 'unchanged' | 'refused' }
);

function describeChanges(
  oldFields: AssetFields | null,
  newFields: AssetFields,
): string[] {
  const formatFields = (
    fields: AssetFields,
  ): Record<keyof AssetFields, string | null> => ({
    ...fields,
    asset_state: ASSET_STATE_LABELS[fields.asset_state],
  });
  const oldValues = oldFields
    ? formatFields(oldFields)
    : { ...BLANK_FIELDS, asset_state: null };
  return findFieldChanges(ASSET_FIELDS, oldValues, formatFields(newFields)).map(
    change =>
      describeChange(
        ASSET_FIELD_LABELS[change.field],
        change.old_value,
        change.new_value,
      ),
  );
}

/** Leaves out the values that only respell what is known, as an export that passed through a spreadsheet does. */
function omitKnownValues(
  input: AssetInput,
  { asset, source = asset, fields }: AssetChange,
): AssetInput {
  const newInput = { ...input };
  for (const field of UNIQUE_FIELDS) {
    if (input[field] === fields[field]?.replace(/^0+(?=\d+$)/, '')) {
      newInput[field] = undefined;
    }
  }
  if (input.model === source.device?.model) {
    newInput.model = undefined;
  }
  if (
    input.phone_number &&
    fields.phone_number &&
    isSpellingOf(input.phone_number, fields.phone_number)
  ) {
    newInput.phone_number = undefined;
  }
  return newInput;
}

function planChange(input: AssetInput, baseChange: AssetChange): RowPlan {
  const change = {
    ...baseChange,
    fields: applyInput(baseChange.fields, omitKnownValues(input, baseChange)),
  };
  const details = describeChanges(change.asset, change.fields);
  if (change.source?.device) {
    details.unshift(`Linked to ${change.source.device.name}`);
  }
  return details.length > 0
    ? { outcome: 'changed', change, details }
    : { outcome: 'unchanged', details };
}

/** A row that names both an untagged device and a free asset says that they are one tablet. */
function findLink(
  source: StoredAsset,
  target: StoredAsset,
): AssetChange | undefined {
  return isSameTablet(source, target) && canLink(source, target)
    ? planLink(source, target)
    : undefined;
}

export function planRow({
  input,
  assets,
  unknownSerial,
  isEarlierDevice,
}: MatchedRow): RowPlan {
  if (unknownSerial) {
    return {
      outcome: 'refused',
      details: [`${unknownSerial} matches no device`],
    };
  }
  if (isEarlierDevice) {
    return {
      outcome: 'unchanged',
      details: ["A later device has its asset. Edit that device's row"],
    };
  }
  const [first, second, third] = assets;
  if (!first) {
    if (!input.asset_tag && !input.hardware_serial) {
      return { outcome: 'refused', details: [UNIDENTIFIED_ASSET_MESSAGE] };
    }
    const fields = getNewAssetFields(input);
    return { outcome: 'added', fields, details: describeChanges(null, fields) };
  }
  if (!second) {
    return planChange(input, { asset: first, fields: first });
  }
  const link = third
    ? undefined
    : (findLink(first, second) ?? findLink(second, first));
  return link
    ? planChange(input, link)
    : {
        outcome: 'refused',
        details: [
          `its tag and serial name different tablets: ${assets.map(describeAsset).join(' and ')}`,
        ],
      };
}
