import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  getCardStyle,
  spacing,
  useStyles,
  type Palette,
  type Tone,
} from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { Icon, type IconName } from '../icons/Icon';
import { IconTile } from '../icons/IconTile';
import { AppText } from '../text/AppText';

interface StatTileProps {
  icon: IconName;
  value: string;
  label: string;
  tone?: Tone;
  onPress?: () => void;
}

/** One headline figure, in a `TileRow`. */
export function StatTile({
  icon,
  value,
  label,
  tone,
  onPress,
}: StatTileProps): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={styles.header}>
        <IconTile icon={icon} tone={tone} />
        {onPress && <Icon name="chevron-forward" size={18} color="muted" />}
      </View>
      <AppText variant="display">{value}</AppText>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
    </Touchable>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    tile: { ...getCardStyle(palette), flexGrow: 1, padding: spacing.lg },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      marginBottom: spacing.md,
    },
  });
}
