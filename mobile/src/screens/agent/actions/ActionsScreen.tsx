import type { ReactNode } from 'react';
import { Card } from '../../../components/cards/Card';
import { RowGroup } from '../../../components/rows/RowGroup';
import { ItemList } from '../../../components/screen/ItemList';
import { Screen } from '../../../components/screen/Screen';
import { AgentOfflineNotice } from '../../../components/states/AgentOfflineNotice';
import { EmptyState } from '../../../components/states/EmptyState';
import { FirstCheckinState } from '../../../components/states/FirstCheckinState';
import { ProgressBar } from '../../../components/status/ProgressBar';
import { useAgentActions, useDeviceView } from '../../../hooks/agentHooks';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { ActionRow } from './ActionRow';

export function ActionsScreen(): ReactNode {
  const view = useDeviceView();
  const isOnline = useIsOnline();
  const { checkIn } = useAgentActions();
  const items = view?.action_items ?? [];
  const openItems = items.filter(item => item.state !== 'installed');
  const installedItems = items.filter(item => item.state === 'installed');

  return (
    <Screen title="Actions">
      <ItemList
        items={openItems}
        getKey={item => item.id}
        renderItem={item => <ActionRow item={item} />}
        onRefresh={checkIn}
        header={
          <>
            {view && <AgentOfflineNotice />}
            {openItems.length > 0 && (
              <Card
                title={`${installedItems.length} of ${items.length} installed`}
                subtitle={
                  isOnline
                    ? 'Tap an item to install it.'
                    : 'Downloads are off until you are back online.'
                }
              >
                <ProgressBar
                  label="Setup progress"
                  tone="success"
                  percent={(installedItems.length / items.length) * 100}
                />
              </Card>
            )}
          </>
        }
        emptyState={
          view ? (
            <EmptyState
              icon="checkmark-done-outline"
              tone="success"
              title="Nothing to install."
              description="New profiles and certificates from your company appear here."
            />
          ) : (
            <FirstCheckinState />
          )
        }
        footer={
          installedItems.length > 0 && (
            <RowGroup title="On this tablet">
              {installedItems.map(item => (
                <ActionRow key={item.id} item={item} />
              ))}
            </RowGroup>
          )
        }
      />
    </Screen>
  );
}
