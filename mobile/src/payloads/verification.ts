import {
  getEffectiveSettings,
  type AssignedPolicy,
  type Payload,
} from '@tabard/contract';
import type {
  PasscodeComplexity,
  PayloadInstaller,
} from '../services/PayloadInstaller';

const SYSTEM_MIN_PASSCODE_LENGTH = 4;

/** A tablet has one passcode, which must satisfy the strictest of its policies. */
export function getMinPasscodeLength(policies: AssignedPolicy[]): number {
  return (
    getEffectiveSettings(policies).minPasscodeLength?.value ??
    SYSTEM_MIN_PASSCODE_LENGTH
  );
}

/**
 * The lowest Android complexity that covers `minLength`. `low` allows a pattern, so it covers no
 * length. `high`, the maximum, enforces only a PIN of 8 or a password of 6 characters.
 */
export function getPasscodeComplexity(minLength: number): PasscodeComplexity {
  return minLength <= SYSTEM_MIN_PASSCODE_LENGTH ? 'medium' : 'high';
}

/** The user installs these in Android's settings, and the app can read the outcome. */
export function isVerifiable({ platform, type }: Payload): boolean {
  return (
    platform === 'android' && (type === 'passcode' || type === 'ca_certificate')
  );
}

/** Whether the system confirms that `payload` is installed. False if it is not verifiable. */
export async function verifyInstallation(
  installer: PayloadInstaller,
  payload: Payload,
  policies: AssignedPolicy[],
): Promise<boolean> {
  if (!isVerifiable(payload)) {
    return false;
  }
  // Android receives a CA certificate as DER, so the file's hash is the certificate's.
  return payload.type === 'ca_certificate'
    ? installer.hasCaCertificate(payload.sha256)
    : installer.hasPasscodeComplexity(
        getPasscodeComplexity(getMinPasscodeLength(policies)),
      );
}
