import type { AssignedPolicy, Payload } from '@tabard/contract';
import { buildAndroidGuide } from './buildAndroidGuide';
import { buildAppleGuide } from './buildAppleGuide';
import type { InstallGuide } from './InstallGuide';
import { getMinPasscodeLength } from './verification';

/** Uses cached data only, so that the steps are available offline and after a restart. */
export function buildInstallGuide(
  payload: Payload,
  policies: AssignedPolicy[],
): InstallGuide {
  const buildGuide =
    payload.platform === 'ios' ? buildAppleGuide : buildAndroidGuide;
  return buildGuide(payload, getMinPasscodeLength(policies));
}
