import type { ActionItem, FailureReason } from '@tabard/contract';
import type { IconName } from '../../../components/icons/Icon';
import { isProvisionedVpn } from '../../../payloads/provisionedVpn';
import {
  needsDownload,
  type Installation,
} from '../../../payloads/useInstallation';
import type { Tone } from '../../../theme';
import { getErrorMessage } from '../../../utils/getErrorMessage';

interface InstallStatusDescription {
  tone: Tone;
  icon: IconName;
  title: string;
  description: string;
}

const FAILURE_DESCRIPTIONS: Record<FailureReason, string> = {
  hash_mismatch:
    'The download does not match the file that your company sent, so it was deleted.',
  install_failed:
    'The tablet refused it. If that happens again, tell your IT administrator.',
  passcode_missing:
    'This tablet still has no passcode. Set one, then try again.',
};

/** Null when the steps need no remark. */
export function describeInstallStatus(
  item: ActionItem,
  installation: Installation,
  isOnline: boolean,
): InstallStatusDescription | null {
  if (item.state === 'installed') {
    return {
      tone: 'success',
      icon: 'checkmark-circle',
      title: 'Ready to use',
      description: isProvisionedVpn(item)
        ? 'Connect and disconnect from the Device tab.'
        : 'This item is set up on your tablet.',
    };
  }
  if (installation.isPending) {
    return item.state === 'downloaded'
      ? null
      : {
          tone: 'neutral',
          icon: 'cloud-download-outline',
          title: 'Downloading',
          description: 'The file is checked before anything is installed.',
        };
  }
  if (!isOnline) {
    return {
      tone: 'neutral',
      icon: 'cloud-offline-outline',
      title: 'You are offline',
      description: needsDownload(item)
        ? 'Connect to a network to download this.'
        : 'You can still confirm. It is sent when you reconnect.',
    };
  }
  return describeFailure(item, installation);
}

function describeFailure(
  item: ActionItem,
  installation: Installation,
): InstallStatusDescription | null {
  if (installation.isError) {
    return {
      tone: 'danger',
      icon: 'cloud-offline-outline',
      title: 'The download did not finish',
      description: getErrorMessage(installation.error),
    };
  }
  if (item.failure_reason) {
    return {
      tone: 'danger',
      icon: 'alert-circle-outline',
      title: 'This did not work',
      description: FAILURE_DESCRIPTIONS[item.failure_reason],
    };
  }
  if (installation.data === 'cancelled') {
    return {
      tone: 'warning',
      icon: 'warning-outline',
      title: 'Nothing was installed',
      description: "Android's dialog was closed. Try again when you are ready.",
    };
  }
  return null;
}
