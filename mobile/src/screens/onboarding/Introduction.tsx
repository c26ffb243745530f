import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/text/AppText';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { spacing } from '../../theme';

interface IntroductionProps {
  title: string;
  description: string;
  /** A wide window always centres it. */
  isCentered?: boolean;
}

export function Introduction({
  title,
  description,
  isCentered,
}: IntroductionProps): ReactNode {
  const { isWide } = useWindowLayout();
  const align = isCentered || isWide ? 'center' : undefined;
  return (
    <View style={styles.introduction}>
      <AppText
        role="heading"
        variant={isWide ? 'display' : 'title'}
        align={align}
      >
        {title}
      </AppText>
      <AppText color="muted" align={align}>
        {description}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, paddingVertical: spacing.xs },
});
