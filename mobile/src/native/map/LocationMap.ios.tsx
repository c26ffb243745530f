import { useEffect, useState, type ReactNode } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import RNFS from 'react-native-fs';
import MapView, { LocalTile } from 'react-native-maps';
import tileset from '../../../assets/tileset.json';
import type { LocationMapProps } from '../../services/LocationMap';
import { usePalette } from '../../theme';
import { logError } from '../../utils/logError';
import { MAP_HEIGHT, MapFrame } from './MapFrame';
import { getMetersPerPoint, toLatitudeDegrees } from './mercator';

const TILE_DIRECTORY = `${RNFS.MainBundlePath}/tiles`;
// MapKit draws tiles pixel for pixel. The margin stops it from rounding up past maxZoom, which LocalTile leaves blank.
const WORLD_SIZE_PIXELS = 0.95 * tileset.tileSizePixels * 2 ** tileset.maxZoom;

export function LocationMap({
  latitude,
  longitude,
  accuracyMeters,
}: LocationMapProps): ReactNode {
  const { scheme } = usePalette();
  const [hasTiles, setHasTiles] = useState(false);

  useEffect(() => {
    RNFS.exists(`${TILE_DIRECTORY}/${tileset.maxZoom}`).then(
      setHasTiles,
      logError,
    );
  }, []);

  if (!hasTiles) {
    return null;
  }
  const metersPerPoint = getMetersPerPoint(
    latitude,
    WORLD_SIZE_PIXELS / PixelRatio.get(),
  );
  // MapKit widens the longitude span to fit the view, so the height sets the scale.
  const spanDegrees = toLatitudeDegrees(MAP_HEIGHT * metersPerPoint);
  return (
    <MapFrame accuracyMeters={accuracyMeters} metersPerPoint={metersPerPoint}>
      <MapView
        style={[StyleSheet.absoluteFill, scheme === 'dark' && styles.darkMap]}
        region={{
          latitude,
          longitude,
          latitudeDelta: spanDegrees,
          longitudeDelta: spanDegrees,
        }}
      >
        <LocalTile
          pathTemplate={`${TILE_DIRECTORY}/{z}/{x}/{y}.png`}
          tileSize={tileset.tileSizePixels}
        />
      </MapView>
    </MapFrame>
  );
}

const styles = StyleSheet.create({
  // React Native has no invert filter on iPadOS, so the light tiles are dimmed.
  darkMap: { opacity: 0.7 },
});
