import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import type {
  CompositeNavigationProp,
  NavigatorScreenParams,
  RouteProp,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { DeviceFilter, DeviceTarget } from '@tabard/contract';
import type { ScannerFailure } from '../services/CodeScanner';

/** Every tab has its own stack of these, so that a detail opens beside the sidebar. */
export type TabStackParamList = {
  Home: undefined;
  Actions: undefined;
  InstallSteps: { actionItemId: string };
  Messages: undefined;
  MessageDetail: { messageId: string };
  DataUse: undefined;
  Device: undefined;
  DeviceList: { filter: DeviceFilter; title: string } | undefined;
  FleetOverview: undefined;
  DeviceDetail: { deviceId: string };
  Policies: { segment: 'policies' | 'certificates' } | undefined;
  PolicyEditor: { policyId: string } | undefined;
  Enrollment: undefined;
  Compose: { target: DeviceTarget } | undefined;
  Members: undefined;
  Alerts: undefined;
  Account: undefined;
};

export type TabName =
  | 'HomeTab'
  | 'ActionsTab'
  | 'MessagesTab'
  | 'DataUseTab'
  | 'DeviceTab'
  | 'DeviceListTab'
  | 'PoliciesTab'
  | 'EnrollmentTab'
  | 'ComposeTab'
  | 'MembersTab';

export type TabParamList = Record<
  TabName,
  NavigatorScreenParams<TabStackParamList> | undefined
>;

export type RootStackParamList = {
  Welcome: { scannerFailure: ScannerFailure } | undefined;
  Scanner: undefined;
  /** Without parameters: signing in again on the session's server. */
  SignIn: { serverUrl: string; code: string | null } | undefined;
  Consent: undefined;
  /** For an admin who signed in without enrolling. */
  EnrollDevice: { code?: string; scannerFailure?: ScannerFailure } | undefined;
  Main: NavigatorScreenParams<TabParamList> | undefined;
};

export type AppNavigation = CompositeNavigationProp<
  NativeStackNavigationProp<TabStackParamList>,
  CompositeNavigationProp<
    BottomTabNavigationProp<TabParamList>,
    NativeStackNavigationProp<RootStackParamList>
  >
>;

export interface ScreenProps<Name extends keyof TabStackParamList> {
  route: RouteProp<TabStackParamList, Name>;
  navigation: AppNavigation;
}

export type OnboardingScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;
