import { createContext } from 'react';

export type TabSection = 'agent' | 'console';

export const TAB_SECTIONS = [
  { value: 'agent', label: 'This device' },
  { value: 'console', label: 'Console' },
] as const;

/** The section of the tab that contains a screen. Null during onboarding. */
export const TabSectionContext = createContext<TabSection | null>(null);
