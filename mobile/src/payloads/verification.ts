import {
  getEffectiveSettings,
  type AssignedPolicy,
  type Payload,
} from '@tabard/contract';
import type {
  PasscodeComplexity,
  PayloadInstaller,
} from '../services/PayloadInstaller';
import { logError } from '../utils/logError';

const SYSTEM_MIN_PASSCODE_LENGTH = 4;
// Android's highest complexity accepts a PIN of 8 or a password of 6 characters.
const MAX_PROVABLE_PASSCODE_LENGTH = 6;

/** `unknown`: the system neither confirms nor contradicts the installation. */
export type Verification = 'installed' | 'missing' | 'unknown';

/** A tablet has one passcode, which must satisfy the strictest of its policies. */
export function getMinPasscodeLength(policies: AssignedPolicy[]): number {
  return (
    getEffectiveSettings(policies).minPasscodeLength?.value ??
    SYSTEM_MIN_PASSCODE_LENGTH
  );
}

/** The Android complexity to require for `minLength`. `low` allows a pattern, so it covers no length. */
export function getPasscodeComplexity(minLength: number): PasscodeComplexity {
  return minLength <= SYSTEM_MIN_PASSCODE_LENGTH ? 'medium' : 'high';
}

async function verifyPasscode(
  installer: PayloadInstaller,
  minLength: number,
): Promise<Verification> {
  const complexity = getPasscodeComplexity(minLength);
  if (!(await installer.hasPasscodeComplexity(complexity))) {
    return 'missing';
  }
  return minLength <= MAX_PROVABLE_PASSCODE_LENGTH ? 'installed' : 'unknown';
}

async function verifyOnAndroid(
  installer: PayloadInstaller,
  { type, sha256 }: Payload,
  policies: AssignedPolicy[],
): Promise<Verification> {
  switch (type) {
    case 'passcode':
      return verifyPasscode(installer, getMinPasscodeLength(policies));
    case 'ca_certificate':
      // Android receives a CA certificate as DER, so the file's hash is the certificate's.
      return (await installer.hasCaCertificate(sha256))
        ? 'installed'
        : 'missing';
    default:
      return 'unknown';
  }
}

/** Never rejects: a check that fails proves nothing. iPadOS offers no check. */
export async function verifyInstallation(
  installer: PayloadInstaller,
  payload: Payload,
  policies: AssignedPolicy[],
): Promise<Verification> {
  if (payload.platform === 'ios') {
    return 'unknown';
  }
  try {
    return await verifyOnAndroid(installer, payload, policies);
  } catch (error) {
    logError(error);
    return 'unknown';
  }
}
