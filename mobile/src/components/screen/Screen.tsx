import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import {
  maxWidths,
  sizes,
  spacing,
  useStyles,
  type Palette,
} from '../../theme';
import { AppText } from '../text/AppText';
import {
  ContentLayoutContext,
  type ContentLayout,
} from './ContentLayoutContext';
import { EdgeFade } from './EdgeFade';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useScreenChrome } from './useScreenChrome';

interface ScreenProps extends Omit<ScreenHeaderProps, 'title'> {
  /** Without it the screen has no header. */
  title?: string;
  width?: 'form' | 'text' | 'wide';
  /** A `SearchPill`, a `FloatingActionButton` or both, floating over the content. */
  floatingControls?: ReactNode;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  /** `ScrollContent` or a list, and any open sheet or dialog. */
  children: ReactNode;
}

/** Keeps content clear of the safe areas, the tab bar, floating controls and the keyboard. */
export function Screen({
  title,
  actions,
  leadingAction,
  width = 'wide',
  floatingControls,
  footer,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { isNarrow, isWide } = useWindowLayout();
  const { switchableSection, hasTabBar, isBesideSidebar, bottomClearance } =
    useScreenChrome();

  const paddingHorizontal = isWide ? spacing.xl : spacing.lg;
  const columnStyle = [
    styles.column,
    { paddingHorizontal, maxWidth: maxWidths[width] + 2 * paddingHorizontal },
  ];
  const controlsBottom = footer ? spacing.md : bottomClearance;
  const contentBottom =
    controlsBottom +
    (floatingControls ? sizes.floatingControl + spacing.md : 0);
  const contentLayout: ContentLayout = {
    contentStyle: [
      columnStyle,
      { paddingTop: spacing.sm, paddingBottom: contentBottom + spacing.sm },
    ],
    // The section switch replaces the title in the header.
    heading: switchableSection && !leadingAction && (
      <AppText role="heading" variant="display" style={styles.heading}>
        {title}
      </AppText>
    ),
  };

  return (
    // Android runs edge to edge, so neither platform resizes the window for the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingLeft: isBesideSidebar ? undefined : insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {title !== undefined && (
        <View
          style={[
            styles.header,
            isBesideSidebar
              ? columnStyle
              : {
                  paddingHorizontal: isNarrow ? spacing.sm : paddingHorizontal,
                },
          ]}
        >
          <ScreenHeader
            title={title}
            actions={actions}
            leadingAction={leadingAction}
          />
        </View>
      )}
      <View style={styles.body}>
        <ContentLayoutContext value={contentLayout}>
          {children}
        </ContentLayoutContext>
        <EdgeFade edge="top" height={spacing.sm} />
        <EdgeFade edge="bottom" height={contentBottom} />
        {Boolean(floatingControls) && (
          <View
            style={[
              columnStyle,
              styles.floatingControls,
              hasTabBar && styles.controlsAboveTabBar,
              { bottom: controlsBottom },
            ]}
          >
            {floatingControls}
          </View>
        )}
      </View>
      {Boolean(footer) && (
        <View
          style={[
            columnStyle,
            styles.footer,
            { paddingBottom: bottomClearance },
          ]}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    screen: { flex: 1, backgroundColor: palette.canvas },
    // The buttons' shadows overlap the body.
    header: { zIndex: 1 },
    body: { flex: 1 },
    column: { width: '100%', alignSelf: 'center' },
    heading: { paddingHorizontal: spacing.xs },
    floatingControls: {
      position: 'absolute',
      flexDirection: 'row',
      justifyContent: 'center',
      gap: spacing.sm,
      pointerEvents: 'box-none',
    },
    controlsAboveTabBar: { maxWidth: maxWidths.sheet + 2 * spacing.xl },
    footer: { gap: spacing.sm, paddingTop: spacing.xs },
  });
}
