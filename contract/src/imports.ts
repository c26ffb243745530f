import * as z from 'zod';
import { countSchema, requestIdSchema } from './common';

export const MAX_IMPORT_FILE_BYTES = 15_000_000;
const IMPORT_FILE_TOO_LARGE_MESSAGE =
  'The file is larger than 15 MB. Remove the columns that are not imported, or split it.';

/** A preview lists this many rows of each outcome. Its counts cover the whole file. */
export const MAX_PREVIEW_ROWS = 100;

const importKindSchema = z.enum(['assets', 'members', 'usage']);
export type ImportKind = z.infer<typeof importKindSchema>;

export const dateOrderSchema = z.enum(['day_first', 'month_first']);
export type DateOrder = z.infer<typeof dateOrderSchema>;

export const decimalSeparatorSchema = z.enum(['point', 'comma']);
export type DecimalSeparator = z.infer<typeof decimalSeparatorSchema>;

export const importFileSchema = z.object({
  kind: importKindSchema,
  // z.base64() would decode a copy of the whole file.
  content_base64: z
    .string('The file must be sent as base64')
    .regex(/^[A-Za-z0-9+/]*={0,2}$/, 'The file must be sent as base64')
    .max((MAX_IMPORT_FILE_BYTES / 3) * 4, IMPORT_FILE_TOO_LARGE_MESSAGE),
  date_order: dateOrderSchema
    .optional()
    .describe(
      'For dates such as 01/02/2027, where the file does not settle it',
    ),
  decimal_separator: decimalSeparatorSchema
    .optional()
    .describe('For amounts such as 1.234, where the file does not settle it'),
});
export type ImportFile = z.infer<typeof importFileSchema>;

const importCountsSchema = z.object({
  added: countSchema,
  changed: countSchema,
  unchanged: countSchema,
  refused: countSchema,
});
export type ImportCounts = z.infer<typeof importCountsSchema>;

const importRowSchema = z.object({
  line_number: z.int(),
  outcome: importCountsSchema.keyof(),
  name: z.string().describe("The row's tag, serial, number or e-mail address"),
  details: z
    .array(z.string())
    .describe('Its values, its changes, or the reasons for refusing it'),
});
export type ImportRow = z.infer<typeof importRowSchema>;

const formatOptionSchema = importFileSchema
  .keyof()
  .extract(['date_order', 'decimal_separator']);
export type ImportFormatOption = z.infer<typeof formatOptionSchema>;

export const importPreviewSchema = z.object({
  counts: importCountsSchema,
  rows: z.array(importRowSchema).describe('In line order'),
  used_columns: z.array(z.object({ heading: z.string(), label: z.string() })),
  ignored_columns: z.array(z.string()),
  missing_options: z
    .array(formatOptionSchema)
    .describe('Options that would settle rows that were refused as ambiguous'),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;

export const newImportSchema = importFileSchema.extend({
  skips_refused_rows: z
    .boolean()
    .optional()
    .describe('Without it, one refused row refuses the file'),
  expected_counts: importCountsSchema
    .optional()
    .describe("The preview's counts. With other counts, nothing is written"),
  request_id: requestIdSchema,
});
export type NewImport = z.infer<typeof newImportSchema>;

const generatedPasswordSchema = z.object({
  email: z.string(),
  display_name: z.string(),
  password: z.string(),
});
export type GeneratedPassword = z.infer<typeof generatedPasswordSchema>;

export const importResultSchema = z.object({
  counts: importCountsSchema,
  passwords: z
    .array(generatedPasswordSchema)
    .describe("New members' passwords. A repeat has them for one hour"),
});
export type ImportResult = z.infer<typeof importResultSchema>;

const importProgressSchema = z.object({
  label: z.string().describe('The current step, such as Importing rows'),
  done_count: countSchema,
  total_count: countSchema,
});
export type ImportProgress = z.infer<typeof importProgressSchema>;

export const importStatusSchema = z.object({
  progress: importProgressSchema
    .nullable()
    .describe('Null unless an import or preview of this session is running'),
});
export type ImportStatus = z.infer<typeof importStatusSchema>;
