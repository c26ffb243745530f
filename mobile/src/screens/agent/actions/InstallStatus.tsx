import type { ActionItem } from '@tabard/contract';
import type { ReactNode } from 'react';
import { EmptyState } from '../../../components/states/EmptyState';
import { Banner } from '../../../components/status/Banner';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Installation } from '../../../payloads/useInstallation';
import { describeInstallStatus } from './describeInstallStatus';

interface InstallStatusProps {
  item: ActionItem;
  installation: Installation;
  /** A banner above other content. Otherwise the status fills the screen. */
  isCompact: boolean;
}

export function InstallStatus({
  item,
  installation,
  isCompact,
}: InstallStatusProps): ReactNode {
  const isOnline = useIsOnline();
  const status = describeInstallStatus(item, installation, isOnline);
  if (status === null) {
    return null;
  }
  const { description, ...heading } = status;
  return isCompact ? (
    <Banner {...heading} message={description} />
  ) : (
    <EmptyState {...status} />
  );
}
