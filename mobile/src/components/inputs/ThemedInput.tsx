import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { typography, usePalette, useStyles, type Palette } from '../../theme';

interface ThemedInputProps extends TextInputProps {
  ref?: (input: TextInput | null) => void;
}

/** A text input with the theme's colours, keyboard and focus ring. */
export function ThemedInput({
  style,
  onFocus,
  onBlur,
  ...inputProps
}: ThemedInputProps): ReactNode {
  const palette = usePalette();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      placeholderTextColor={palette.text.muted}
      cursorColor={palette.primary}
      keyboardAppearance={palette.scheme}
      {...inputProps}
      onFocus={event => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={event => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[styles.input, isFocused && styles.focusRing, style]}
    />
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    input: { fontSize: typography.row.fontSize, color: palette.text.default },
    focusRing: {
      outlineStyle: 'solid',
      outlineWidth: 2,
      outlineOffset: -1,
      outlineColor: palette.primary,
    },
  });
}
