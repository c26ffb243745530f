import { usedMegabytesSchema, type DecimalSeparator } from '@tabard/contract';
import * as z from 'zod';

// Each pattern captures the integer part, with any thousands separators, and the fraction.
const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  point: /^(?!$)(\d*|[1-9]\d{0,2}(?:[,'’\s]\d{3})+)(?:\.(\d+))?$/,
  comma: /^(?!$)(\d*|[1-9]\d{0,2}(?:[.'’\s]\d{3})+)(?:,(\d+))?$/,
};

const SCIENTIFIC_NOTATION_PATTERN = /^\d(?:[.,](\d+))?E([+-]?\d+)$/i;

/** 1.234E+03 is exact. In 1.23E+03 a spreadsheet may have rounded away the last digit. */
function isExactScientificNotation(text: string): boolean {
  const [, fraction = '', exponent] =
    SCIENTIFIC_NOTATION_PATTERN.exec(text) ?? [];
  return exponent !== undefined && fraction.length >= Number(exponent);
}

function parseAmount(
  cell: string,
  separator: DecimalSeparator,
): number | undefined {
  const text = cell.normalize('NFKC').replace(/MB$/i, '').trimEnd();
  if (isExactScientificNotation(text)) {
    return Number(text.replace(',', '.'));
  }
  const [, integerPart, fraction = '0'] =
    NUMBER_PATTERNS[separator].exec(text) ?? [];
  return integerPart === undefined
    ? undefined
    : Number(`${integerPart.replace(/\D/g, '')}.${fraction}`);
}

/** The decimal separator of an amount that can be read with only one. */
export function findDecimalSeparator(
  cell: string,
): DecimalSeparator | undefined {
  const separators = (['point', 'comma'] as const).filter(
    separator => parseAmount(cell, separator) !== undefined,
  );
  return separators.length === 1 ? separators[0] : undefined;
}

/** Rounding up would reach a limit early, and rounding to 0 would hide use from a limit of 0. */
function roundMegabytes(megabytes: number): number {
  return megabytes === 0 ? 0 : Math.max(1, Math.floor(megabytes));
}

/** Reads an amount in MB. `separator` decides one such as 1.234, which is refused without it. */
export function buildMegabytesSchema(
  separator: DecimalSeparator | undefined,
): z.ZodType<number, string> {
  return z
    .string()
    .transform((cell, context) => {
      const point = parseAmount(cell, 'point');
      const comma = parseAmount(cell, 'comma');
      if (point === undefined || comma === undefined || point === comma) {
        return point ?? comma;
      }
      if (separator) {
        return { point, comma }[separator];
      }
      context.addIssue({
        code: 'custom',
        message:
          'Ambiguous number: the separator could mark thousands or decimals, and the rest of the file does not settle it. Choose the decimal separator',
        params: { missingOption: 'decimal_separator' },
      });
      return z.NEVER;
    })
    .pipe(z.number('Enter an amount in MB as a plain number, such as 850 or 0'))
    .transform(roundMegabytes)
    .pipe(usedMegabytesSchema);
}
