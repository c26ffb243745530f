import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone, size = 38 }: IconTileProps): ReactNode {
  const palette = usePalette();
  const backgroundColor = tone ? palette.tones[tone].tint : palette.pressed;
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.28,
          backgroundColor,
        },
      ]}
    >
      <Icon
        name={icon}
        size={Math.round(size * 0.52)}
        color={tone ?? 'secondary'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
