const MEGABYTES_PER_GIGABYTE = 1000;
const MEGABYTES_PER_TERABYTE = 1_000_000;

const numberFormat = new Intl.NumberFormat('en-GB', {
  maximumFractionDigits: 1,
});

/** "5,000", "41.2" */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** "1 device", "5,000 devices" */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "850 MB", "41.2 GB", in decimal units. */
export function formatMegabytes(megabytes: number): string {
  if (megabytes >= MEGABYTES_PER_TERABYTE) {
    return `${formatNumber(megabytes / MEGABYTES_PER_TERABYTE)} TB`;
  }
  if (megabytes >= MEGABYTES_PER_GIGABYTE) {
    return `${formatNumber(megabytes / MEGABYTES_PER_GIGABYTE)} GB`;
  }
  return `${formatNumber(megabytes)} MB`;
}

/** "3,950 MB", "1.5 GB". For data use and limits, where a rounded figure would contradict its percentage. */
export function formatExactMegabytes(megabytes: number): string {
  const isExactInGigabytes =
    megabytes >= MEGABYTES_PER_GIGABYTE && megabytes % 100 === 0;
  return isExactInGigabytes
    ? `${formatNumber(megabytes / MEGABYTES_PER_GIGABYTE)} GB`
    : `${formatNumber(megabytes)} MB`;
}
