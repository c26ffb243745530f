import * as z from 'zod';
import { normalizeKeyword, type UsedColumn } from './header';

const PLACEHOLDER_PATTERN = /^(#?n\/a|none|null|unknown|tb[cd]|[-–—?]+)$/i;
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;

/** One line of text in Unicode's composed form. */
export const textCellSchema = z
  .string()
  .overwrite(cell => cell.normalize().replace(/\s+/g, ' '));

/** A placeholder such as `n/a` counts as empty. */
export const valueCellSchema = textCellSchema.overwrite(cell =>
  PLACEHOLDER_PATTERN.test(cell) ? '' : cell,
);

/** A tag, serial or phone number. */
export const identifierCellSchema = valueCellSchema.refine(
  cell => !SCIENTIFIC_NOTATION_PATTERN.test(cell),
  'A spreadsheet has rounded it. Format the column as text and enter the value again',
);

/** Returns a function that finds the value which a cell spells, whatever its case and punctuation. */
export function createKeywordParser<Value extends string>(
  spellingsByValue: Record<Value, readonly string[]>,
): (cell: string) => Value | undefined {
  const valuesByKeyword = new Map<string, Value>();
  for (const value in spellingsByValue) {
    for (const spelling of [value, ...spellingsByValue[value]]) {
      valuesByKeyword.set(normalizeKeyword(spelling), value);
    }
  }
  return cell => valuesByKeyword.get(normalizeKeyword(cell));
}

/** An empty cell is undefined. */
export function buildKeywordSchema<Value>(
  parseKeyword: (cell: string) => Value | undefined,
  message: string,
): z.ZodType<Value | undefined, string> {
  return z
    .string()
    .refine(cell => cell === '' || parseKeyword(cell), message)
    .transform(parseKeyword);
}

/** For a column that classifies its cells as a keyword or as `unknown`. */
export function isMostlyUnknown(column: UsedColumn | undefined): boolean {
  const counts = [...(column?.classCounts.values() ?? [])];
  const cellCount = counts.reduce((sum, count) => sum + count, 0);
  return (column?.classCounts.get('unknown') ?? 0) > cellCount / 2;
}

/** The one of `formats` that cells of `columns` show, unless they show none or several. */
export function inferFormat<Format extends string>(
  formats: readonly Format[],
  columns: readonly (UsedColumn | undefined)[],
): Format | undefined {
  const shownFormats = formats.filter(format =>
    columns.some(column => column?.classCounts.has(format)),
  );
  return shownFormats.length === 1 ? shownFormats[0] : undefined;
}
