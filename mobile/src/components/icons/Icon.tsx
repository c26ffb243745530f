import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import type { ReactNode } from 'react';
import {
  getForegroundColor,
  usePalette,
  type ForegroundColor,
} from '../../theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

/** Decorative: screen readers read the label beside it. */
export function Icon({
  name,
  size = 20,
  color = 'default',
}: IconProps): ReactNode {
  const palette = usePalette();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={getForegroundColor(palette, color)}
    />
  );
}
