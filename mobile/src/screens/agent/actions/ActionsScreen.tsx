import { PAYLOAD_TYPE_LABELS } from '@tabard/contract';
import type { ReactNode } from 'react';
import { Button } from '../../../components/buttons/Button';
import { UnsupportedItemRow } from '../../../components/device/UnsupportedItemRow';
import { IconTile } from '../../../components/icons/IconTile';
import { RowGroup } from '../../../components/rows/RowGroup';
import { Screen } from '../../../components/screen/Screen';
import { ScrollContent } from '../../../components/screen/ScrollContent';
import { FirstCheckinState } from '../../../components/states/FirstCheckinState';
import { ProgressBar } from '../../../components/status/ProgressBar';
import { useAgentActions, useDeviceView } from '../../../hooks/agentHooks';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { buildInstallGuide } from '../../../payloads/buildInstallGuide';
import { listOpenItems, sortInSetupOrder } from '../../../payloads/setupOrder';
import { useAppNavigation } from '../../../routing/useAppNavigation';
import type { AgentView } from '../../../sync/agentView';
import { ButtonCard } from '../ButtonCard';
import { SyncNotice } from '../SyncNotice';
import { ActionGroup } from './ActionGroup';
import { ActionPanes } from './ActionPanes';
import { CompletionCard } from './CompletionCard';
import { StepList } from './StepList';

export function ActionsScreen(): ReactNode {
  const view = useDeviceView();
  const { checkIn } = useAgentActions();
  return (
    <Screen title="Actions">
      {view ? (
        <ActionsContent view={view} />
      ) : (
        <ScrollContent onRefresh={checkIn}>
          <FirstCheckinState />
        </ScrollContent>
      )}
    </Screen>
  );
}

function NoOpenItemsCard({ view }: { view: AgentView }): ReactNode {
  return view.unsupportedItems.length > 0 ? (
    <CompletionCard
      title="Tabard needs an update"
      description="Your company sent something that this version cannot install. Ask your IT administrator how to get the latest one."
      illustration={
        <IconTile icon="arrow-up-circle" tone="warning" size={72} />
      }
    />
  ) : (
    <CompletionCard
      title="Nothing to install."
      description="New profiles and certificates from your company appear here."
    />
  );
}

function ActionsContent({ view }: { view: AgentView }): ReactNode {
  const { checkIn } = useAgentActions();
  const { isWide, hasSidebar } = useWindowLayout();
  const [nextItem] = listOpenItems(view.action_items);
  const emptyState = !nextItem && <NoOpenItemsCard view={view} />;
  const nextSteps = nextItem && isWide && (
    <StepList
      title={`Up next: ${PAYLOAD_TYPE_LABELS[nextItem.payload.type]}`}
      guide={buildInstallGuide(nextItem.payload, view.policies)}
    />
  );

  if (hasSidebar && view.action_items.length > 0) {
    return (
      <ActionPanes
        list={
          <ScrollContent onRefresh={checkIn}>
            <SyncNotice />
            <ActionLists view={view} />
          </ScrollContent>
        }
      >
        <ScrollContent>{nextSteps || emptyState}</ScrollContent>
      </ActionPanes>
    );
  }
  return (
    <ScrollContent onRefresh={checkIn}>
      <SyncNotice />
      {emptyState}
      <ActionLists view={view}>{nextSteps}</ActionLists>
    </ScrollContent>
  );
}

interface ActionListsProps {
  view: AgentView;
  /** Between the open and the installed items. */
  children?: ReactNode;
}

function ActionLists({ view, children }: ActionListsProps): ReactNode {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const items = sortInSetupOrder(view.action_items);
  const installedItems = items.filter(item => item.state === 'installed');
  const openItems = listOpenItems(items);
  const [nextItem] = openItems;

  function openSteps(actionItemId: string): void {
    navigation.navigate('InstallSteps', { actionItemId });
  }

  return (
    <>
      {nextItem && (
        <ButtonCard
          title={`${installedItems.length} of ${items.length} installed`}
          subtitle={
            isOnline
              ? 'Setup leads you through each item.'
              : 'Downloads are off until you are back online.'
          }
          buttons={
            <Button
              label="Start setup"
              isDisabled={!isOnline}
              onPress={() => openSteps(nextItem.id)}
            />
          }
        >
          <ProgressBar
            label="Setup progress"
            tone="success"
            percent={(installedItems.length / items.length) * 100}
          />
        </ButtonCard>
      )}
      <ActionGroup items={openItems} onOpen={openSteps} />
      {view.unsupportedItems.length > 0 && (
        <RowGroup>
          {view.unsupportedItems.map(item => (
            <UnsupportedItemRow key={item.id} item={item} />
          ))}
        </RowGroup>
      )}
      {children}
      <ActionGroup
        title="On this tablet"
        items={installedItems}
        onOpen={openSteps}
      />
    </>
  );
}
