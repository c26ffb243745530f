import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, usePalette, type Tone } from '../../theme';

interface DotProps {
  tone: Tone;
  /** What the dot means, such as "Unread". Omit it when text beside the dot says so. */
  label?: string;
}

export function Dot({ tone, label }: DotProps): ReactNode {
  const backgroundColor = usePalette().tones[tone].fill;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      aria-hidden={label === undefined}
      style={[styles.dot, { backgroundColor }]}
    />
  );
}

const styles = StyleSheet.create({
  dot: { width: 9, height: 9, borderRadius: radii.pill },
});
