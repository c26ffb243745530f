import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radii, sizes, spacing, useStyles, type Palette } from '../../theme';
import type { Action } from '../buttons/Action';
import { Touchable } from '../buttons/Touchable';
import { Icon, type IconName } from '../icons/Icon';
import { AppText } from '../text/AppText';

/** At the default text size. */
const MAX_CHIP_WIDTH = 260;

interface ChipProps extends Action {
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
  /** `chevron-down` for a chip that opens choices; `close` for one that a press removes. */
  trailingIcon?: IconName;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  trailingIcon,
}: ChipProps): ReactNode {
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const color = isSelected ? 'inverse' : 'secondary';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View
        style={[
          styles.chip,
          isSelected && styles.selectedChip,
          { maxWidth: MAX_CHIP_WIDTH * fontScale },
        ]}
      >
        {icon && <Icon name={icon} size={15} color={color} />}
        <AppText
          variant="label"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    touchTarget: {
      minHeight: sizes.touchTarget,
      minWidth: sizes.touchTarget,
      flexShrink: 1,
      paddingVertical: spacing.xs,
      justifyContent: 'center',
    },
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.pill,
      backgroundColor: palette.pressed,
    },
    selectedChip: { backgroundColor: palette.primary },
    label: { flexShrink: 1 },
  });
}
