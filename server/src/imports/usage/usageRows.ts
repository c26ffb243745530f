import {
  decimalSeparatorSchema,
  type DecimalSeparator,
} from '@tabard/contract';
import * as z from 'zod';
import { ASSET_COLUMNS } from '../assets/assetRows';
import { buildMegabytesSchema, findDecimalSeparator } from '../csv/amounts';
import { inferFormat, identifierCellSchema } from '../csv/cells';
import { openCsvFile, type CsvFile } from '../csv/csvFile';
import type { CsvColumn, CsvHeader, CsvLayout } from '../csv/header';
import { createFileError } from '../csv/records';

// Cisco IoT Control Center, which many carriers resell, always writes this column with three decimals.
const THREE_DECIMALS_HEADING = 'Cycle to Date Usage (MB)';
const ROAMING_AMOUNT_PATTERN = /roaming($|.{0,30}([KMG]i?B|bytes|data|usage))/i;
const UNIT_HINT =
  'The unit must be MB: convert any other unit, then name the column';
const AMOUNT_HEADINGS = [
  'data MB',
  'usage MB',
  'use MB',
  'data use MB',
  'data usage MB',
  'data used MB',
  'data volume MB',
  'in MB',
  'megabytes',
];

function buildAmountColumn(label: string, aliases: string[]): CsvColumn {
  return { label, aliases, classifyCell: findDecimalSeparator };
}

function listAmountHeadings(prefix: string): string[] {
  return AMOUNT_HEADINGS.map(heading => `${prefix} ${heading}`);
}

export const DEVICE_KEYS = [
  'serial',
  'hardware_serial',
  'asset_tag',
  'phone_number',
] as const;

const USAGE_LAYOUT: CsvLayout = {
  columns: {
    ...Object.fromEntries(DEVICE_KEYS.map(name => [name, ASSET_COLUMNS[name]])),
    home_mb: buildAmountColumn('Home data', [
      ...listAmountHeadings('home'),
      'domestic MB',
      ...listAmountHeadings('domestic'),
      ...AMOUNT_HEADINGS,
      THREE_DECIMALS_HEADING,
    ]),
    roaming_mb: buildAmountColumn('Roaming data', [
      ...listAmountHeadings('roaming'),
      'data roaming MB',
      ...listAmountHeadings('international'),
    ]),
  },
  requiredColumns: [
    {
      names: DEVICE_KEYS,
      hint: 'Add one, or an asset_tag or phone_number column',
    },
    { names: ['home_mb'], hint: `${UNIT_HINT} home_mb` },
  ],
};

export interface UsageRowFields extends Partial<
  Record<(typeof DEVICE_KEYS)[number], string>
> {
  home_mb: number;
  /** Undefined when the file has no such column. */
  roaming_mb?: number;
}

export async function openUsageFile(csvText: string): Promise<CsvFile> {
  const file = await openCsvFile(csvText, USAGE_LAYOUT);
  const { lineNumber, cells, columns } = file.header;
  const roamingHeading = cells.find(heading =>
    ROAMING_AMOUNT_PATTERN.test(heading),
  );
  // The column is optional, but ignoring it would hide roaming use.
  if (roamingHeading && !columns.has('roaming_mb')) {
    throw createFileError(
      `Line ${lineNumber}: the column ${JSON.stringify(roamingHeading)} cannot be read. ${UNIT_HINT} roaming_mb`,
    );
  }
  return file;
}

export function buildUsageRowSchema(
  { columns, delimiter }: CsvHeader,
  chosenSeparator: DecimalSeparator | undefined,
): z.ZodType<UsageRowFields> {
  const home = columns.get('home_mb');
  const roaming = columns.get('roaming_mb');
  const separators = decimalSeparatorSchema.options;
  const hasThreeDecimals =
    home?.heading === THREE_DECIMALS_HEADING && delimiter === ',';
  const fileSeparator =
    chosenSeparator ??
    inferFormat(separators, [home, roaming]) ??
    (hasThreeDecimals ? 'point' : undefined);
  return z.object({
    serial: identifierCellSchema.optional(),
    hardware_serial: identifierCellSchema.optional(),
    asset_tag: identifierCellSchema.optional(),
    phone_number: identifierCellSchema.optional(),
    home_mb: buildMegabytesSchema(
      inferFormat(separators, [home]) ?? fileSeparator,
    ),
    roaming_mb: z
      .string()
      // Carriers leave the cell empty, or write a dash, for a line that did not roam.
      .overwrite(cell => (/^[-–—]*$/.test(cell) ? '0' : cell))
      .pipe(
        buildMegabytesSchema(
          inferFormat(separators, [roaming]) ?? fileSeparator,
        ),
      )
      .optional(),
  });
}
