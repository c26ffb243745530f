import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../text/AppText';
import { LogoMark } from './LogoMark';

/** The logo beside the name or, when `isStacked`, large and above it. */
export function Wordmark({ isStacked }: { isStacked?: boolean }): ReactNode {
  return (
    <View style={[styles.wordmark, !isStacked && styles.inline]}>
      <LogoMark size={isStacked ? 88 : 34} />
      <AppText variant="wordmark" allowFontScaling={false}>
        Tabard
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { alignItems: 'center', gap: spacing.sm },
  inline: { flexDirection: 'row' },
});
