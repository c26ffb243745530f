import type { ReactNode } from 'react';
import { Screen } from '../../../components/screen/Screen';
import { ScrollContent } from '../../../components/screen/ScrollContent';
import { EmptyState } from '../../../components/states/EmptyState';
import { useDeviceView } from '../../../hooks/agentHooks';
import type { ScreenProps } from '../../../navigation/routes';
import { ItemInstallation } from './ItemInstallation';

export function InstallStepsScreen({
  route,
  navigation,
}: ScreenProps<'InstallSteps'>): ReactNode {
  const view = useDeviceView();
  const item = view?.action_items.find(
    ({ id }) => id === route.params.actionItemId,
  );
  if (view && item) {
    return <ItemInstallation key={item.id} item={item} view={view} />;
  }
  // The view omits cancelled and expired items.
  return (
    <Screen title="Install" width="text">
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
