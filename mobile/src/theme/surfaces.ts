import { StyleSheet, type ViewStyle } from 'react-native';
import { radii, shadows } from './metrics';
import type { Palette } from './palette';

export function getCardStyle(palette: Palette): ViewStyle {
  return {
    backgroundColor: palette.surface,
    borderColor: palette.border,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radii.card,
  };
}

export function getFloatingStyle(palette: Palette): ViewStyle {
  return {
    ...getCardStyle(palette),
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  };
}
