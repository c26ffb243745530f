import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getCardStyle, spacing, useStyles, type Palette } from '../../theme';
import { Icon } from '../icons/Icon';
import { AppText } from '../text/AppText';
import type { IconAction } from './Action';
import { Touchable } from './Touchable';

interface ActionTileProps extends IconAction {
  isDestructive?: boolean;
}

/** One of a record's main actions, in a `TileRow`. */
export function ActionTile({
  icon,
  label,
  onPress,
  isDisabled,
  isDestructive,
}: ActionTileProps): ReactNode {
  const styles = useStyles(createStyles);
  const color = isDestructive ? 'danger' : 'default';
  return (
    <Touchable disabled={isDisabled} onPress={onPress} style={styles.tile}>
      <Icon name={icon} size={22} color={color} />
      <AppText variant="label" color={color} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    tile: {
      ...getCardStyle(palette),
      flexGrow: 1,
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.md,
    },
  });
}
