import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { useStyles, type Palette } from '../../theme';
import { BrandHero } from './BrandHero';

/** Puts the brand beside a `Screen` on a landscape tablet. Rotation does not remount the screen. */
export function BrandedLayout({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles(createStyles);
  const { hasSidebar } = useWindowLayout();
  return (
    <View style={styles.layout}>
      {hasSidebar && (
        <View style={styles.brandPanel}>
          <BrandHero />
        </View>
      )}
      {children}
    </View>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    layout: { flex: 1, flexDirection: 'row' },
    brandPanel: {
      flex: 1,
      justifyContent: 'center',
      backgroundColor: palette.sidebar,
    },
  });
}
