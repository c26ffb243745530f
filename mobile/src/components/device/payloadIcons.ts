import type { PayloadType } from '@tabard/contract';
import type { IconName } from '../icons/Icon';

export const PAYLOAD_ICONS: Record<PayloadType, IconName> = {
  passcode: 'keypad-outline',
  wifi: 'wifi-outline',
  mail: 'mail-outline',
  vpn: 'lock-closed-outline',
  ca_certificate: 'ribbon-outline',
  leaf_certificate: 'ribbon-outline',
  pkcs12: 'id-card-outline',
};
