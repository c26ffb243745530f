import { useMemo } from 'react';
import type { Palette } from './palette';
import { usePalette } from './usePalette';

/** `createStyles` must be declared at module level, or it runs on every render. */
export function useStyles<Styles>(
  createStyles: (palette: Palette) => Styles,
): Styles {
  const palette = usePalette();
  return useMemo(() => createStyles(palette), [createStyles, palette]);
}
