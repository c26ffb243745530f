import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import tileset from '../../../assets/tileset.json';
import towns from '../../../assets/towns.json';
import { lightPalette, radii, typography } from '../../theme';
import { MAP_HEIGHT } from './MapFrame';
import { getWorldSize, projectCoordinates, type Coordinates } from './mercator';

const DOT_DIAMETER = 6;
const LABEL_WIDTH = 200;
/** From a town's centre to its name. It clears the marker of a tablet that is in that town. */
const LABEL_GAP = 9;
const LABEL_HEIGHT = typography.badge.lineHeight;
const EMPHASIZED_TOWN_COUNT = 3;

interface VisibleTown {
  name: string;
  /** In points, from the centre of the map. */
  left: number;
  top: number;
}

/** The towns whose whole name fits on the map. Largest first, as in the file. */
function listVisibleTowns(
  coordinates: Coordinates,
  mapWidth: number,
): VisibleTown[] {
  const worldSize = getWorldSize(tileset.displayZoom);
  const center = projectCoordinates(coordinates, tileset.displayZoom);
  return towns.names.flatMap((name, index) => {
    const offsetX = Number(towns.x[index]) - center.x;
    // The shorter way round, which can cross the antimeridian.
    const left = offsetX - worldSize * Math.round(offsetX / worldSize);
    const top = Number(towns.y[index]) - center.y;
    const isVisible =
      Math.abs(left) + (name.length * tileset.characterWidthPoints) / 2 <
        mapWidth / 2 &&
      Math.abs(top) + LABEL_GAP + LABEL_HEIGHT < MAP_HEIGHT / 2;
    return isVisible ? [{ name, left, top }] : [];
  });
}

/** Belongs in the tiles' layer: it has their light colours, and the dark theme filters both alike. */
export const TownLabels = memo(function TownLabelsView(
  coordinates: Coordinates,
): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <View
      testID="town-layer"
      style={StyleSheet.absoluteFill}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {listVisibleTowns(coordinates, width).map(
        ({ name, left, top }, index) => (
          <View
            key={`${left},${top}`}
            testID={`town-${name}`}
            style={[
              styles.town,
              { left: width / 2 + left, top: MAP_HEIGHT / 2 + top },
            ]}
          >
            <View style={styles.dot} />
            {/* The generator spaced the towns for this font size. A name is on the side that faces away from the marker. */}
            <Text
              allowFontScaling={false}
              style={[
                styles.name,
                index < EMPHASIZED_TOWN_COUNT && styles.emphasizedName,
                { top: top < 0 ? -LABEL_GAP - LABEL_HEIGHT : LABEL_GAP },
              ]}
            >
              {name}
            </Text>
          </View>
        ),
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  town: { position: 'absolute' },
  dot: {
    position: 'absolute',
    left: -DOT_DIAMETER / 2,
    top: -DOT_DIAMETER / 2,
    width: DOT_DIAMETER,
    height: DOT_DIAMETER,
    borderRadius: radii.pill,
    backgroundColor: lightPalette.tones.neutral.fill,
  },
  name: {
    ...typography.badge,
    position: 'absolute',
    left: -LABEL_WIDTH / 2,
    width: LABEL_WIDTH,
    textAlign: 'center',
    fontWeight: '400',
    color: lightPalette.text.secondary,
  },
  emphasizedName: { fontWeight: '700', color: lightPalette.text.default },
});
