import type { ReactNode } from 'react';
import {
  Animated,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { useConfirmation } from '../../hooks/useConfirmation';
import {
  getCardStyle,
  maxWidths,
  radii,
  shadows,
  spacing,
  useStyles,
  type Palette,
} from '../../theme';
import { Button } from '../buttons/Button';
import { ButtonRow } from '../buttons/ButtonRow';
import { Banner } from '../status/Banner';
import { AppText } from '../text/AppText';
import { Overlay } from './Overlay';

interface ConfirmDialogProps {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  /** Awaited. If it rejects, the dialog stays open with the error. */
  onConfirm?: () => unknown;
  /** Called after `onConfirm` succeeds, to open the next step. The default is `onClose`. */
  onSuccess?: () => void;
  onClose: () => void;
  children?: ReactNode;
}

/** Open while it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isConfirmDisabled,
  onConfirm,
  onClose,
  onSuccess = onClose,
  children,
}: ConfirmDialogProps): ReactNode {
  const styles = useStyles(createStyles);
  const maxWidth =
    maxWidths.dialog * Math.max(useWindowDimensions().fontScale, 1);
  const opacity = useAnimatedNumber(1, { initialValue: 0 });
  const scale = useAnimatedNumber(1, { initialValue: 0.94 });
  const { submitInput, isPending, refusalMessage } = useConfirmation(
    () => onConfirm?.(),
    () => onSuccess(),
  );
  return (
    <Overlay
      isCentered
      backdropOpacity={opacity}
      onRequestClose={() => !isPending && onClose()}
    >
      <Animated.View
        role="alertdialog"
        aria-label={title}
        style={[styles.dialog, { maxWidth, transform: [{ scale }] }]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <AppText role="heading" variant="header">
            {title}
          </AppText>
          <AppText color="secondary">{message}</AppText>
          {children}
        </ScrollView>
        <View style={styles.footer}>
          {refusalMessage !== undefined && (
            <Banner tone="danger" message={refusalMessage} />
          )}
          <ButtonRow>
            <Button
              label={cancelLabel}
              variant="secondary"
              isDisabled={isPending}
              onPress={onClose}
            />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              isLoading={isPending}
              isDisabled={isConfirmDisabled}
              onPress={submitInput}
            />
          </ButtonRow>
        </View>
      </Animated.View>
    </Overlay>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    dialog: {
      ...getCardStyle(palette),
      flexShrink: 1,
      width: '100%',
      borderRadius: radii.dialog,
      boxShadow: shadows.overlay,
    },
    content: {
      gap: spacing.sm,
      padding: spacing.xl,
      paddingBottom: spacing.sm,
    },
    footer: { gap: spacing.md, padding: spacing.xl, paddingTop: spacing.md },
  });
}
