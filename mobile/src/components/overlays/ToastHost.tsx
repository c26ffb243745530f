import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../context/ServicesContext';
import {
  useHostedToast,
  useToast,
  type Toast,
} from '../../context/ToastContext';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import {
  maxWidths,
  radii,
  shadows,
  sizes,
  spacing,
  useStyles,
  type Palette,
} from '../../theme';
import { Button } from '../buttons/Button';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../icons/Icon';
import { TONE_ICONS } from '../status/toneIcons';
import { AppText } from '../text/AppText';

interface ToastHostProps {
  /** From the safe area's top edge. The default clears a screen's header. */
  topOffset?: number;
  /** Reports the height of a toast with Retry, which can stay indefinitely. Otherwise it reports 0. */
  onRetryToastHeightChange?: (height: number) => void;
}

/** Draws the toast clear of the keyboard. Without a retry it lets touches through. */
export function ToastHost({
  topOffset = sizes.header,
  onRetryToastHeightChange,
}: ToastHostProps): ReactNode {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const toast = useHostedToast();
  const [height, setHeight] = useState(0);
  const retryToastHeight = toast?.onRetry ? height : 0;

  useEffect(() => {
    onRetryToastHeightChange?.(retryToastHeight);
  }, [onRetryToastHeightChange, retryToastHeight]);

  return (
    toast && (
      <View
        onLayout={event => setHeight(event.nativeEvent.layout.height)}
        style={[styles.host, { top: insets.top + topOffset }]}
      >
        <ToastCard key={toast.message} {...toast} />
      </View>
    )
  );
}

function ToastCard({ message, tone, onRetry }: Toast): ReactNode {
  const styles = useStyles(createStyles);
  const { haptics } = useServices();
  const { dismissToast } = useToast();
  const translateY = useAnimatedNumber(0, { initialValue: -spacing.lg });
  const iconTone = tone === 'error' ? 'danger' : tone;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    if (tone !== 'info') {
      haptics.triggerFeedback(tone);
    }
  }, [haptics, message, tone]);

  return (
    <Animated.View
      style={[
        styles.toast,
        !onRetry && styles.passive,
        { transform: [{ translateY }] },
      ]}
    >
      <Icon name={TONE_ICONS[iconTone]} size={22} color="inverse" />
      <AppText
        role="alert"
        variant="section"
        color="inverse"
        maxFontSizeMultiplier={1.3}
        style={styles.message}
      >
        {message}
      </AppText>
      {onRetry && (
        <Button
          label="Retry"
          isCompact
          onPress={() => {
            dismissToast();
            onRetry();
          }}
        />
      )}
      {onRetry && (
        <Touchable
          aria-label="Dismiss"
          onPress={dismissToast}
          style={styles.dismissButton}
        >
          <Icon name="close" color="inverse" />
        </Touchable>
      )}
    </Animated.View>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    host: {
      position: 'absolute',
      left: spacing.lg,
      right: spacing.lg,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    toast: {
      maxWidth: maxWidths.form,
      flexDirection: 'row',
      alignItems: 'center',
      padding: spacing.sm,
      paddingLeft: spacing.cardGap,
      borderRadius: radii.dialog,
      backgroundColor: palette.primary,
      boxShadow: shadows.overlay,
    },
    dismissButton: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      marginLeft: -spacing.sm,
      alignItems: 'center',
      justifyContent: 'center',
    },
    passive: { pointerEvents: 'none' },
    message: { flexShrink: 1, padding: spacing.sm },
  });
}
