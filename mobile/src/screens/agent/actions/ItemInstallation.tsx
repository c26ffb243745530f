import type { ActionItem } from '@tabard/contract';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/status/Banner';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { buildInstallGuide } from '../../../payloads/buildInstallGuide';
import { hasManualSettings } from '../../../payloads/manualSettings';
import { useInstallation } from '../../../payloads/useInstallation';
import type { AgentView } from '../../../sync/agentView';
import { CredentialsForm } from './CredentialsForm';
import { describeInstallStatus } from './describeInstallStatus';
import { InstallButtons } from './InstallButtons';
import {
  InstallOutcome,
  NextItemButtons,
  RemainingItems,
} from './InstallOutcome';
import { ManualSettingsGroup } from './ManualSettingsGroup';
import { SetupLayout } from './SetupLayout';
import { StepList } from './StepList';
import type { Setup } from './useSetup';

interface ItemInstallationProps {
  item: ActionItem;
  view: AgentView;
  setup: Setup;
}

export function ItemInstallation({
  item,
  view,
  setup,
}: ItemInstallationProps): ReactNode {
  const { payload } = item;
  const { isWide } = useWindowLayout();
  const installation = useInstallation(item, view);
  const status = describeInstallStatus(item, installation, useIsOnline());
  const hasForm = installation.credentialRequest !== null;
  const isFinished = item.state === 'installed' && !hasForm;
  const isSetupComplete =
    isFinished &&
    setup.itemNumber > 0 &&
    !setup.nextItem &&
    view.unsupportedItems.length === 0;

  return (
    <SetupLayout
      item={item}
      setup={setup}
      buttons={
        isFinished ? (
          <NextItemButtons setup={setup} />
        ) : (
          !hasForm && (
            <InstallButtons
              item={item}
              policies={view.policies}
              installation={installation}
            />
          )
        )
      }
    >
      {status && <Banner {...status} />}
      {hasForm && (
        <CredentialsForm
          payloadType={payload.type}
          installation={installation}
        />
      )}
      {isFinished ? (
        <InstallOutcome
          item={item}
          installation={installation}
          isSetupComplete={isSetupComplete}
        />
      ) : (
        <StepList
          guide={buildInstallGuide(payload, view.policies)}
          hasLinks={item.state === 'awaiting_confirmation'}
        />
      )}
      {hasManualSettings(item) &&
        !isSetupComplete &&
        !installation.isPending && <ManualSettingsGroup payload={payload} />}
      {isFinished && isWide && (
        <RemainingItems items={view.action_items} setup={setup} />
      )}
    </SetupLayout>
  );
}
