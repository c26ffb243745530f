import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;
const MIN_WIDE_WIDTH = 700;
const MIN_WIDE_HEIGHT = 500;
const MIN_SIDEBAR_WIDTH = 1000;

/** True inside one of two panes, which is too narrow for further columns. */
export const IsInPaneContext = createContext(false);

interface WindowLayout {
  /** The smallest phones, and a tablet's narrowest split view. */
  isNarrow: boolean;
  /** Wide enough for two columns. */
  isWide: boolean;
  /** Unlike `isWide`, also true inside a pane. */
  isWindowWide: boolean;
  hasSidebar: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  const isInPane = useContext(IsInPaneContext);
  const isWindowWide = width >= MIN_WIDE_WIDTH && height >= MIN_WIDE_HEIGHT;
  return {
    isNarrow: width < MIN_REGULAR_WIDTH,
    isWide: isWindowWide && !isInPane,
    isWindowWide,
    hasSidebar: isWindowWide && width >= MIN_SIDEBAR_WIDTH && width > height,
  };
}
