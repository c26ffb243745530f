import type { PasscodeComplexity } from '../services/PayloadInstaller';

const MEDIUM_COMPLEXITY_LENGTH = 4;

/**
 * The lowest Android complexity that covers `minLength`. `low` allows a pattern, so it covers no
 * length. `high`, the maximum, enforces only a PIN of 8 or a password of 6 characters.
 */
export function getPasscodeComplexity(minLength: number): PasscodeComplexity {
  return minLength <= MEDIUM_COMPLEXITY_LENGTH ? 'medium' : 'high';
}
