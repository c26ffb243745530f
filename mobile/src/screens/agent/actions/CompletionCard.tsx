import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/cards/Card';
import { AppText } from '../../../components/text/AppText';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { maxWidths, spacing } from '../../../theme';
import { SetupIllustration } from '../../onboarding/SetupIllustration';

interface CompletionCardProps {
  title: string;
  description: string;
  /** Replaces the drawing of a finished checklist. */
  illustration?: ReactNode;
  children?: ReactNode;
}

export function CompletionCard({
  title,
  description,
  illustration,
  children,
}: CompletionCardProps): ReactNode {
  const { isWide, hasSidebar } = useWindowLayout();
  return (
    <Card isStretched>
      <View style={styles.content}>
        {illustration ?? (
          <SetupIllustration width={isWide || hasSidebar ? 380 : 240} />
        )}
        <View style={styles.texts}>
          <AppText role="heading" variant="title" align="center">
            {title}
          </AppText>
          <AppText color="muted" align="center">
            {description}
          </AppText>
        </View>
        {Boolean(children) && <View style={styles.footer}>{children}</View>}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.xl,
  },
  footer: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.lg },
  texts: { maxWidth: maxWidths.dialog, gap: spacing.xs },
});
