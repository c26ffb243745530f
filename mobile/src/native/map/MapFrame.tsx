import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import tileset from '../../../assets/tileset.json';
import { AppText } from '../../components/text/AppText';
import {
  getCardStyle,
  radii,
  spacing,
  useStyles,
  type Palette,
} from '../../theme';
import { formatNumber } from '../../utils/formatNumber';

export const MAP_HEIGHT = 240;

const METERS_PER_KILOMETER = 1000;
const MARKER_DIAMETER = 18;
// Covers the widest map; a larger view would only cost memory.
const MAX_ACCURACY_DIAMETER = 1200;
const MAX_SCALE_WIDTH = 72;
const SCALE_DISTANCES_METERS = [50_000, 20_000, 10_000, 5000, 2000];

interface MapFrameProps extends PropsWithChildren {
  accuracyMeters: number;
  metersPerPoint: number;
}

function formatDistance(meters: number): string {
  return meters < METERS_PER_KILOMETER
    ? `${Math.ceil(meters)} m`
    : `${formatNumber(meters / METERS_PER_KILOMETER)} km`;
}

/** The longest round distance whose bar fits. */
function getScaleMeters(metersPerPoint: number): number {
  return (
    SCALE_DISTANCES_METERS.find(
      meters => meters / metersPerPoint <= MAX_SCALE_WIDTH,
    ) ?? METERS_PER_KILOMETER
  );
}

/** Adds the marker, its accuracy, the scale and the credit to a static map that is centred on the location. */
export function MapFrame({
  accuracyMeters,
  metersPerPoint,
  children,
}: MapFrameProps): ReactNode {
  const styles = useStyles(createStyles);
  const diameter = Math.min(
    (2 * accuracyMeters) / metersPerPoint,
    MAX_ACCURACY_DIAMETER,
  );
  const scaleMeters = getScaleMeters(metersPerPoint);

  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={`Map of the last location. Within ${formatDistance(accuracyMeters)}`}
      style={styles.frame}
    >
      <View style={styles.map}>
        {children}
        <View
          testID="accuracy-circle"
          style={[styles.accuracyCircle, { width: diameter, height: diameter }]}
        />
        <View style={styles.marker} />
      </View>
      <View style={styles.legend}>
        <View
          testID="scale-bar"
          style={[styles.scaleBar, { width: scaleMeters / metersPerPoint }]}
        />
        <AppText variant="badge" color="secondary">
          {formatDistance(scaleMeters)}
        </AppText>
        <AppText variant="badge" color="muted" style={styles.attribution}>
          {tileset.attribution}
        </AppText>
      </View>
    </View>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    frame: {
      ...getCardStyle(palette),
      overflow: 'hidden',
      pointerEvents: 'none',
    },
    map: {
      backgroundColor: palette.mutedSurface,
      height: MAP_HEIGHT,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
    },
    accuracyCircle: {
      position: 'absolute',
      borderRadius: radii.pill,
      backgroundColor: palette.tones.info.fill,
      opacity: 0.2,
    },
    marker: {
      width: MARKER_DIAMETER,
      height: MARKER_DIAMETER,
      borderRadius: radii.pill,
      borderWidth: 3,
      borderColor: palette.surface,
      backgroundColor: palette.tones.info.fill,
      boxShadow: `0 0 0 1px ${palette.tones.info.fill}`,
    },
    legend: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderColor: palette.border,
    },
    scaleBar: {
      height: 6,
      borderWidth: 1.5,
      borderTopWidth: 0,
      borderColor: palette.text.secondary,
    },
    attribution: { marginLeft: 'auto', fontWeight: '400' },
  });
}
