import { useEffect, useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useIsMotionReduced } from '../../hooks/useIsMotionReduced';
import { radii, spacing, useStyles, type Palette } from '../../theme';
import { RowGroup } from '../rows/RowGroup';

const PULSE_DURATION_MS = 1150;
const TITLE_WIDTHS = ['62%', '84%', '48%', '72%', '56%'] as const;

/** Placeholder rows with the geometry of `ListRow`. */
export function Skeleton(): ReactNode {
  const styles = useStyles(createStyles);
  const isMotionReduced = useIsMotionReduced();
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced) {
      return;
    }
    const animation = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: PULSE_DURATION_MS,
        useNativeDriver: true,
      }),
    );
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, phase]);

  const opacity = phase.interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [1, 0.45, 1],
  });
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <RowGroup>
        {TITLE_WIDTHS.map(width => (
          <Animated.View key={width} style={[styles.row, { opacity }]}>
            <View style={styles.icon} />
            <View style={styles.texts}>
              <View style={[styles.title, { width }]} />
              <View style={styles.subtitle} />
            </View>
          </Animated.View>
        ))}
      </RowGroup>
    </View>
  );
}

function createStyles(palette: Palette) {
  const shape = {
    borderRadius: radii.button,
    backgroundColor: palette.tones.neutral.tint,
  };
  return StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.cardGap,
    },
    icon: { ...shape, width: 38, height: 38 },
    texts: { flex: 1, gap: spacing.sm },
    title: { ...shape, height: 13 },
    subtitle: { ...shape, width: '36%', height: 9 },
  });
}
