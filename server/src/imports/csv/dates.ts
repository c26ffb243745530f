import { dateOrderSchema, dateSchema, type DateOrder } from '@tabard/contract';
import * as z from 'zod';
import { addMilliseconds, DAY_MS } from '../../time';
import { normalizeKeyword } from './header';

const TIME_PATTERN = /(T|,? )\d{1,2}:\d{2}.*$/;
const WEEKDAY_PATTERN = /^\p{L}+\.?, /u;
const ORDINAL_SUFFIX_PATTERN = /(?<=\d)(st|nd|rd|th|er)\b| de\b/gi;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;
// No locale puts the month first in a date with full stops.
const DOTTED_DATE_PATTERN = /^\d+\. ?\d+\./;

// A spreadsheet shows a date without a format as its number of days. These cover 1982 to 2064.
const DAY_NUMBER_PATTERN = /^[345]\d{4}$/;
const SPREADSHEET_EPOCH = new Date('1899-12-30');

const MONTH_NAME_LOCALES = [
  'en-US',
  'en-GB',
  'de',
  'fr',
  'es',
  'it',
  'nl',
  'pt',
];

function listMonthNames(locale: string): [string, string][] {
  return (['long', 'short'] as const).flatMap(month => {
    const { format } = new Intl.DateTimeFormat(locale, {
      month,
      timeZone: 'UTC',
    });
    return Array.from({ length: 12 }, (_value, index): [string, string] => [
      normalizeKeyword(format(Date.UTC(2000, index))),
      String(index + 1),
    ]);
  });
}

const MONTH_NUMBERS = new Map(MONTH_NAME_LOCALES.flatMap(listMonthNames));

function isName(part: string): boolean {
  return /\D/.test(part);
}

/** Returns undefined for a day that does not exist. A year of two digits is in this century. */
function formatIsoDate(
  year: string,
  month: string,
  day: string,
): string | undefined {
  const fullYear = year.length === 2 ? `20${year}` : year;
  const monthNumber = isName(month)
    ? (MONTH_NUMBERS.get(normalizeKeyword(month)) ?? '')
    : month;
  const isoDate = `${fullYear}-${monthNumber.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return z.regexes.date.test(isoDate) ? isoDate : undefined;
}

type DateReadings = Record<DateOrder, string | undefined>;

function createSingleReading(date: string | undefined): DateReadings {
  return { day_first: date, month_first: date };
}

/** The readings differ only where day and month are both numbers, before the year. */
function parseDate(cell: string): DateReadings {
  if (DAY_NUMBER_PATTERN.test(cell)) {
    const time = addMilliseconds(SPREADSHEET_EPOCH, Number(cell) * DAY_MS);
    return createSingleReading(time.toISOString().slice(0, 10));
  }
  const [first = '', second = '', third = '', extraPart] =
    cell
      .normalize('NFKC')
      .replace(TIME_PATTERN, '')
      .replace(WEEKDAY_PATTERN, '')
      .replace(ORDINAL_SUFFIX_PATTERN, '')
      .replace(COMPACT_DATE_PATTERN, '$1-$2-$3')
      .match(/\d+|\p{L}+/gu) ?? [];
  if (extraPart) {
    return createSingleReading(undefined);
  }
  if (/^\d{4}$/.test(first)) {
    return createSingleReading(formatIsoDate(first, second, third));
  }
  const day_first = formatIsoDate(third, second, first);
  const month_first = formatIsoDate(third, first, second);
  if (isName(first) || isName(second)) {
    return createSingleReading(day_first ?? month_first);
  }
  return {
    day_first,
    month_first: DOTTED_DATE_PATTERN.test(cell) ? undefined : month_first,
  };
}

/** The order of a date that can be read in only one. */
export function findDateOrder(cell: string): DateOrder | undefined {
  const readings = parseDate(cell);
  const orders = dateOrderSchema.options.filter(order => readings[order]);
  return orders.length === 1 ? orders[0] : undefined;
}

/** Reads a date as YYYY-MM-DD. `order` decides one such as 01/02/2027, which is refused without it. */
export function buildDateSchema(
  order: DateOrder | undefined,
): z.ZodType<string, string> {
  return z
    .string()
    .transform((cell, context) => {
      const { day_first, month_first } = parseDate(cell);
      if (!day_first || !month_first || day_first === month_first) {
        return day_first ?? month_first ?? cell;
      }
      if (order) {
        return { day_first, month_first }[order];
      }
      context.addIssue({
        code: 'custom',
        message: `Ambiguous date: it could be ${day_first} or ${month_first}, and the rest of the column does not settle it. Choose the date order, or write the dates as YYYY-MM-DD`,
        params: { missingOption: 'date_order' },
      });
      return z.NEVER;
    })
    .pipe(dateSchema);
}
