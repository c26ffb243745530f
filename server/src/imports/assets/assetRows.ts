import {
  ASSET_FIELD_LABELS,
  assetInputSchema,
  dateOrderSchema,
  type AssetInput,
  type AssetState,
  type DateOrder,
} from '@tabard/contract';
import * as z from 'zod';
import {
  buildKeywordSchema,
  createKeywordParser,
  inferFormat,
  identifierCellSchema,
  isMostlyUnknown,
  valueCellSchema,
} from '../csv/cells';
import { openCsvFile, type CsvFile } from '../csv/csvFile';
import { buildDateSchema, findDateOrder } from '../csv/dates';
import {
  normalizeKeyword,
  type CsvColumn,
  type CsvHeader,
} from '../csv/header';

const parseAssetState = createKeywordParser<AssetState>({
  in_use: ['deployed', 'assigned', 'issued', 'active', 'checked out'],
  in_stock: [
    'stock',
    'spare',
    'available',
    'ready to deploy',
    'unassigned',
    'in storage',
  ],
  in_repair: [
    'repair',
    'out for repair',
    'under repair',
    'out for diagnostics',
    'in maintenance',
  ],
  lost: ['stolen', 'missing', 'lost/stolen'],
});

export const ASSET_COLUMNS = {
  asset_tag: {
    label: ASSET_FIELD_LABELS.asset_tag,
    aliases: [
      'tag',
      'asset number',
      'asset no',
      'asset ID',
      'tag number',
      'inventory number',
      'inventory no',
      'barcode',
      'Inventarnummer',
    ],
  },
  hardware_serial: {
    label: ASSET_FIELD_LABELS.hardware_serial,
    aliases: ['hardware serial number'],
  },
  // The export's Serial identifies a device. In a company's own spreadsheet it is the hardware serial.
  serial: {
    label: 'Serial',
    aliases: [
      'serial number',
      'serial no',
      'device serial',
      'S/N',
      'Seriennummer',
      'numéro de série',
      'device ID',
    ],
  },
  model: {
    label: ASSET_FIELD_LABELS.model,
    aliases: ['model name', 'device model', 'Modell', 'modèle'],
  },
  purchase_date: {
    label: ASSET_FIELD_LABELS.purchase_date,
    aliases: [
      'purchased',
      'purchased on',
      'date purchased',
      'date of purchase',
      'acquisition date',
      'Kaufdatum',
      "date d'achat",
    ],
    classifyCell: findDateOrder,
  },
  warranty_end_date: {
    label: ASSET_FIELD_LABELS.warranty_end_date,
    aliases: [
      'warranty end',
      'warranty ends',
      'warranty expires',
      'warranty expiry',
      'warranty expiry date',
      'warranty expiration',
      'warranty expiration date',
      'warranty until',
      'Garantieende',
      'Garantie bis',
      'fin de garantie',
    ],
    classifyCell: findDateOrder,
  },
  cost_centre: {
    label: ASSET_FIELD_LABELS.cost_centre,
    aliases: ['cost center', 'cost code', 'Kostenstelle', 'centre de coût'],
  },
  phone_number: {
    label: ASSET_FIELD_LABELS.phone_number,
    aliases: [
      'MSISDN',
      'wireless number',
      'mobile number',
      'mobile no',
      'phone no',
      'telephone number',
      'phone',
      'mobile',
      'Rufnummer',
      'Telefonnummer',
    ],
  },
  asset_state: {
    label: ASSET_FIELD_LABELS.asset_state,
    aliases: ['asset status', 'status', 'state'],
    classifyCell: cell => parseAssetState(cell) ?? 'unknown',
  },
} satisfies Record<string, CsvColumn>;

/** A field whose cell is empty is undefined. */
export type AssetRowFields = AssetInput & { serial?: string | null };

export async function openAssetFile(csvText: string): Promise<CsvFile> {
  const file = await openCsvFile(csvText, {
    columns: ASSET_COLUMNS,
    requiredColumns: [
      {
        names: ['asset_tag', 'hardware_serial', 'serial'],
        hint: 'Add one, or a hardware_serial column',
      },
    ],
  });
  const { columns } = file.header;
  const stateColumn = columns.get('asset_state');
  // "Status" and "State" can also head an enrollment status or a part of an address.
  if (
    stateColumn &&
    normalizeKeyword(stateColumn.heading) !== 'assetstate' &&
    isMostlyUnknown(stateColumn)
  ) {
    columns.delete('asset_state');
  }
  return file;
}

function buildFieldSchema<Value>(
  cellSchema: z.ZodString,
  valueSchema: z.ZodType<Value>,
): z.ZodOptional<z.ZodType<Value | undefined>> {
  return cellSchema
    .transform((cell): unknown => cell || undefined)
    .pipe(valueSchema.optional())
    .optional();
}

export function buildAssetRowSchema(
  { columns }: CsvHeader,
  chosenOrder: DateOrder | undefined,
): z.ZodType<AssetRowFields> {
  const purchase = columns.get('purchase_date');
  const warranty = columns.get('warranty_end_date');
  const orders = dateOrderSchema.options;
  const fileOrder = chosenOrder ?? inferFormat(orders, [purchase, warranty]);
  const { shape } = assetInputSchema;
  return z.object({
    asset_tag: buildFieldSchema(identifierCellSchema, shape.asset_tag),
    hardware_serial: buildFieldSchema(
      identifierCellSchema,
      shape.hardware_serial,
    ),
    serial: buildFieldSchema(identifierCellSchema, shape.hardware_serial),
    model: buildFieldSchema(valueCellSchema, shape.model),
    purchase_date: buildFieldSchema(
      valueCellSchema,
      buildDateSchema(inferFormat(orders, [purchase]) ?? fileOrder),
    ),
    warranty_end_date: buildFieldSchema(
      valueCellSchema,
      buildDateSchema(inferFormat(orders, [warranty]) ?? fileOrder),
    ),
    cost_centre: buildFieldSchema(valueCellSchema, shape.cost_centre),
    phone_number: buildFieldSchema(identifierCellSchema, shape.phone_number),
    asset_state: buildKeywordSchema(
      parseAssetState,
      'Choose in use, in stock, in repair or lost',
    ).optional(),
  });
}
