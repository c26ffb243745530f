import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useServices } from '../../context/ServicesContext';
import { useAgentCounts } from '../../hooks/useAgentCounts';
import type { TabName } from '../../routing/routes';
import { TABS, type Tab } from './tabs';

export interface TabItem extends Tab {
  count: number;
  isSelected: boolean;
  onPress: () => void;
}

/** The tabs that the signed-in member has, for the capsule bar and the sidebar. */
export function useTabItems({
  state,
  navigation,
}: BottomTabBarProps): TabItem[] {
  const { haptics } = useServices();
  const { openActionCount, unreadMessageCount } = useAgentCounts();
  const counts: Partial<Record<TabName, number>> = {
    ActionsTab: openActionCount,
    MessagesTab: unreadMessageCount,
  };

  return state.routes.flatMap((route, index) =>
    TABS.filter(tab => tab.name === route.name).map(tab => ({
      ...tab,
      count: counts[tab.name] ?? 0,
      isSelected: index === state.index,
      onPress: () => {
        haptics.triggerFeedback('selection');
        // The selected tab's stack returns to its root on this event.
        navigation.emit({
          type: 'tabPress',
          target: route.key,
          canPreventDefault: true,
        });
        navigation.navigate(route.name);
      },
    })),
  );
}
