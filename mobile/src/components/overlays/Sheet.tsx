import { useState, type ReactNode } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import {
  getCardStyle,
  maxWidths,
  radii,
  spacing,
  useStyles,
  type Palette,
} from '../../theme';
import { IconButton } from '../buttons/IconButton';
import {
  ContentLayoutContext,
  type ContentLayout,
} from '../screen/ContentLayoutContext';
import { AppText } from '../text/AppText';
import { ConfirmDialog } from './ConfirmDialog';
import { getLeaveWarning, type SaveState } from './leaveWarnings';
import { Overlay } from './Overlay';
import { useSwipeDown } from './useSwipeDown';

const FULL_SHEET_HEIGHT = 760;
/** The share of a tall window that long content can take. */
const MAX_HEIGHT_RATIO = 0.88;

const CONTENT_LAYOUT: ContentLayout = {
  heading: null,
  contentStyle: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
};

export interface SheetProps extends SaveState {
  title: string;
  onClose: () => void;
  /** For a list, whose height would otherwise change with each result. */
  isFullHeight?: boolean;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  /** `ScrollContent` or a list. */
  children: ReactNode;
}

/** Open while it is mounted. It is docked to the bottom of a phone and centred on a tablet. */
export function Sheet({
  title,
  onClose,
  hasUnsavedChanges,
  isSaving,
  isFullHeight,
  footer,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles(createStyles);
  const { height } = useWindowDimensions();
  const { isWindowWide } = useWindowLayout();
  const bottomInset = useBottomInset();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [isClosing, setIsClosing] = useState(false);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const leaveWarning = getLeaveWarning({ hasUnsavedChanges, isSaving });
  const { dragOffset, responderHandlers } = useSwipeDown(requestClose);
  const progress = useAnimatedNumber(isClosing ? 0 : 1, {
    initialValue: 0,
    onFinish: isClosing ? onClose : undefined,
  });

  // A save that fails behind the question can leave nothing to ask about.
  if (isConfirmingClose && leaveWarning === null) {
    setIsConfirmingClose(false);
  }

  function requestClose(): void {
    if (leaveWarning) {
      setIsConfirmingClose(true);
    } else {
      setIsClosing(true);
    }
  }

  const slideOffset = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [height, 0],
  });
  return (
    <Overlay
      isCentered={isWindowWide}
      backdropOpacity={progress}
      onRequestClose={requestClose}
    >
      <Animated.View
        style={[
          styles.panel,
          !isWindowWide && styles.dockedPanel,
          isFullHeight && styles.fullHeightPanel,
          {
            maxHeight: Math.max(FULL_SHEET_HEIGHT, height * MAX_HEIGHT_RATIO),
            paddingBottom:
              isWindowWide || isKeyboardVisible ? spacing.lg : bottomInset,
            transform: [
              { translateY: slideOffset },
              { translateY: dragOffset },
            ],
          },
        ]}
      >
        <View {...responderHandlers} style={styles.header}>
          {!isWindowWide && <View style={styles.handle} />}
          <View style={styles.titleLine}>
            <AppText
              role="heading"
              variant="header"
              numberOfLines={4}
              maxFontSizeMultiplier={1.5}
              style={styles.title}
            >
              {title}
            </AppText>
            <IconButton icon="close" label="Close" onPress={requestClose} />
          </View>
        </View>
        <ContentLayoutContext value={CONTENT_LAYOUT}>
          {children}
        </ContentLayoutContext>
        {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
      {isConfirmingClose && leaveWarning && (
        <ConfirmDialog
          {...leaveWarning}
          isDestructive
          onConfirm={() => setIsClosing(true)}
          onClose={() => setIsConfirmingClose(false)}
        />
      )}
    </Overlay>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    panel: {
      ...getCardStyle(palette),
      flexShrink: 1,
      width: '100%',
      maxWidth: maxWidths.sheet,

      borderRadius: radii.sheet,
      backgroundColor: palette.canvas,
    },
    dockedPanel: {
      borderBottomWidth: 0,
      borderBottomLeftRadius: 0,
      borderBottomRightRadius: 0,
    },
    fullHeightPanel: { height: FULL_SHEET_HEIGHT },
    header: {
      padding: spacing.sm,
      paddingLeft: spacing.xl,
      paddingRight: spacing.md,
    },
    handle: {
      alignSelf: 'center',
      width: 36,
      height: 4,
      borderRadius: radii.pill,
      backgroundColor: palette.controlBorder,
    },
    titleLine: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingTop: spacing.xs,
    },
    title: { flex: 1 },
    footer: {
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
    },
  });
}
