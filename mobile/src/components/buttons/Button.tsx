import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  getForegroundColor,
  radii,
  sizes,
  spacing,
  usePalette,
  useStyles,
  type ForegroundColor,
  type Palette,
} from '../../theme';
import { Icon, type IconName } from '../icons/Icon';
import { AppText } from '../text/AppText';
import type { Action } from './Action';
import { useIsDoubleTapGuarded } from './doubleTapGuard';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'plain';

const LABEL_COLORS: Record<ButtonVariant, ForegroundColor> = {
  primary: 'inverse',
  secondary: 'default',
  destructive: 'danger',
  plain: 'secondary',
};

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  icon?: IconName;
  /** A smaller pill, for use inside cards and rows. */
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isLoading,
  isDisabled,
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const styles = useStyles(createStyles);
  const isGuarded = useIsDoubleTapGuarded(label);
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      isInert={isGuarded}
      onPress={onPress}
      style={[styles.button, styles[variant], isCompact && styles.compact]}
    >
      {isLoading && (
        <ActivityIndicator color={getForegroundColor(palette, color)} />
      )}
      {icon && !isLoading && (
        <Icon name={icon} size={isCompact ? 18 : 20} color={color} />
      )}
      <AppText
        variant={isCompact ? 'section' : 'button'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    button: {
      minHeight: sizes.control,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderRadius: radii.button,
    },
    compact: { minHeight: sizes.touchTarget, borderRadius: radii.pill },
    label: { flexShrink: 1 },
    primary: { backgroundColor: palette.primary },
    secondary: { backgroundColor: palette.pressed },
    destructive: { backgroundColor: palette.tones.danger.tint },
    plain: { backgroundColor: 'transparent' },
  });
}
