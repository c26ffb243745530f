import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSignedInSession } from '../context/SessionContext';
import { useWindowLayout } from '../hooks/useWindowLayout';
import type { TabParamList } from '../routing/routes';
import { CapsuleTabBar } from './shell/CapsuleTabBar';
import { Sidebar } from './shell/Sidebar';
import { TABS } from './shell/tabs';
import { TabStack } from './TabStack';
import { useNotificationPresses } from './useNotificationPresses';

const Tabs = createBottomTabNavigator<TabParamList>();

function renderSidebar(props: BottomTabBarProps): ReactNode {
  return <Sidebar {...props} />;
}

function renderCapsuleTabBar(props: BottomTabBarProps): ReactNode {
  return <CapsuleTabBar {...props} />;
}

/** Rotation changes only how the tabs are drawn, so every open screen keeps its state. */
export function MainTabs(): ReactNode {
  const { isAdmin, isEnrolled } = useSignedInSession();
  const { hasSidebar } = useWindowLayout();
  useNotificationPresses();
  const tabs = TABS.filter(tab =>
    tab.section === 'agent' ? isEnrolled : isAdmin,
  );
  return (
    <Tabs.Navigator
      backBehavior="history"
      tabBar={hasSidebar ? renderSidebar : renderCapsuleTabBar}
      screenOptions={{
        headerShown: false,
        tabBarPosition: hasSidebar ? 'left' : 'bottom',
      }}
    >
      {tabs.map(tab => (
        <Tabs.Screen key={tab.name} name={tab.name}>
          {() => <TabStack tab={tab} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
