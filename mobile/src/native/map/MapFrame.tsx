import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import tileset from '../../../assets/tileset.json';
import { AppText } from '../../components/text/AppText';
import {
  FITTED_TEXT_PROPS,
  getCardStyle,
  radii,
  spacing,
  useStyles,
  type Palette,
} from '../../theme';
import { formatNumber } from '../../utils/formatNumber';

export const MAP_HEIGHT = 220;

const METERS_PER_KILOMETER = 1000;
const MARKER_DIAMETER = 20;
// Covers the widest map; a larger view would only cost memory.
const MAX_ACCURACY_DIAMETER = 1200;

interface MapFrameProps extends PropsWithChildren {
  accuracyMeters: number;
  metersPerPoint: number;
}

function formatDistance(meters: number): string {
  return meters < METERS_PER_KILOMETER
    ? `${Math.ceil(meters)} m`
    : `${formatNumber(meters / METERS_PER_KILOMETER)} km`;
}

/** Draws the marker, its accuracy and the credit over a static map that is centred on the location. */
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
  const accuracyText = `Within ${formatDistance(accuracyMeters)}`;

  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={`Map of the last location. ${accuracyText}`}
      style={styles.frame}
    >
      {children}
      <View
        testID="accuracy-circle"
        style={[styles.accuracyCircle, { width: diameter, height: diameter }]}
      />
      <View style={styles.marker} />
      <View style={styles.footer}>
        <View style={styles.tag}>
          <AppText variant="badge" {...FITTED_TEXT_PROPS}>
            {accuracyText}
          </AppText>
        </View>
        <View style={styles.tag}>
          <AppText variant="badge" color="muted" {...FITTED_TEXT_PROPS}>
            {tileset.attribution}
          </AppText>
        </View>
      </View>
    </View>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    frame: {
      ...getCardStyle(palette),
      backgroundColor: palette.mutedSurface,
      height: MAP_HEIGHT,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      pointerEvents: 'none',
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
    footer: {
      position: 'absolute',
      left: spacing.sm,
      right: spacing.sm,
      bottom: spacing.sm,
      flexDirection: 'row',
      justifyContent: 'space-between',
      gap: spacing.sm,
    },
    tag: {
      ...getCardStyle(palette),
      borderRadius: radii.pill,
      flexShrink: 1,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xs,
    },
  });
}
