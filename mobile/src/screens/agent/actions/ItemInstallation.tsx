import type { ActionItem, DeviceView } from '@tabard/contract';
import type { ReactNode } from 'react';
import { ActionItemRow } from '../../../components/device/ActionItemRow';
import { RowGroup } from '../../../components/rows/RowGroup';
import { Screen } from '../../../components/screen/Screen';
import { ScrollContent } from '../../../components/screen/ScrollContent';
import { buildInstallGuide } from '../../../payloads/buildInstallGuide';
import { hasManualSettings } from '../../../payloads/manualSettings';
import { useInstallation } from '../../../payloads/useInstallation';
import { InstallButtons } from './InstallButtons';
import { InstallStatus } from './InstallStatus';
import { ManualSettingsGroup } from './ManualSettingsGroup';
import { NextItemButtons } from './NextItemButtons';
import { StepList } from './StepList';
import { VpnLoginForm } from './VpnLoginForm';

interface ItemInstallationProps {
  item: ActionItem;
  view: DeviceView;
}

export function ItemInstallation({
  item,
  view,
}: ItemInstallationProps): ReactNode {
  const installation = useInstallation(item);
  const hasSteps =
    item.state === 'downloaded' || item.state === 'awaiting_confirmation';
  // The form stays after a submitted login, so that a cancelled dialog loses no input.
  const hasVpnLoginForm =
    item.state !== 'installed' &&
    (installation.data === 'needs_vpn_login' ||
      Boolean(installation.variables));

  return (
    <Screen
      title="Install"
      width="text"
      footer={
        item.state === 'installed' ? (
          <NextItemButtons items={view.action_items} />
        ) : (
          !hasVpnLoginForm && (
            <InstallButtons item={item} installation={installation} />
          )
        )
      }
    >
      <ScrollContent>
        <RowGroup>
          <ActionItemRow item={item} />
        </RowGroup>
        <InstallStatus
          item={item}
          installation={installation}
          isCompact={hasSteps || hasVpnLoginForm || hasManualSettings(item)}
        />
        {hasVpnLoginForm && (
          <VpnLoginForm
            isSubmitting={installation.isPending}
            onSubmit={installation.mutate}
          />
        )}
        {hasSteps && (
          <StepList guide={buildInstallGuide(item, view.policies)} />
        )}
        {hasManualSettings(item) && !installation.isPending && (
          <ManualSettingsGroup payload={item.payload} />
        )}
      </ScrollContent>
    </Screen>
  );
}
