import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import {
  FITTED_TEXT_PROPS,
  radii,
  shadows,
  sizes,
  spacing,
  useStyles,
  type Palette,
} from '../../theme';
import { Icon } from '../icons/Icon';
import { AppText } from '../text/AppText';
import type { Action } from './Action';
import { useIsDoubleTapGuarded } from './doubleTapGuard';
import { Touchable } from './Touchable';

/** A screen's "create" action. It shows its label in a wide window. */
export function FloatingActionButton({ label, onPress }: Action): ReactNode {
  const styles = useStyles(createStyles);
  const { isWide } = useWindowLayout();
  const isGuarded = useIsDoubleTapGuarded(label);
  return (
    <Touchable
      aria-label={label}
      isInert={isGuarded}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name="add" size={26} color="inverse" />
      {isWide && (
        <AppText
          {...FITTED_TEXT_PROPS}
          variant="button"
          color="inverse"
          style={styles.label}
        >
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    button: {
      height: sizes.floatingControl,
      minWidth: sizes.floatingControl,
      marginLeft: 'auto',
      paddingHorizontal: spacing.md,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: palette.primary,
      boxShadow: shadows.floating,
    },
    label: { marginLeft: spacing.xs, marginRight: spacing.sm },
  });
}
