import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { LocationMapProps } from '../../src/services/LocationMap';

export function FakeLocationMap({
  latitude,
  longitude,
}: LocationMapProps): ReactElement {
  return <View accessibilityLabel={`Map of ${latitude}, ${longitude}`} />;
}
