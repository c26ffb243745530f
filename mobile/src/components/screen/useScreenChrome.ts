import { useNavigationState, useRoute } from '@react-navigation/native';
import { useContext } from 'react';
import { useSession } from '../../context/SessionContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { TabSectionContext, type TabSection } from '../../routing/tabSections';
import { sizes, spacing } from '../../theme';

interface ScreenChrome {
  hasBackButton: boolean;
  hasTabBar: boolean;
  isBesideSidebar: boolean;
  /** The current section, when the header offers the other one. */
  switchableSection: TabSection | null;
  /** The height at the screen's bottom edge that its controls must leave free. */
  bottomClearance: number;
}

/** The navigation controls that surround the current screen. */
export function useScreenChrome(): ScreenChrome {
  const section = useContext(TabSectionContext);
  const session = useSession();
  const route = useRoute();
  const isStackRoot = useNavigationState(
    state => state.routes[0]?.key === route.key,
  );
  const { hasSidebar } = useWindowLayout();
  const bottomInset = useBottomInset();
  const isKeyboardVisible = useIsKeyboardVisible();

  const hasTabBar = section !== null && isStackRoot && !hasSidebar;
  const hasBothSections =
    session.status === 'signed_in' && session.isAdmin && session.isEnrolled;
  const tabBarHeight = hasTabBar ? sizes.tabBar + spacing.sm : 0;
  return {
    hasBackButton: !isStackRoot,
    hasTabBar,
    isBesideSidebar: section !== null && hasSidebar,
    switchableSection: hasTabBar && hasBothSections ? section : null,
    bottomClearance: isKeyboardVisible
      ? spacing.md
      : bottomInset + tabBarHeight,
  };
}
