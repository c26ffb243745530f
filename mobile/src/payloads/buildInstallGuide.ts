import {
  getEffectiveSettings,
  type ActionItem,
  type AssignedPolicy,
} from '@tabard/contract';
import { buildAndroidGuide } from './buildAndroidGuide';
import { buildAppleGuide } from './buildAppleGuide';
import type { InstallGuide } from './InstallGuide';

const SYSTEM_MIN_PASSCODE_LENGTH = 4;

/** Uses cached data only, so that the steps are available offline and after a restart. */
export function buildInstallGuide(
  item: ActionItem,
  policies: AssignedPolicy[],
): InstallGuide {
  // A tablet has one passcode, which must satisfy the strictest of its policies.
  const minPasscodeLength =
    getEffectiveSettings(policies).minPasscodeLength?.value ??
    SYSTEM_MIN_PASSCODE_LENGTH;
  return item.payload.platform === 'ios'
    ? buildAppleGuide(item.payload.type, minPasscodeLength)
    : buildAndroidGuide(item, minPasscodeLength);
}
