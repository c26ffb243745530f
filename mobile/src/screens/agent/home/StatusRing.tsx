import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Icon, type IconName } from '../../../components/icons/Icon';
import { usePalette, type Tone } from '../../../theme';

// In the units of a 100 by 100 view box.
const RING = { cx: 50, cy: 50, r: 46.5, strokeWidth: 6, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

interface StatusRingProps {
  icon: IconName;
  tone: Tone;
  size: number;
  /** The share of requirements that are met, from 0 to 1. */
  progress: number;
}

export function StatusRing({
  icon,
  tone,
  size,
  progress,
}: StatusRingProps): ReactNode {
  const { tint, fill } = usePalette().tones[tone];
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle cx={50} cy={50} r={37} fill={tint} />
        <Circle {...RING} stroke={fill} strokeOpacity={0.22} />
        {progress > 0 && (
          <Circle
            {...RING}
            stroke={fill}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE * progress, CIRCUMFERENCE]}
            transform="rotate(-90 50 50)"
          />
        )}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.icon]}>
        <Icon name={icon} size={Math.round(size * 0.38)} color={tone} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { alignItems: 'center', justifyContent: 'center' },
});
