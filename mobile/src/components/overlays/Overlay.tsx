import { useContext, type ReactNode } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../../hooks/useBottomInset';
import { spacing, useStyles, type Palette } from '../../theme';
import {
  ModalLayer,
  RetryToastHeightContext,
  type ModalLayerProps,
} from './ModalHost';

interface OverlayProps extends ModalLayerProps {
  isCentered: boolean;
  backdropOpacity: Animated.Value;
}

/** Dims the screen and places a panel clear of the keyboard, the status bar and a toast with Retry. */
export function Overlay({
  isCentered,
  backdropOpacity,
  onRequestClose,
  children,
}: OverlayProps): ReactNode {
  const styles = useStyles(createStyles);
  const toastHeight = useContext(RetryToastHeightContext);
  const paddingTop = useSafeAreaInsets().top + spacing.lg + toastHeight;
  const paddingBottom = useBottomInset();
  return (
    <ModalLayer onRequestClose={onRequestClose}>
      <Animated.View
        style={[StyleSheet.absoluteFill, { opacity: backdropOpacity }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onRequestClose()}
          style={styles.backdrop}
        />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={styles.frame}>
        <View
          style={[
            styles.frame,
            { paddingTop },
            isCentered ? [styles.centered, { paddingBottom }] : styles.docked,
          ]}
        >
          {children}
          {isCentered && (
            <View style={[styles.spacer, { height: toastHeight }]} />
          )}
        </View>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    backdrop: { flex: 1, backgroundColor: palette.backdrop },
    frame: { flex: 1, pointerEvents: 'box-none' },
    centered: {
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.lg,
    },
    // It keeps a short panel centred when a toast appears, and collapses before a tall panel shrinks.
    spacer: { flexShrink: 1000 },
    docked: { alignItems: 'center', justifyContent: 'flex-end' },
  });
}
