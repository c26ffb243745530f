import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  radii,
  usePalette,
  useStyles,
  type Palette,
  type Tone,
} from '../../theme';

interface ProgressBarProps {
  /** Read by screen readers only. */
  label: string;
  /** Clamped to 0–100. NaN, the share of an empty total, is 0. */
  percent: number;
  tone?: Tone;
  markPercent?: number;
}

export function ProgressBar({
  label,
  percent,
  tone,
  markPercent,
}: ProgressBarProps): ReactNode {
  const palette = usePalette();
  const styles = useStyles(createStyles);
  const filledPercent = Math.min(Math.max(percent || 0, 0), 100);
  const backgroundColor = tone ? palette.tones[tone].fill : palette.primary;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(filledPercent)}
    >
      <View style={styles.track}>
        <View
          style={[styles.fill, { width: `${filledPercent}%`, backgroundColor }]}
        />
      </View>
      {markPercent !== undefined && (
        <View style={[styles.mark, { left: `${markPercent}%` }]} />
      )}
    </View>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    track: {
      overflow: 'hidden',
      borderRadius: radii.pill,
      backgroundColor: palette.tones.neutral.tint,
    },
    fill: { height: 8, borderRadius: radii.pill },
    mark: {
      position: 'absolute',
      top: -3,
      bottom: -3,
      width: 2,
      borderRadius: radii.pill,
      backgroundColor: palette.text.muted,
    },
  });
}
