import type { ActionItem, FailureReason, Payload } from '@tabard/contract';
import type { ComponentProps } from 'react';
import { UPDATE_REQUIRED_LABEL } from '../../../components/device/UnsupportedItemRow';
import type { Banner } from '../../../components/status/Banner';
import type { InstallResult } from '../../../payloads/installItem';
import {
  needsDownload,
  type Installation,
} from '../../../payloads/useInstallation';
import { getErrorMessage } from '../../../utils/getErrorMessage';

type InstallStatus = ComponentProps<typeof Banner>;

const FAILURE_MESSAGES: Record<FailureReason, string> = {
  hash_mismatch:
    'The download does not match the file that your company sent, so it was deleted.',
  install_failed:
    'The tablet refused it. If that happens again, tell your IT administrator.',
  passcode_missing:
    'This tablet still has no passcode. Set one, then try again.',
};

const RESULT_STATUSES: Partial<Record<InstallResult, InstallStatus>> = {
  deferred: {
    tone: 'info',
    title: 'Read the steps first',
    message:
      'The browser will cover them. Every profile installs in the same way.',
  },
  cancelled: {
    tone: 'warning',
    title: 'Nothing was installed',
    message: "Android's dialog was closed. Try again when you are ready.",
  },
  needs_update: {
    tone: 'warning',
    title: UPDATE_REQUIRED_LABEL,
    message: 'It has settings that this version of the app does not know.',
  },
};

/** Null when the steps need no remark. */
export function describeInstallStatus(
  item: ActionItem,
  { isPending, error, result }: Installation,
  isOnline: boolean,
): InstallStatus | null {
  if (isPending) {
    return null;
  }
  if (!isOnline && item.state !== 'installed') {
    return {
      tone: 'neutral',
      icon: 'cloud-offline-outline',
      title: 'You are offline',
      message: needsDownload(item)
        ? 'Connect to a network to download this.'
        : 'You can still confirm. It is sent when you reconnect.',
    };
  }
  if (error) {
    return {
      tone: 'danger',
      icon: 'cloud-offline-outline',
      title: 'The download did not finish',
      message: getErrorMessage(error),
    };
  }
  if (item.failure_reason) {
    return {
      tone: 'danger',
      title: 'This did not work',
      message: FAILURE_MESSAGES[item.failure_reason],
    };
  }
  return (result && RESULT_STATUSES[result]) ?? null;
}

export function describeRefusedConfirmation({ type }: Payload): string {
  return type === 'passcode'
    ? 'Android says that the screen lock is missing or too weak. Tap Set screen lock.'
    : 'Android does not have this certificate yet. Go through the steps again.';
}
