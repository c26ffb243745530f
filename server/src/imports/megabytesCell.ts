import { usedMegabytesSchema } from '@tabard/contract';
import * as z from 'zod';

const AMBIGUOUS_NUMBER_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

// Each pattern captures the integer part, with any thousands separators, and the fraction.
const DECIMAL_POINT_PATTERN =
  /^(\d+|[1-9]\d{0,2}(?:[,'’\s]\d{3})+)(?:\.(\d+))?$/;
const DECIMAL_COMMA_PATTERN =
  /^(\d+|[1-9]\d{0,2}(?:[.'’\s]\d{3})+)(?:,(\d+))?$/;

const SCIENTIFIC_NOTATION_PATTERN = /^\d(?:[.,](\d+))?E([+-]?\d+)$/i;

/** 1.234E+03 is exact. In 1.23E+03 a spreadsheet may have rounded away the last digit. */
function isExactScientificNotation(text: string): boolean {
  const [, fraction = '', exponent] =
    SCIENTIFIC_NOTATION_PATTERN.exec(text) ?? [];
  return exponent !== undefined && fraction.length >= Number(exponent);
}

function parseNumber(text: string): number | null {
  if (isExactScientificNotation(text)) {
    return Number(text.replace(',', '.'));
  }
  const [, integerPart, fraction = '0'] =
    DECIMAL_POINT_PATTERN.exec(text) ?? DECIMAL_COMMA_PATTERN.exec(text) ?? [];
  return integerPart === undefined
    ? null
    : Number(`${integerPart.replace(/\D/g, '')}.${fraction}`);
}

/** Rounding up would reach a limit early, and rounding to 0 would hide use from a limit of 0. */
function roundMegabytes(megabytes: number): number {
  return megabytes === 0 ? 0 : Math.max(1, Math.floor(megabytes));
}

/** Reads an amount in MB as spreadsheets in different locales write it. */
export const megabytesCellSchema = z
  .string()
  .transform(cell => cell.replace(/\s*MB$/i, ''))
  .refine(
    text => !AMBIGUOUS_NUMBER_PATTERN.test(text),
    'Ambiguous number: the separator could mark thousands or decimals. Remove the thousands separator, or round to 2 decimals',
  )
  .transform(parseNumber)
  .pipe(z.number('Enter an amount in MB as a plain number, such as 850 or 0'))
  .transform(roundMegabytes)
  .pipe(usedMegabytesSchema);
