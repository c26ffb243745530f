import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;
const MIN_WIDE_WIDTH = 700;
const MIN_WIDE_HEIGHT = 500;
const MIN_SIDEBAR_WIDTH = 1000;

interface WindowLayout {
  /** The smallest phones, and a tablet's narrowest split view. */
  isNarrow: boolean;
  /** There is room for two columns. */
  isWide: boolean;
  hasSidebar: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  const isWide = width >= MIN_WIDE_WIDTH && height >= MIN_WIDE_HEIGHT;
  return {
    isNarrow: width < MIN_REGULAR_WIDTH,
    isWide,
    hasSidebar: isWide && width >= MIN_SIDEBAR_WIDTH && width > height,
  };
}
