import type { IconName } from '../../../components/icons/Icon';

interface DataCategory {
  icon: IconName;
  title: string;
  subtitle: string;
}

// These must cover everything that a check-in uploads.
const ALWAYS_COLLECTED: DataCategory[] = [
  {
    icon: 'hardware-chip-outline',
    title: 'Hardware',
    subtitle:
      'Tablet name, make, model, serial number or ID, storage, memory and battery',
  },
  {
    icon: 'layers-outline',
    title: 'Software',
    subtitle:
      'System and Tabard versions, security patch date, and whether a passcode is set',
  },
  {
    icon: 'wifi-outline',
    title: 'Network',
    subtitle: 'Connection type, Wi-Fi name, IP address and carrier',
  },
  {
    icon: 'cellular-outline',
    title: 'Data use',
    subtitle: 'Mobile data totals, at home and roaming',
  },
  {
    icon: 'checkmark-done-outline',
    title: 'Activity in Tabard',
    subtitle:
      'When the tablet checks in, which profiles you install, which company messages you open, and whether you allow location',
  },
];

const LOCATION: DataCategory = {
  icon: 'location-outline',
  title: 'Location',
  subtitle:
    'Where the tablet is, also while Tabard is in the background. Kept for 30 days',
};

export const NEVER_COLLECTED = [
  'Your mail, chats and calls',
  'Your photos and files',
  'Your browsing and other apps',
  'Your passcode, screen or microphone',
];

export function listCollectedCategories(
  isLocationEnabled: boolean,
): DataCategory[] {
  return isLocationEnabled ? [LOCATION, ...ALWAYS_COLLECTED] : ALWAYS_COLLECTED;
}
