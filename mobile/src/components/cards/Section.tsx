import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../text/AppText';

export interface SectionProps {
  title?: string;
  footnote?: string;
  children?: ReactNode;
}

export function Section({
  title,
  footnote,
  children,
}: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <AppText
          role="heading"
          variant="section"
          color="muted"
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      {children}
      {footnote !== undefined && (
        <AppText variant="caption" color="muted" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  title: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  footnote: { paddingHorizontal: spacing.xs },
});
