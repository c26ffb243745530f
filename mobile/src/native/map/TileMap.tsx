import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import tileset from '../../../assets/tileset.json';
import type { LocationMapProps } from '../../services/LocationMap';
import { usePalette } from '../../theme';
import { MAP_HEIGHT, MapFrame } from './MapFrame';
import { getMetersPerPoint, listVisibleTiles } from './mercator';
import { TownLabels } from './TownLabels';

interface TileMapProps extends LocationMapProps {
  /** Contains `{z}/{x}/{y}.png`. */
  tileDirectoryUri: string;
}

/** Needs no native library, so it runs wherever `Image` does. */
export function TileMap({
  latitude,
  longitude,
  accuracyMeters,
  tileDirectoryUri,
}: TileMapProps): ReactNode {
  const { scheme } = usePalette();
  const [width, setWidth] = useState(0);
  const [isTileMissing, setIsTileMissing] = useState(false);

  if (isTileMissing) {
    return null;
  }
  const tiles = listVisibleTiles(
    {
      latitude,
      longitude,
      zoom: tileset.displayZoom,
      width,
      height: MAP_HEIGHT,
    },
    tileset.tileZoom,
  );
  return (
    <MapFrame
      accuracyMeters={accuracyMeters}
      metersPerPoint={getMetersPerPoint(latitude, tileset.displayZoom)}
    >
      <View
        testID="tile-layer"
        style={[StyleSheet.absoluteFill, scheme === 'dark' && styles.darkLayer]}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        {tiles.map(({ path, left, top, size }) => (
          <Image
            key={path}
            testID="tile"
            source={{ uri: `${tileDirectoryUri}/${path}` }}
            // The extra point overlaps the next tile, which hides seams at fractional pixel ratios.
            style={[
              styles.tile,
              { left, top, width: size + 1, height: size + 1 },
            ]}
            onError={() => setIsTileMissing(true)}
          />
        ))}
        <TownLabels latitude={latitude} longitude={longitude} />
      </View>
    </MapFrame>
  );
}

const styles = StyleSheet.create({
  // Inverts lightness and keeps hue, so that one tile set serves both themes.
  darkLayer: { filter: 'invert(0.92) hue-rotate(180deg)' },
  tile: { position: 'absolute' },
});
