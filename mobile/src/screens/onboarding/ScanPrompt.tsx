import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { AppText } from '../../components/text/AppText';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { spacing, useStyles, type Palette } from '../../theme';
import { BrandHero } from './BrandHero';
import { Introduction } from './Introduction';

interface ScanPromptProps {
  title: string;
  description: string;
  buttonVariant: 'primary' | 'secondary';
  onScan: () => void;
}

/** Everything above the manual code field. */
export function ScanPrompt({
  title,
  description,
  buttonVariant,
  onScan,
}: ScanPromptProps): ReactNode {
  const styles = useStyles(createStyles);
  const { hasSidebar } = useWindowLayout();
  return (
    <>
      {!hasSidebar && <BrandHero />}
      <Introduction isCentered title={title} description={description} />
      <Button
        label="Scan enrollment code"
        icon="qr-code-outline"
        variant={buttonVariant}
        onPress={onScan}
      />
      <View style={styles.divider}>
        <View style={styles.line} />
        <AppText variant="caption" color="muted">
          or
        </AppText>
        <View style={styles.line} />
      </View>
    </>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    divider: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    line: { flex: 1, height: 1, backgroundColor: palette.border },
  });
}
