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
import type { DeviceFilter, DeviceTarget, ImportKind } from '@tabard/contract';
import type { ScannerFailure } from '../services/CodeScanner';

export type MessageDraft = { title: string; body: string };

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
  Assets:
    | {
        view:
          | 'never_enrolled'
          | 'in_stock'
          | 'in_repair'
          | 'lost'
          | 'warranty_expiring'
          | 'all';
      }
    | undefined;
  /** With `certificateId`, it opens that certificate's sheet. */
  Policies:
    | {
        segment: 'policies' | 'groups' | 'certificates';
        certificateId?: string;
      }
    | undefined;
  PolicyEditor: { policyId: string } | undefined;
  /** With params, it opens the form for a code that carries that policy or group. */
  Enrollment: { policyId?: string; groupId?: string } | undefined;
  Compose: { target: DeviceTarget; draft?: MessageDraft } | undefined;
  Members: undefined;
  Alerts: undefined;
  /** With `subject`, it lists the changes to that one record. */
  Activity: { subject: { id: string; name: string } } | undefined;
  Import: { kind: ImportKind };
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

/** What the scanner or an enrollment link gives a screen that has a code field. */
export type CodeParams = { code?: string; scannerFailure?: ScannerFailure };

export type RootStackParamList = {
  Welcome: CodeParams | undefined;
  Scanner: { fallbackScreen: 'Welcome' | 'SignIn' | 'EnrollDevice' };
  /** Without `serverUrl`: signing in again on the session's server. */
  SignIn: (CodeParams & { serverUrl?: string }) | undefined;
  Consent: undefined;
  LaunchError: undefined;
  /** For an admin who signed in without enrolling. */
  EnrollDevice: CodeParams | undefined;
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
