import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FirstLineIcon } from '../components/icons/FirstLineIcon';
import { AppText } from '../components/text/AppText';
import { spacing } from '../theme';
import { useErrorScrollTarget } from './errorScrolling';

interface FieldFrameProps {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  errorMessage?: string;
  /** At the end of the label's line. */
  counter?: ReactNode;
  isStretched?: boolean;
  children: ReactNode;
}

export function FieldFrame({
  label,
  hint,
  errorMessage,
  counter,
  isStretched,
  children,
}: FieldFrameProps): ReactNode {
  const viewRef = useErrorScrollTarget(errorMessage !== undefined);
  return (
    <View ref={viewRef} style={[styles.field, isStretched && styles.stretched]}>
      <View style={styles.line}>
        <AppText variant="section" color="secondary" style={styles.text}>
          {label}
        </AppText>
        {counter}
      </View>
      {children}
      {errorMessage !== undefined && (
        <View style={styles.line}>
          <FirstLineIcon
            textVariant="caption"
            name="alert-circle"
            size={16}
            color="danger"
          />
          <AppText
            role="alert"
            aria-live="polite"
            variant="caption"
            color="danger"
            style={styles.text}
          >
            {errorMessage}
          </AppText>
        </View>
      )}
      {errorMessage === undefined && hint !== undefined && (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  stretched: { flexGrow: 1 },
  line: { flexDirection: 'row', gap: spacing.xs },
  text: { flex: 1 },
});
