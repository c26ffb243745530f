import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import RNFS from 'react-native-fs';
import MapView, { UrlTile } from 'react-native-maps';
import tileset from '../../../assets/tileset.json';
import type { LocationMapProps } from '../../services/LocationMap';
import { usePalette } from '../../theme';
import { logError } from '../../utils/logError';
import { MAP_HEIGHT, MapFrame } from './MapFrame';
import { getMetersPerPoint, convertToLatitudeDegrees } from './mercator';
import { TownLabels } from './TownLabels';

const TILE_DIRECTORY = `${RNFS.MainBundlePath}/tiles`;

export function LocationMap({
  latitude,
  longitude,
  accuracyMeters,
}: LocationMapProps): ReactNode {
  const { scheme } = usePalette();
  const [hasTiles, setHasTiles] = useState(false);

  useEffect(() => {
    RNFS.exists(`${TILE_DIRECTORY}/${tileset.tileZoom}`).then(
      setHasTiles,
      logError,
    );
  }, []);

  if (!hasTiles) {
    return null;
  }
  const metersPerPoint = getMetersPerPoint(latitude, tileset.displayZoom);
  // MapKit widens the longitude span to fit the view, so the height sets the scale.
  const spanDegrees = convertToLatitudeDegrees(MAP_HEIGHT * metersPerPoint);
  return (
    <MapFrame accuracyMeters={accuracyMeters} metersPerPoint={metersPerPoint}>
      <View
        style={[StyleSheet.absoluteFill, scheme === 'dark' && styles.darkMap]}
      >
        <MapView
          style={StyleSheet.absoluteFill}
          region={{
            latitude,
            longitude,
            latitudeDelta: spanDegrees,
            longitudeDelta: spanDegrees,
          }}
        >
          {/* MapKit requests a zoom level above tileZoom. UrlTile scales a tile up for it, whereas LocalTile stays blank. */}
          <UrlTile
            urlTemplate={`file://${encodeURI(TILE_DIRECTORY)}/{z}/{x}/{y}.png`}
            tileSize={tileset.tileSizePixels}
            maximumNativeZ={tileset.tileZoom}
            shouldReplaceMapContent
          />
        </MapView>
        <TownLabels latitude={latitude} longitude={longitude} />
      </View>
    </MapFrame>
  );
}

const styles = StyleSheet.create({
  // React Native has no invert filter on iPadOS, so the light tiles are dimmed.
  darkMap: { opacity: 0.7 },
});
