import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type ViewProps,
} from 'react-native';
import { useStyles, type Palette } from '../../theme';
import { recordTouch } from './doubleTapGuard';

interface TouchableProps extends ViewProps, Pick<PressableProps, 'disabled'> {
  /** Buttons fade; rows are highlighted. */
  feedback?: 'fade' | 'highlight';
  /** Refuses presses without looking disabled. */
  isInert?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

/** A button with pressed and disabled states. Without `onPress` it is a plain view. */
export function Touchable({
  feedback = 'fade',
  onPress,
  onLongPress,
  disabled,
  isInert,
  style,
  ...viewProps
}: TouchableProps): ReactNode {
  const styles = useStyles(createStyles);
  if (!onPress) {
    return <View {...viewProps} style={style} />;
  }
  return (
    <Pressable
      role="button"
      {...viewProps}
      disabled={disabled || isInert}
      onPressIn={recordTouch}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={({ pressed }) => [
        style,
        pressed && styles[feedback],
        disabled && styles.disabled,
      ]}
    />
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    fade: { opacity: 0.65 },
    highlight: { backgroundColor: palette.pressed },
    disabled: { opacity: 0.5 },
  });
}
