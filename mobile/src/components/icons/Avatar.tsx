import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { radii, useStyles, type Palette } from '../../theme';
import { formatInitials } from '../../utils/formatInitials';

interface AvatarProps {
  name: string;
  size?: number;
}

export function Avatar({ name, size = 38 }: AvatarProps): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <Text
        allowFontScaling={false}
        style={[styles.initials, { fontSize: Math.round(size * 0.35) }]}
      >
        {formatInitials(name)}
      </Text>
    </View>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    circle: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: palette.pressed,
    },
    initials: { color: palette.text.default, fontWeight: '600' },
  });
}
