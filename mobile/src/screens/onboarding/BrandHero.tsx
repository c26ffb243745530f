import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Wordmark } from '../../components/brand/Wordmark';
import { AppText } from '../../components/text/AppText';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { maxWidths, spacing } from '../../theme';
import { SetupIllustration } from './SetupIllustration';

const ILLUSTRATION_WIDTHS = { phone: 320, tablet: 480 };

export function BrandHero(): ReactNode {
  const { isNarrow, isWide, hasSidebar } = useWindowLayout();
  // Above the form, large text needs the illustration's height.
  const hasLargeText = useHasLargeText();
  const hasIllustration = hasSidebar || !(isNarrow || hasLargeText);
  return (
    <View style={[styles.hero, isWide && styles.wideHero]}>
      <Wordmark />
      {hasIllustration && (
        <SetupIllustration
          width={ILLUSTRATION_WIDTHS[isWide ? 'tablet' : 'phone']}
        />
      )}
      {hasSidebar && (
        <AppText
          variant="row"
          color="secondary"
          align="center"
          style={styles.tagline}
        >
          Wi-Fi, mail, VPN and certificates from your company, set up over the
          air.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.lg },
  wideHero: { gap: spacing.xxl + spacing.sm, paddingBottom: spacing.lg },
  tagline: { maxWidth: maxWidths.dialog },
});
