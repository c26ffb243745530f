import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import type { TabStackParamList } from '../routing/routes';
import { TabSectionContext } from '../routing/tabSections';
import { AccountScreen } from '../screens/account/AccountScreen';
import { ActionsScreen } from '../screens/agent/actions/ActionsScreen';
import { InstallStepsScreen } from '../screens/agent/actions/InstallStepsScreen';
import { DataUseScreen } from '../screens/agent/dataUse/DataUseScreen';
import { DeviceScreen } from '../screens/agent/device/DeviceScreen';
import { HomeScreen } from '../screens/agent/home/HomeScreen';
import { MessageDetailScreen } from '../screens/agent/messages/MessageDetailScreen';
import { MessagesScreen } from '../screens/agent/messages/MessagesScreen';
import { ActivityScreen } from '../screens/console/activity/ActivityScreen';
import { AlertsScreen } from '../screens/console/alerts/AlertsScreen';
import { AssetsScreen } from '../screens/console/assets/AssetsScreen';
import { ComposeScreen } from '../screens/console/compose/ComposeScreen';
import { DeviceDetailScreen } from '../screens/console/deviceDetail/DeviceDetailScreen';
import { DeviceListScreen } from '../screens/console/deviceList/DeviceListScreen';
import { EnrollmentScreen } from '../screens/console/enrollment/EnrollmentScreen';
import { FleetOverviewScreen } from '../screens/console/fleetOverview/FleetOverviewScreen';
import { ImportScreen } from '../screens/console/imports/ImportScreen';
import { MembersScreen } from '../screens/console/members/MembersScreen';
import { PoliciesScreen } from '../screens/console/policies/PoliciesScreen';
import { PolicyEditorScreen } from '../screens/console/policyEditor/PolicyEditorScreen';
import { renderScreenLayout } from './screenLayout';
import type { Tab } from './shell/tabs';

const Stack = createNativeStackNavigator<TabStackParamList>();

export function TabStack({ tab }: { tab: Tab }): ReactNode {
  return (
    <TabSectionContext value={tab.section}>
      <Stack.Navigator
        initialRouteName={tab.rootScreen}
        screenOptions={{ headerShown: false }}
        screenLayout={renderScreenLayout}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Actions" component={ActionsScreen} />
        <Stack.Screen name="InstallSteps" component={InstallStepsScreen} />
        <Stack.Screen name="Messages" component={MessagesScreen} />
        <Stack.Screen name="MessageDetail" component={MessageDetailScreen} />
        <Stack.Screen name="DataUse" component={DataUseScreen} />
        <Stack.Screen name="Device" component={DeviceScreen} />
        <Stack.Screen name="DeviceList" component={DeviceListScreen} />
        <Stack.Screen name="FleetOverview" component={FleetOverviewScreen} />
        <Stack.Screen name="DeviceDetail" component={DeviceDetailScreen} />
        <Stack.Screen name="Assets" component={AssetsScreen} />
        <Stack.Screen name="Policies" component={PoliciesScreen} />
        <Stack.Screen name="PolicyEditor" component={PolicyEditorScreen} />
        <Stack.Screen name="Enrollment" component={EnrollmentScreen} />
        <Stack.Screen name="Compose" component={ComposeScreen} />
        <Stack.Screen name="Members" component={MembersScreen} />
        <Stack.Screen name="Alerts" component={AlertsScreen} />
        <Stack.Screen name="Activity" component={ActivityScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Account" component={AccountScreen} />
      </Stack.Navigator>
    </TabSectionContext>
  );
}
