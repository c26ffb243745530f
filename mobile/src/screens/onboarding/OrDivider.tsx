import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/text/AppText';
import { spacing, useStyles, type Palette } from '../../theme';

export function OrDivider(): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.divider}>
      <View style={styles.line} />
      <AppText variant="caption" color="muted">
        or
      </AppText>
      <View style={styles.line} />
    </View>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    divider: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    line: { flex: 1, height: 1, backgroundColor: palette.border },
  });
}
