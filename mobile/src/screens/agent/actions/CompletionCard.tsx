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
  picture?: ReactNode;
  children?: ReactNode;
}

export function CompletionCard({
  title,
  description,
  picture,
  children,
}: CompletionCardProps): ReactNode {
  const { isWide, hasSidebar } = useWindowLayout();
  return (
    <Card isStretched>
      <View style={styles.content}>
        {picture ?? (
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
        {children}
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
  texts: { maxWidth: maxWidths.dialog, gap: spacing.xs },
});
