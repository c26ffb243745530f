import { useAppearance } from '../context/AppearanceContext';
import type { Palette } from './palette';

export function usePalette(): Palette {
  return useAppearance().palette;
}
