import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../../theme';

// Must match assets/logo.svg, from which the app icons are generated.
const LOGO_PATH =
  'M35 7a13 13 0 0 0 26 0l22 7-8 19v10L48 57 21 43V33l-8-19zM21 53l27 14 27-14v22L48 89 21 75z';

export function LogoMark({ size }: { size: number }): ReactNode {
  const palette = usePalette();
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96">
      <Path d={LOGO_PATH} fill={palette.primary} />
    </Svg>
  );
}
