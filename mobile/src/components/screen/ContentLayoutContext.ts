import { createContext, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useRequiredContext } from '../../context/useRequiredContext';

/** What a screen or sheet asks of the scrolling view inside it. */
export interface ContentLayout {
  contentStyle: StyleProp<ViewStyle>;
  /** Scrolls with the content, above it. */
  heading: ReactNode;
}

export const ContentLayoutContext = createContext<ContentLayout | null>(null);

export function useContentLayout(): ContentLayout {
  return useRequiredContext(ContentLayoutContext, 'Screen or Sheet');
}
