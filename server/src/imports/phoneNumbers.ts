const MAX_COUNTRY_CODE_LENGTH = 3;
const INTERNATIONAL_PREFIX_PATTERN = /^\(?(\+|00)/;

function getSignificantDigits(phoneNumber: string): string {
  return phoneNumber.replace('(0)', '').replace(/\D/g, '').replace(/^0+/, '');
}

/** Whether `phoneNumber` is `fullNumber` in another spelling, which may lack the country code. */
export function isSpellingOf(phoneNumber: string, fullNumber: string): boolean {
  const digits = getSignificantDigits(phoneNumber);
  const fullDigits = getSignificantDigits(fullNumber);
  const maxMissingCount = INTERNATIONAL_PREFIX_PATTERN.test(phoneNumber)
    ? 0
    : MAX_COUNTRY_CODE_LENGTH;
  return (
    fullDigits.endsWith(digits) &&
    fullDigits.length - digits.length <= maxMissingCount
  );
}
