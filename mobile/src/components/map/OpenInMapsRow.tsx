import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { Icon } from '../icons/Icon';
import { ListRow } from '../rows/ListRow';

interface MapPin {
  latitude: number;
  longitude: number;
  label: string;
}

function formatMapUrl({ latitude, longitude, label }: MapPin): string {
  // toFixed avoids the exponent notation of a coordinate near 0.
  const coordinates = `${latitude.toFixed(6)},${longitude.toFixed(6)}`;
  // Parentheses delimit the label of a geo URI.
  const encodedLabel = encodeURIComponent(label.replace(/[()]/g, ''));
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?ll=${coordinates}&q=${encodedLabel}`
    : `geo:0,0?q=${coordinates}(${encodedLabel})`;
}

/** Hands a point to the system's maps app, which has the streets that the bundled map lacks. */
export function OpenInMapsRow(pin: MapPin): ReactNode {
  const { urlOpener } = useServices();
  const { showToast } = useToast();

  async function openMapsApp(): Promise<void> {
    try {
      await urlOpener.openUrl(formatMapUrl(pin));
    } catch {
      showToast({ message: 'No maps app is installed.', tone: 'error' });
    }
  }

  return (
    <ListRow
      icon="map-outline"
      title="Open in Maps"
      trailing={<Icon name="open-outline" size={18} color="muted" />}
      hasChevron={false}
      onPress={openMapsApp}
    />
  );
}
