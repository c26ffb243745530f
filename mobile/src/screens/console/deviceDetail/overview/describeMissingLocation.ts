import { LOCATION_DENIED_LABEL, type Device } from '@tabard/contract';
import { formatCode } from '../../../../utils/formatCode';

export function describeMissingLocation(device: Device): {
  title: string;
  subtitle: string;
} {
  if (device.status === 'retired') {
    return {
      title: 'Location is off',
      subtitle: 'A retired tablet does not report its location.',
    };
  }
  if (!device.location_enabled) {
    return {
      title: 'Location is off',
      subtitle: 'No assigned policy asks for it.',
    };
  }
  switch (device.location_permission) {
    case 'denied':
      return {
        title: LOCATION_DENIED_LABEL,
        subtitle: "The user can allow it in the tablet's settings.",
      };
    case 'undetermined':
      return {
        title: 'Waiting for permission',
        subtitle: 'The user has not allowed location access yet.',
      };
    case 'granted':
      return {
        title: 'No location yet',
        subtitle: 'It arrives with the next check-in.',
      };
    default:
      return {
        title: 'No location yet',
        subtitle: `Permission: ${formatCode(device.location_permission)}`,
      };
  }
}
