import type { ReactNode } from 'react';
import { Screen } from '../../../components/screen/Screen';
import { ScrollContent } from '../../../components/screen/ScrollContent';
import { EmptyState } from '../../../components/states/EmptyState';
import { useDeviceView } from '../../../hooks/agentHooks';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { sortInSetupOrder } from '../../../payloads/setupOrder';
import type { ScreenProps } from '../../../routing/routes';
import { ActionGroup } from './ActionGroup';
import { ActionPanes } from './ActionPanes';
import { ItemInstallation } from './ItemInstallation';
import { useSetup } from './useSetup';

export function InstallStepsScreen({
  route,
  navigation,
}: ScreenProps<'InstallSteps'>): ReactNode {
  const view = useDeviceView();
  const { hasSidebar } = useWindowLayout();
  const items = view?.action_items ?? [];
  const { actionItemId } = route.params;
  const setup = useSetup(items, actionItemId);
  const item = items.find(({ id }) => id === actionItemId);
  if (view && item) {
    const list = hasSidebar && (
      <ScrollContent>
        <ActionGroup
          items={sortInSetupOrder(items)}
          selectedId={item.id}
          onOpen={setup.openItem}
        />
      </ScrollContent>
    );
    return (
      <Screen title="Setup" width={hasSidebar ? 'wide' : 'text'}>
        <ActionPanes list={list}>
          <ItemInstallation
            key={item.id}
            item={item}
            view={view}
            setup={setup}
          />
        </ActionPanes>
      </Screen>
    );
  }
  // The view omits cancelled and expired items.
  return (
    <Screen title="Setup" width="text">
      <ScrollContent>
        <EmptyState
          icon="close-circle-outline"
          title="This item was cancelled"
          description="Your company replaced it or no longer needs it. Any new version is listed in Actions."
          action={{ label: 'Done', onPress: navigation.goBack }}
        />
      </ScrollContent>
    </Screen>
  );
}
