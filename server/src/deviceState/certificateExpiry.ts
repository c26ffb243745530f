import { addMilliseconds, DAY_MS } from '../time';

const EXPIRY_WARNING_MS = 30 * DAY_MS;

/** The times at which `getValidity` changes. */
export function listValidityChanges(
  expiresAt: string,
): [warningStart: Date, expiry: Date] {
  const expiry = new Date(expiresAt);
  return [addMilliseconds(expiry, -EXPIRY_WARNING_MS), expiry];
}

/** `expiresAt` is null for a profile that holds no certificate. */
export function getValidity(
  expiresAt: string | null,
  now: Date,
): 'valid' | 'expiring' | 'expired' {
  if (expiresAt === null) {
    return 'valid';
  }
  const [warningStart, expiry] = listValidityChanges(expiresAt);
  if (now >= expiry) {
    return 'expired';
  }
  return now >= warningStart ? 'expiring' : 'valid';
}
