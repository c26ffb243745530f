import type { IconName } from '../../components/icons/Icon';
import type { TabName, TabStackParamList } from '../../routing/routes';
import type { TabSection } from '../../routing/tabSections';

export interface Tab {
  name: TabName;
  section: TabSection;
  rootScreen: keyof TabStackParamList;
  label: string;
  icon: IconName;
}

export const TABS: Tab[] = [
  {
    name: 'HomeTab',
    section: 'agent',
    rootScreen: 'Home',
    label: 'Home',
    icon: 'home-outline',
  },
  {
    name: 'ActionsTab',
    section: 'agent',
    rootScreen: 'Actions',
    label: 'Actions',
    icon: 'download-outline',
  },
  {
    name: 'MessagesTab',
    section: 'agent',
    rootScreen: 'Messages',
    label: 'Messages',
    icon: 'mail-outline',
  },
  {
    name: 'DataUseTab',
    section: 'agent',
    rootScreen: 'DataUse',
    label: 'Data use',
    icon: 'cellular-outline',
  },
  {
    name: 'DeviceTab',
    section: 'agent',
    rootScreen: 'Device',
    label: 'Device',
    icon: 'tablet-portrait-outline',
  },
  {
    name: 'DeviceListTab',
    section: 'console',
    rootScreen: 'DeviceList',
    label: 'Devices',
    icon: 'grid-outline',
  },
  {
    name: 'PoliciesTab',
    section: 'console',
    rootScreen: 'Policies',
    label: 'Policies',
    icon: 'shield-checkmark-outline',
  },
  {
    name: 'EnrollmentTab',
    section: 'console',
    rootScreen: 'Enrollment',
    label: 'Enrollment',
    icon: 'qr-code-outline',
  },
  {
    name: 'ComposeTab',
    section: 'console',
    rootScreen: 'Compose',
    label: 'Compose',
    icon: 'create-outline',
  },
  {
    name: 'MembersTab',
    section: 'console',
    rootScreen: 'Members',
    label: 'Members',
    icon: 'people-outline',
  },
];
