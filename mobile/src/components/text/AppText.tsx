import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import {
  getForegroundColor,
  typography,
  usePalette,
  type ForegroundColor,
  type TextVariant,
} from '../../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'default',
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const palette = usePalette();
  return (
    <Text
      {...textProps}
      style={[
        typography[variant],
        { color: getForegroundColor(palette, color), textAlign: align },
        style,
      ]}
    />
  );
}
